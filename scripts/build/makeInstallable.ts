import { build } from "esbuild";
import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";
import { glob } from "tinyglobby";
import brand from "../../frontend/brand.json";
import { inProject } from "../lib/project";

const ICON_SIDE = 512;

/** Adds the icon and the service worker to the exported web app. */
export async function makeInstallable(folder: string) {
  await sharp(inProject(join("frontend", brand.icon)))
    .resize(ICON_SIDE, ICON_SIDE)
    .png()
    .toFile(join(folder, "icon.png"));
  const urls = await glob(["index.html", "_expo/**", "assets/**"], {
    cwd: folder,
  });
  const files = await Promise.all(
    urls.sort().map(async (url) => ({
      url,
      revision: createHash("md5")
        .update(await readFile(join(folder, url)))
        .digest("hex"),
    })),
  );
  await build({
    entryPoints: [inProject("scripts/build/serviceWorker.ts")],
    outfile: join(folder, "worker.js"),
    bundle: true,
    minify: true,
    define: {
      RELEASE_FILES: JSON.stringify(files),
      "process.env.NODE_ENV": '"production"',
    },
  });
}
