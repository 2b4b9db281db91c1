import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { expect, type Locator, type Page } from "@playwright/test";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

// Left to itself, the library fetches its WebAssembly from a CDN.
const wasm = readFileSync(
  createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm"),
);
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

/** The QR code that a camera would see right now, if there is one. */
export async function visibleQrCode(target: Page | Locator) {
  const [code] = await readBarcodes(await target.screenshot(), {
    formats: ["QRCode"],
  });
  return code?.text;
}

/** Waits for a QR code, other than `otherThan` if that is given, and reads it from the pixels. */
export async function readQrCode(
  target: Page | Locator,
  { otherThan }: { otherThan?: string } = {},
): Promise<string> {
  let text = "";
  await expect
    .poll(
      async () => {
        text = (await visibleQrCode(target)) ?? "";
        return text !== "" && text !== otherThan;
      },
      { message: "a QR code on the screen" },
    )
    .toBe(true);
  return text;
}
