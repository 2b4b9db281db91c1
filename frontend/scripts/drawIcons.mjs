// Draws the icon and splash images from the brand mark: node frontend/scripts/drawIcons.mjs
import { Buffer } from "node:buffer";
import { readFile, writeFile } from "node:fs/promises";
import sharp from "sharp";

const inApp = (path) => new URL(`../${path}`, import.meta.url);
const mark = JSON.parse(
  await readFile(inApp("src/theme/brandMark.json"), "utf8"),
);

/** `share` is how much of the image's width the mark takes. */
async function draw(name, { ink, ground, share }) {
  const margin = (100 - share * 100) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${mark.viewBox}">
    <path transform="translate(${margin} ${margin}) scale(${share})" d="${mark.path}" fill="${ink}"/>
  </svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon that has an alpha channel.
  if (ground) image.flatten({ background: ground });
  await writeFile(inApp(`assets/${name}.png`), await image.png().toBuffer());
}

await draw("icon", { ink: "#fff", ground: "#000", share: 0.68 });
await draw("mark-black", { ink: "#000", share: 1 });
await draw("mark-white", { ink: "#fff", share: 1 });
// Android crops an adaptive icon to a circle of 61 % of its width.
await draw("mark-white-inset", { ink: "#fff", share: 0.52 });
