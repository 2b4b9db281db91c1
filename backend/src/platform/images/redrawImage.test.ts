import sharp from "sharp";
import { expect, test } from "vitest";
import { redrawImage } from "./redrawImage";

const flat = (side: number, channels: 3 | 4 = 3) =>
  sharp({
    create: { width: side, height: side, channels, background: "gray" },
  });
const interlaced = { progressive: true, compressionLevel: 1 };

test("large pictures are decoded one at a time, and an ordinary photo does not wait for them", async () => {
  const large = await flat(2100).png(interlaced).toBuffer();
  const small = await flat(64).jpeg().toBuffer();
  let [decoding, mostAtOnce, finished] = [0, 0, 0];
  const counted = (image) => ({
    toBuffer: async () => {
      mostAtOnce = Math.max(mostAtOnce, ++decoding);
      await ordinary;
      const drawn = await image.jpeg().toBuffer();
      decoding -= 1;
      finished += 1;
      return drawn;
    },
  });
  const all = Promise.all([1, 2, 3].map(() => redrawImage(large, 99, counted)));
  const ordinary = redrawImage(small, 99).then(() => finished);
  await all;
  expect([mostAtOnce, finished, await ordinary]).toEqual([1, 3, 0]);
});

test("a picture that would have to be held whole in too much memory is refused from its header", async () => {
  const deep = await flat(4600, 4)
    .toColourspace("rgb16")
    .png(interlaced)
    .toBuffer();
  await expect(redrawImage(deep, 99)).rejects.toThrow("photo_too_large");
});
