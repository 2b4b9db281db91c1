// Draws the how-to clips and their stills into backend/assets/clips. It needs ffmpeg with libx264.
// Usage: npm run clips [-- name ...]
import { spawn } from "node:child_process";
import { once } from "node:events";
import { pipeline } from "node:stream/promises";
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { frameAt, type Scene } from "./clips/drawing";
import { HOME_SCENES } from "./clips/homeScenes";
import { MACHINE_SCENES } from "./clips/machineScenes";

const FOLDER = fileURLToPath(
  new URL("../backend/assets/clips/", import.meta.url),
);
const WIDTH = 720;
const STILL_WIDTH = 240;
const FRAMES_A_SECOND = 24;
const FRAMES = 6 * FRAMES_A_SECOND;

async function* frames(scene: Scene) {
  for (let index = 0; index < FRAMES; index++)
    yield await sharp(frameAt(scene, index / FRAMES, WIDTH))
      .removeAlpha()
      .raw()
      .toBuffer();
}

async function render(name: string, scene: Scene) {
  const input = `-f rawvideo -pix_fmt rgb24 -s ${WIDTH}x${WIDTH * 0.75} -r ${FRAMES_A_SECOND} -i -`;
  const output =
    "-c:v libx264 -profile:v main -crf 28 -pix_fmt yuv420p -movflags +faststart";
  const ffmpeg = spawn(
    "ffmpeg",
    [...`-y -v error ${input} ${output}`.split(" "), `${FOLDER}${name}.mp4`],
    {
      stdio: ["pipe", "inherit", "inherit"],
    },
  );
  const [[code]] = await Promise.all([
    once(ffmpeg, "close"),
    pipeline(frames(scene), ffmpeg.stdin),
  ]);
  if (code !== 0) throw new Error(`ffmpeg failed on ${name}`);
  await sharp(frameAt(scene, 0.2, STILL_WIDTH))
    .webp()
    .toFile(`${FOLDER}${name}.webp`);
}

const wanted = process.argv.slice(2);
for (const [name, scene] of Object.entries({
  ...MACHINE_SCENES,
  ...HOME_SCENES,
}))
  if (wanted.length === 0 || wanted.includes(name)) await render(name, scene);
