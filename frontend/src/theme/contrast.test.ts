import { palettes } from "@gym/contract/platform/palette";

function channels(color, under = [0, 0, 0]) {
  if (color.startsWith("#"))
    return color.match(/\w\w/g).map((pair) => parseInt(pair, 16));
  const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number);
  return [red, green, blue].map(
    (value, index) => value * alpha + under[index] * (1 - alpha),
  );
}

function luminance(rgb) {
  const [red, green, blue] = rgb
    .map((value) => value / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TEXT_ON = {
  ink: ["page", "card", "inset", "wash", "track", "border"],
  secondary: ["page", "card", "inset", "wash"],
  goodText: ["page", "card"],
  cautionText: ["page", "card"],
  dangerText: ["page", "card"],
  onInk: ["ink", "dangerText"],
  onPill: ["pill"],
};

test.each(["light", "dark"])(
  "%s text keeps a contrast of 4.5 on its grounds",
  (scheme) => {
    const colors = palettes[scheme];
    const tooFaint = Object.entries(TEXT_ON).flatMap(([text, grounds]) =>
      grounds
        .filter((ground) =>
          ["page", "card"].some((base) => {
            const pair = [
              channels(colors[text]),
              channels(colors[ground], channels(colors[base])),
            ].map(luminance);
            return (
              (Math.max(...pair) + 0.05) / (Math.min(...pair) + 0.05) < 4.5
            );
          }),
        )
        .map((ground) => `${text} on ${ground}`),
    );
    expect(tooFaint).toEqual([]);
  },
);
