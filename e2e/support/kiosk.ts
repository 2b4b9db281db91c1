import { mkdir, writeFile } from "node:fs/promises";
import { dirname } from "node:path";
import type { Page } from "@playwright/test";
import sharp from "sharp";

export const kioskLink = (gate: { key: string }, direction = "in") =>
  `/gate/#key=${gate.key}&direction=${direction}`;

export const verdictOf = (kiosk: Page) => kiosk.getByRole("status");

/** As a USB scanner does: quickly, with no field chosen, and then Enter or Tab. */
export async function typeAtKiosk(kiosk: Page, code: string, end = "Enter") {
  await kiosk.keyboard.type(code);
  await kiosk.keyboard.press(end);
}

export const fakeCameraFlags = (film: string) => [
  "--use-fake-ui-for-media-stream",
  "--use-fake-device-for-media-stream",
  `--use-file-for-fake-video-capture=${film}`,
];

/** Writes a one-frame Y4M film of a dim phone's screen, held a little askew and out of focus. Chromium reads it when a page opens the camera. */
export async function filmScreen(film: string, screenshot: Buffer) {
  const [width, height] = [960, 720];
  const background = "#555";
  const askew = await sharp(screenshot).rotate(7, { background }).toBuffer();
  const brightness = await sharp(askew)
    .resize(width, height, { fit: "contain", background })
    .blur(1.2)
    .linear(0.3, 25)
    .extractChannel("green")
    .raw()
    .toBuffer();
  const noColour = Buffer.alloc((width * height) / 2, 128);
  const header = `YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await mkdir(dirname(film), { recursive: true });
  await writeFile(film, [header, brightness, noColour]);
}
