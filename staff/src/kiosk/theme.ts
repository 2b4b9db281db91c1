import { palettes, type Palette } from "@gym/contract/platform/palette";

const variables = (palette: Palette) =>
  `:root{${Object.entries(palette)
    .map(([name, colour]) => `--${name}:${colour}`)
    .join(";")}}`;

/** Gives kiosk.css the app's colours. */
export function applyTheme(): void {
  const style = document.createElement("style");
  style.textContent = `${variables(palettes.light)} @media (prefers-color-scheme: dark){${variables(palettes.dark)}}`;
  document.head.append(style);
}
