import { readFile } from "node:fs/promises";
import { packagePath } from "../../paths";

/** Written by `npm run meal-model:assets`. */
export const PHRASES_FILE = packagePath(
  "backend/assets/mealModel/phrases.json",
);

/** Only a vector's direction matters, so it is kept as one byte a number, in base64. */
export function packVector(vector: Float32Array): string {
  const largest = Math.max(...vector.map(Math.abs));
  const bytes = Int8Array.from(vector, (x) => Math.round((127 * x) / largest));
  return Buffer.from(bytes.buffer).toString("base64");
}

function unpackVector(packed: string): Float32Array {
  const bytes = new Int8Array(Buffer.from(packed, "base64"));
  const length = Math.hypot(...bytes);
  return Float32Array.from(bytes, (x) => x / length);
}

/** What the model's text half makes of each phrase. A photo of that thing gives a vector nearby. */
export async function readPhraseVectors(): Promise<Map<string, Float32Array>> {
  const packed = JSON.parse(await readFile(PHRASES_FILE, "utf8")) as object;
  return new Map(
    Object.entries(packed).map(([phrase, text]) => [
      phrase,
      unpackVector(String(text)),
    ]),
  );
}
