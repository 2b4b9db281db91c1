import {
  along,
  CENTRE,
  disc,
  FLOOR,
  jointBetween,
  line,
  mirrored,
  shifted,
  TONES,
  type Point,
} from "./drawing";

export const TORSO = 62;
const ARM = [36, 34] as const;
export const LEG = [50, 50] as const;
export const ANKLE_LEVEL = FLOOR - 7;

type Limb = Point[];

export const armTo = (shoulder: Point, hand: Point): Limb => [
  shoulder,
  jointBetween(shoulder, hand, ARM, 1),
  hand,
];

export const legTo = (hip: Point, ankle: Point, footAngle = 0): Limb => [
  hip,
  jointBetween(hip, ankle, LEG, -1),
  ankle,
  along(ankle, 14, footAngle),
];

export function armAt(
  shoulder: Point,
  upperAngle: number,
  lowerAngle: number,
): Limb {
  const elbow = along(shoulder, ARM[0], upperAngle);
  return [shoulder, elbow, along(elbow, ARM[1], lowerAngle)];
}

export function legAt(
  hip: Point,
  thighAngle: number,
  shinAngle: number,
  footAngle = shinAngle - 90,
): Limb {
  const knee = along(hip, LEG[0], thighAngle);
  const ankle = along(knee, LEG[1], shinAngle);
  return [hip, knee, ankle, along(ankle, 14, footAngle)];
}

interface SidePose {
  /** From the hip to the shoulder. */
  spine: Point[];
  head: Point;
  arm: Limb;
  leg: Limb;
  farArm?: Limb;
  farLeg?: Limb;
}

/** A straight back, with the head in line. */
export function trunk(hip: Point, angle: number) {
  const shoulder = along(hip, TORSO, angle);
  return { shoulder, spine: [hip, shoulder], head: along(shoulder, 27, angle) };
}

/** Seen from the side, facing right. */
export function sideFigure({
  spine,
  head,
  arm,
  leg,
  farArm = [],
  farLeg = [],
}: SidePose): string {
  return [
    line(TONES.farLimb, 10, ...farArm),
    line(TONES.farLimb, 13, ...farLeg),
    line(TONES.body, 22, ...spine),
    disc(TONES.body, 14, head),
    line(TONES.body, 14, ...leg),
    // A pale edge keeps the arm readable where it crosses the body.
    line(TONES.backdrop, 13, ...arm),
    line(TONES.body, 10, ...arm),
  ].join("");
}

interface FrontPose {
  hipLevel: number;
  /** The limbs on the right of the picture; the others mirror them. */
  arm: (shoulder: Point) => Limb;
  leg: Limb;
  shrug?: number;
}

export function frontFigure({
  hipLevel,
  arm,
  leg,
  shrug = 0,
}: FrontPose): string {
  const neck: Point = [CENTRE, hipLevel - TORSO];
  const shoulder = shifted(neck, 22, -shrug);
  return (
    disc(TONES.body, 14, shifted(neck, 0, -24)) +
    mirrored(
      line(TONES.body, 20, [CENTRE + 5, hipLevel], shifted(neck, 8, 6)),
      line(TONES.body, 11, shifted(neck, 0, 2), ...arm(shoulder)),
      line(TONES.body, 14, ...leg),
    )
  );
}
