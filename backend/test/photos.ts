import sharp from "sharp";

const drawn = (shapes: string) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="300">
        <rect width="300" height="300" fill="#b98"/>${shapes}
      </svg>`,
    ),
  )
    .png()
    .toBuffer();

export const emptyTablePicture = () => drawn("");

/** Drawn well enough for the built-in recogniser to take them for oranges. */
export const orangesPicture = () =>
  drawn(`
    <filter id="peel">
      <feTurbulence baseFrequency=".35" numOctaves="2"/>
      <feDiffuseLighting diffuseConstant="1.15"><feDistantLight azimuth="225" elevation="60"/></feDiffuseLighting>
      <feComposite in2="SourceGraphic" operator="arithmetic" k1="1"/>
    </filter>
    <radialGradient id="skin" cx=".4" cy=".35" r=".7">
      <stop stop-color="#ffb52e"/><stop offset=".6" stop-color="#f80"/><stop offset="1" stop-color="#b84a00"/>
    </radialGradient>
    <g fill="url(#skin)">
      <circle cx="150" cy="150" r="60" filter="url(#peel)"/>
      <circle cx="90" cy="210" r="60" filter="url(#peel)"/>
      <circle cx="220" cy="220" r="60" filter="url(#peel)"/>
    </g>`);

export function photoForm(bytes: Uint8Array | string, name = "meal.jpg") {
  const form = new FormData();
  const content = typeof bytes === "string" ? bytes : new Uint8Array(bytes);
  form.append("photo", new Blob([content], { type: "image/jpeg" }), name);
  return form;
}
