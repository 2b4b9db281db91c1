import { chmod } from "node:fs/promises";
import { build } from "esbuild";
import { glob } from "tinyglobby";
import manifest from "../../package.json";
import { projectRoot, serverBundle } from "../lib/project";

/**
 * The output is flat, because the server finds its migrations and pages relative to its own file.
 * Splitting keeps the sandbox in chunks that production never loads.
 */
export async function bundleServer(outdir: string) {
  const workers = await glob("backend/src/**/*.worker.ts", {
    cwd: projectRoot,
  });
  await build({
    absWorkingDir: projectRoot,
    entryPoints: ["backend/src/main/cli.ts", ...workers],
    entryNames: "[name]",
    outdir,
    bundle: true,
    splitting: true,
    format: "esm",
    platform: "node",
    target: "node20",
    charset: "utf8",
    external: Object.keys(manifest.dependencies),
  });
  await chmod(serverBundle, 0o755);
}
