// Installs the package in an empty folder, as an operator would, and tries it.
// With `--git` it installs the last commit from a git URL in place of `npm pack`'s tarball.
import assert from "node:assert/strict";
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { authRoutes } from "@gym/contract/members/accounts/auth";
import { catalogueRoutes } from "@gym/contract/habits/catalogue";
import { globSync } from "tinyglobby";
import { spawnServer } from "../backend/test/serverProcess";
import manifest from "../package.json";
import { npm, tool } from "./lib/commands";
import { projectRoot } from "./lib/project";

const folder = mkdtempSync(join(tmpdir(), "gym-package-"));
process.on("exit", () => rmSync(folder, { recursive: true, force: true }));

const command = join(folder, "node_modules/.bin", manifest.name);

async function pack(): Promise<string> {
  await npm(["pack", "--silent", "--pack-destination", folder]);
  return join(folder, readdirSync(folder)[0]!);
}

async function install(source: string) {
  writeFileSync(join(folder, "package.json"), "{}");
  await npm(["install", "--no-audit", "--no-fund", source], { cwd: folder });
}

function checkContents() {
  const unwanted = globSync(
    [
      `${manifest.name}/**/*.{ts,tsx,map}`,
      "{@gym/*,expo,react,typescript,vitest,esbuild}/package.json",
    ],
    {
      cwd: join(folder, "node_modules"),
      // The example gateway is shipped as source, for operators to start from.
      ignore: `${manifest.name}/{node_modules,backend/src/gateway/example}/**`,
    },
  );
  assert.deepEqual(unwanted, [], "Sources or development tools were installed");
}

async function fetchText(url: string | URL): Promise<string> {
  const response = await fetch(url);
  assert.equal(response.status, 200, `${url} answered ${response.status}`);
  return response.text();
}

async function checkPage(url: string) {
  const script = /<script[^>]* src="([^"]+)"/.exec(await fetchText(url))?.[1];
  assert(script, `${url} has no script`);
  const source = await fetchText(new URL(script, url));
  assert(!source.startsWith("<"), `${script} is missing`);
}

async function checkSandbox() {
  process.chdir(folder);
  const { url, client, stop } = await spawnServer(
    { PORT: "0" },
    { program: [command] },
  );
  await fetchText(`${url}/health`);
  for (const page of ["app", "staff", "gate"])
    await checkPage(`${url}/${page}/`);
  const { paths } = JSON.parse(await fetchText(`${url}/openapi.json`));
  assert(authRoutes.signUp.path in paths, "The API reference lacks sign-up");

  const clips = (await client.call(catalogueRoutes.machines)).items;
  for (const { videoUrl } of clips) await fetchText(new URL(videoUrl, url));
  assert.equal(await stop(), 0, "The server did not stop cleanly");
}

const fromGit = process.argv.includes("--git");
await install(fromGit ? `git+${pathToFileURL(projectRoot)}` : await pack());
checkContents();
await checkSandbox();
// Playwright empties its output folder, which the browser tests may be using.
const output = `--output=${join(folder, "test-results")}`;
await tool("playwright", ["test", "--config=e2e", output, "mainJob"], {
  env: { E2E_PROGRAM: command },
});
console.log("✓ The installed package serves its pages and runs the main job.");
