import {
  along,
  between,
  block,
  CENTRE,
  disc,
  FLOOR,
  line,
  mirrored,
  mix,
  shifted,
  TONES,
  type Point,
  type Scene,
} from "./drawing";
import {
  ANKLE_LEVEL,
  armAt,
  armTo,
  frontFigure,
  legAt,
  legTo,
  sideFigure,
  trunk,
} from "./figure";

const frame = (...points: Point[]) => line(TONES.frame, 7, ...points);
const pad = (...points: Point[]) => line(TONES.pad, 12, ...points);
const lever = (...points: Point[]) => line(TONES.moving, 5, ...points);
const cable = (...points: Point[]) => line(TONES.moving, 1.5, ...points);

/** The top plates rise with the effort, which shows the direction that takes work. */
function weightStack(x: number, effort: number, top = 60): string {
  const lift = effort * 42;
  const plates = [0, 1, 2, 3, 4, 5].map((index) => {
    const isLifted = index >= 3;
    return block(
      isLifted ? TONES.moving : TONES.pad,
      [x - 15, FLOOR - 12 - index * 10 - (isLifted ? lift : 0)],
      30,
      8,
    );
  });
  return [
    frame(
      [x - 23, FLOOR - 3],
      [x - 23, top],
      [x + 23, top],
      [x + 23, FLOOR - 3],
    ),
    cable([x, top + 4], [x, FLOOR - 60 - lift]),
    ...plates,
  ].join("");
}

const HIP: Point = [190, 206];
const SEATED = { ...trunk(HIP, -95), leg: legTo(HIP, [243, ANKLE_LEVEL]) };
const SEAT = frame([200, 226], [200, FLOOR - 3]) + pad([176, 222], [222, 222]);
const BACKREST = frame([130, 190], [168, 190]) + pad([172, 208], [165, 125]);

const FRONT_SEAT = [
  frame([CENTRE, 220], [CENTRE, FLOOR - 3]),
  pad([168, 221], [232, 221]),
].join("");
const FRONT_BACKREST = block(TONES.pad, [176, 128], 48, 84, 10);
const frontLeg = (spread: number): Point[] => [
  [CENTRE + 8, 207],
  [CENTRE + spread, 215],
  [CENTRE + spread + 2, ANKLE_LEVEL],
  [CENTRE + spread + 8, ANKLE_LEVEL],
];
const seatedFromFront = (hand: Point, spread = 22) =>
  frontFigure({
    hipLevel: 204,
    arm: (shoulder) => armTo(shoulder, hand),
    leg: frontLeg(spread),
  });

const treadmill: Scene = ({ progress }) => {
  const turn = progress * 5 * 2 * Math.PI;
  const hip: Point = [190, 152 + 2 * Math.cos(2 * turn)];
  const body = trunk(hip, -87);
  const leg = (at: number) =>
    legTo(
      hip,
      [188 + 27 * Math.cos(at), 247 - 10 * Math.max(0, -Math.sin(at))],
      8 - 18 * Math.cos(at),
    );
  const arm = (at: number) =>
    armAt(body.shoulder, 95 + 26 * Math.cos(at), 55 + 36 * Math.cos(at));
  return [
    frame([290, 258], [275, 128], [236, 140]),
    pad([268, 126], [286, 104]),
    line(TONES.pad, 14, [105, 262], [295, 262]),
    sideFigure({
      ...body,
      arm: arm(turn),
      leg: leg(turn),
      farArm: arm(turn + Math.PI),
      farLeg: leg(turn + Math.PI),
    }),
  ];
};

const bike: Scene = ({ progress }) => {
  const crank: Point = [200, 232];
  const hip: Point = [166, 154];
  const body = trunk(hip, -68);
  const [near, far] = [0, 180].map((offset) =>
    along(crank, 19, progress * 4 * 360 + offset),
  ) as [Point, Point];
  const leg = (pedal: Point) => legTo(hip, shifted(pedal, -7, -8), 10);
  return [
    frame([140, FLOOR - 3], [280, FLOOR - 3]),
    frame([168, 172], crank, [190, FLOOR - 3]),
    frame(crank, [256, 232], [256, FLOOR - 3], [256, 132], [242, 130]),
    disc(TONES.pad, 28, [256, 232]),
    pad([152, 170], [178, 170]),
    lever(near, far),
    sideFigure({
      ...body,
      arm: armTo(body.shoulder, [243, 128]),
      leg: leg(near),
      farLeg: leg(far),
    }),
  ];
};

const chestPress: Scene = ({ effort }) => {
  const pivot: Point = [232, 60];
  const hand = along(pivot, 100, mix(104, 79, effort));
  return [
    weightStack(107, effort),
    frame([130, 60], pivot),
    SEAT,
    BACKREST,
    lever(pivot, along(hand, 12, 90)),
    sideFigure({ ...SEATED, arm: armTo(SEATED.shoulder, hand) }),
  ];
};

const seatedRow: Scene = ({ effort }) => {
  const body = trunk(HIP, -90);
  const hand = between([254, 166], [204, 176], effort);
  return [
    weightStack(315, effort),
    SEAT,
    cable(hand, [292, 172]),
    lever(shifted(hand, 0, -11), shifted(hand, 0, 11)),
    sideFigure({ ...SEATED, ...body, arm: armTo(body.shoulder, hand) }),
  ];
};

const latPulldown: Scene = ({ effort }) => {
  const level = mix(80, 146, effort);
  return [
    weightStack(315, effort, 45),
    frame([292, 45], [CENTRE, 45]),
    cable([CENTRE, 48], [CENTRE, level]),
    FRONT_SEAT,
    seatedFromFront([CENTRE + 48, level]),
    mirrored(
      lever([CENTRE, level], [CENTRE + 58, level], [CENTRE + 72, level + 7]),
      disc(TONES.body, 6, [CENTRE + 48, level]),
    ),
  ];
};

const shoulderPress: Scene = ({ effort }) => {
  const hand = between([CENTRE + 54, 132], [CENTRE + 42, 77], effort);
  return [
    weightStack(325, effort),
    FRONT_SEAT,
    FRONT_BACKREST,
    mirrored(
      frame([CENTRE + 78, FLOOR - 3], [CENTRE + 78, 60]),
      lever(shifted(hand, -11, 0), [CENTRE + 78, hand[1]]),
    ),
    seatedFromFront(hand),
  ];
};

const legPress: Scene = ({ effort }) => {
  const hip: Point = [175, 208];
  const body = trunk(hip, -112);
  const ankle = between([243, 196], [271, 192], effort);
  const plate = shifted(ankle, 11, -4);
  return [
    weightStack(85, effort),
    frame([108, 200], [150, 200]),
    frame(
      [180, 228],
      [180, FLOOR - 3],
      [180, 248],
      [310, 248],
      [310, FLOOR - 3],
    ),
    pad([164, 224], [200, 224]),
    pad([158, 214], [126, 134]),
    lever(plate, [plate[0] + 8, 246]),
    line(TONES.moving, 8, along(plate, 28, -98), along(plate, 22, 82)),
    sideFigure({
      ...body,
      arm: armTo(body.shoulder, [180, 211]),
      leg: legTo(hip, ankle, -98),
    }),
  ];
};

const legExtension: Scene = ({ effort }) => {
  const hip: Point = [185, 196];
  const body = trunk(hip, -98);
  const shin = mix(92, 10, effort);
  const knee = along(hip, 50, 0);
  const roller = along(along(knee, 35, shin), 16, shin - 90);
  return [
    weightStack(100, effort),
    frame([195, 214], [195, FLOOR - 3]),
    frame([123, 180], [162, 180]),
    pad([172, 212], [220, 212]),
    pad([167, 198], [156, 118]),
    lever(knee, roller),
    disc(TONES.moving, 9, roller),
    sideFigure({
      ...body,
      arm: armTo(body.shoulder, [192, 200]),
      leg: legAt(hip, 0, shin),
    }),
  ];
};

const abdominalCrunch: Scene = ({ effort }) => {
  const waist = along(HIP, 28, mix(-95, -84, effort));
  const angle = mix(-92, -40, effort);
  const shoulder = along(waist, 34, angle);
  const roller = along(along(waist, 26, angle), 21, angle + 90);
  return [
    weightStack(107, effort),
    SEAT,
    frame([130, 200], [168, 200]),
    pad([172, 208], [170, 182]),
    lever([200, 222], roller),
    disc(TONES.moving, 10, roller),
    sideFigure({
      leg: SEATED.leg,
      spine: [HIP, waist, shoulder],
      head: along(shoulder, 27, angle + 8 * effort),
      arm: armTo(shoulder, along(roller, 13, angle + 70)),
    }),
  ];
};

const hipAbduction: Scene = ({ effort }) => {
  const spread = mix(14, 52, effort);
  const kneePad: Point = [CENTRE + spread + 14, 210];
  return [
    weightStack(325, effort),
    FRONT_SEAT,
    FRONT_BACKREST,
    mirrored(
      lever([CENTRE, 246], shifted(kneePad, 0, 22)),
      line(TONES.moving, 11, kneePad, shifted(kneePad, 0, 22)),
    ),
    seatedFromFront([CENTRE + 46, 200], spread),
  ];
};

export const MACHINE_SCENES: Record<string, Scene> = {
  treadmill,
  bike,
  "chest-press": chestPress,
  "seated-row": seatedRow,
  "lat-pulldown": latPulldown,
  "shoulder-press": shoulderPress,
  "leg-press": legPress,
  "leg-extension": legExtension,
  "abdominal-crunch": abdominalCrunch,
  "hip-abduction": hipAbduction,
};
