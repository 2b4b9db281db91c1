import {
  along,
  between,
  block,
  CENTRE,
  FLOOR,
  line,
  mix,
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
  LEG,
  sideFigure,
  TORSO,
  trunk,
} from "./figure";

const MAT = line(TONES.pad, 5, [80, FLOOR + 1], [320, FLOOR + 1]);
const STANDING_HIP = ANKLE_LEVEL - 99.8;
const STANDING = {
  hipLevel: STANDING_HIP,
  leg: [
    [CENTRE + 8, STANDING_HIP],
    [CENTRE + 16, ANKLE_LEVEL],
    [CENTRE + 23, ANKLE_LEVEL],
  ] satisfies Point[],
};

const squat: Scene = ({ effort }) => {
  const hip = between([198, STANDING_HIP], [168, 210], effort);
  const body = trunk(hip, mix(-90, -54, effort));
  const reach = mix(80, 2, effort);
  return [
    sideFigure({
      ...body,
      arm: armAt(body.shoulder, reach, reach - 6),
      leg: legTo(hip, [200, ANKLE_LEVEL]),
    }),
  ];
};

const kneePushUp: Scene = ({ effort }) => {
  const angle = mix(-35, -13, effort);
  const hip = along([158, ANKLE_LEVEL - 1], LEG[0], angle);
  const body = trunk(hip, angle);
  return [
    MAT,
    sideFigure({
      ...body,
      arm: armTo(body.shoulder, [252, FLOOR - 5]),
      leg: legAt(hip, angle + 180, 205, 165),
    }),
  ];
};

const gluteBridge: Scene = ({ effort }) => {
  const shoulder: Point = [148, FLOOR - 13];
  const hip = along(shoulder, TORSO, mix(0, -26, effort));
  return [
    MAT,
    sideFigure({
      spine: [hip, shoulder],
      head: [121, FLOOR - 16],
      arm: armAt(shoulder, 11, 0),
      leg: legTo(hip, [262, ANKLE_LEVEL - 1]),
    }),
  ];
};

const birdDog: Scene = ({ effort, progress }) => {
  const hip: Point = [178, ANKLE_LEVEL - 51];
  const body = trunk(hip, -14);
  const [first, second] = progress < 0.5 ? [effort, 0] : [0, effort];
  const arm = (raised: number) =>
    armAt(body.shoulder, mix(90, -8, raised), mix(90, -8, raised));
  const leg = (raised: number) =>
    legAt(hip, mix(90, 178, raised), 180, mix(180, 120, raised));
  return [
    MAT,
    sideFigure({
      ...body,
      arm: arm(second),
      leg: leg(first),
      farArm: arm(first),
      farLeg: leg(second),
    }),
  ];
};

const march: Scene = ({ progress }) => {
  const swing = Math.sin(progress * 4 * 2 * Math.PI);
  const hip: Point = [195, STANDING_HIP];
  const body = trunk(hip, -90);
  const leg = (lift: number) =>
    legAt(hip, 90 - 80 * Math.max(0, lift), 90 + 8 * Math.max(0, lift));
  const arm = (back: number) =>
    armAt(body.shoulder, 95 + 40 * back, 15 + 45 * back);
  return [
    sideFigure({
      ...body,
      arm: arm(swing),
      leg: leg(swing),
      farArm: arm(-swing),
      farLeg: leg(-swing),
    }),
  ];
};

const wallAngel: Scene = ({ effort }) => [
  block(TONES.frame, [105, 28], 190, FLOOR - 28),
  frontFigure({
    ...STANDING,
    arm: (shoulder) =>
      armAt(shoulder, mix(35, -52, effort), mix(-78, -74, effort)),
  }),
];

const shoulderShrug: Scene = ({ effort }) => [
  frontFigure({
    ...STANDING,
    shrug: mix(-5, 13, effort),
    arm: (shoulder) => armAt(shoulder, 80, 88),
  }),
];

export const HOME_SCENES: Record<string, Scene> = {
  squat,
  "knee-push-up": kneePushUp,
  "glute-bridge": gluteBridge,
  "bird-dog": birdDog,
  march,
  "wall-angel": wallAngel,
  "shoulder-shrug": shoulderShrug,
};
