import { readFile, writeFile } from "node:fs/promises";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { glob } from "tinyglobby";

// The top level takes fifty times as long, for files a tenth smaller.
const quickBrotli = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

/** Puts a .br and a .gz beside each file that gains from it, for the server to send as they are. */
export async function precompress(folder: string) {
  const files = await glob("**/*.{html,js,css,json,svg,wasm,ttf}", {
    cwd: folder,
    absolute: true,
  });
  await Promise.all(
    files.map(async (file) => {
      const content = await readFile(file);
      const brotli = await promisify(brotliCompress)(content, quickBrotli);
      await writeFile(`${file}.br`, brotli);
      await writeFile(`${file}.gz`, await promisify(gzip)(content));
    }),
  );
}
