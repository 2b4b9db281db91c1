/** Scenes are 400 by 300, with y downwards. Angles are degrees clockwise from the right. */
export type Point = readonly [x: number, y: number];

export const FLOOR = 270;
export const CENTRE = 200;

export const TONES = {
  backdrop: "#F0F0F0",
  frame: "#CFCFCF",
  pad: "#ADADAD",
  moving: "#7A7A7A",
  farLimb: "#5C5C5C",
  body: "#000000",
};

export interface Moment {
  /** 0 at rest and 1 at the far end of a repetition, eased. */
  effort: number;
  /** 0 to 1 through the whole clip, which holds two repetitions. */
  progress: number;
}

/** The SVG shapes of one frame, back to front. */
export type Scene = (moment: Moment) => string[];

const RADIANS = Math.PI / 180;

export const along = ([x, y]: Point, length: number, angle: number): Point => [
  x + length * Math.cos(angle * RADIANS),
  y + length * Math.sin(angle * RADIANS),
];

export const shifted = ([x, y]: Point, right: number, down: number): Point => [
  x + right,
  y + down,
];

export const mix = (from: number, to: number, share: number) =>
  from + (to - from) * share;

export const between = (from: Point, to: Point, share: number): Point => [
  mix(from[0], to[0], share),
  mix(from[1], to[1], share),
];

/** Where the joint falls between two bones that reach from `root` to `end`. `side` 1 bends clockwise. */
export function jointBetween(
  root: Point,
  end: Point,
  [upper, lower]: Point,
  side: 1 | -1,
): Point {
  const [dx, dy] = [end[0] - root[0], end[1] - root[1]];
  const reach = Math.hypot(dx, dy);
  const cosine = (upper ** 2 + reach ** 2 - lower ** 2) / (2 * upper * reach);
  return along(
    root,
    upper,
    (Math.atan2(dy, dx) + side * Math.acos(Math.min(1, cosine))) / RADIANS,
  );
}

export const line = (tone: string, width: number, ...points: Point[]) =>
  `<polyline points="${points.join(" ")}" fill="none" stroke="${tone}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const disc = (tone: string, radius: number, [x, y]: Point) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${tone}"/>`;

export const block = (
  tone: string,
  [x, y]: Point,
  width: number,
  height: number,
  radius = 2,
) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${tone}"/>`;

/** The shapes and their reflection, for a view from the front. */
export const mirrored = (...shapes: string[]) =>
  `${shapes.join("")}<g transform="matrix(-1 0 0 1 ${2 * CENTRE} 0)">${shapes.join("")}</g>`;

export function frameAt(scene: Scene, progress: number, width: number): Buffer {
  const effort = (1 - Math.cos(4 * Math.PI * progress)) / 2;
  const shapes = [
    block(TONES.backdrop, [0, 0], 400, 300, 0),
    line(TONES.frame, 2, [40, FLOOR + 1], [360, FLOOR + 1]),
    ...scene({ effort, progress }),
  ];
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width * 0.75}" viewBox="20 20 360 270">${shapes.join("")}</svg>`,
  );
}
