import { networkInterfaces } from "node:os";
import type { Settings } from "#platform/config/settings";
import {
  hasMealModel,
  installMealModel,
} from "#platform/providers/mealModel/download";
import { keyFor } from "#platform/security/secrets";
import {
  DEMO_EMAIL,
  openSandbox,
  runDemoChain,
  startSimulatedDoor,
  type Sandbox,
} from "#sandbox";
import { assembleServer } from "./server";

type Line = [label: string, value: string];

/** Random for each installation, yet the same at every start, so that it can be printed again. */
const generatedPassword = ({ platform }: Sandbox, account: string): string =>
  keyFor(platform.secret, `password of ${account}`)
    .toString("hex")
    .slice(0, 16);

const demoGateKey = ({ platform }: Sandbox): string =>
  keyFor(platform.secret, "demo gate").toString("base64url");

async function staffSignIn(sandbox: Sandbox): Promise<string> {
  const { staff } = sandbox.services;
  const given = sandbox.platform.settings.ADMIN_PASSWORD;
  const password = given ?? generatedPassword(sandbox, "admin");
  const { email } = await staff.ensureFirstAdmin(password);
  if (!(await staff.withPassword(email, password)))
    return `${email}  (the password set earlier)`;
  return `${email}  ${given ? "(your ADMIN_PASSWORD)" : password}`;
}

function phoneAddresses(sandbox: Sandbox): Line[] {
  if (sandbox.platform.settings.HOST !== "0.0.0.0") return [];
  const { port } = new URL(sandbox.url());
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => ["On this Wi-Fi", `http://${address}:${port}/app/`]);
}

/** Starts the demo chain, and returns what the start-up message says of it. */
async function demoLines(sandbox: Sandbox): Promise<() => Line[]> {
  if (!sandbox.platform.settings.DEMO_DATA)
    return () => [["Door kiosk", `${sandbox.url()}/gate/`]];
  const memberPassword = generatedPassword(sandbox, "demo member");
  const gateKey = demoGateKey(sandbox);
  const gym = await runDemoChain(sandbox, { memberPassword, gateKey });
  return () => [
    [
      "Door kiosk",
      `${sandbox.url()}/gate/#key=${gateKey}&direction=in  (${gym.name})`,
    ],
    ["Demo member", `${DEMO_EMAIL}  ${memberPassword}`],
  ];
}

/** No message leaves the sandbox, so whoever tries it reads their code here. */
function printCodes({ outbox }: Sandbox): void {
  outbox.on("sent", ({ to, text }) => {
    const code = /^(?:確認コード: )?(\d{6})\s/.exec(text)?.[1];
    if (code) console.log(`Code for ${to}: ${code}`);
  });
}

/** Nothing waits for this: until it ends, members type their meals in. */
async function fetchMealModel(settings: Settings): Promise<void> {
  const { MODEL_DOWNLOAD, MODEL_DIR, HF_ENDPOINT, VISION_URL } = settings;
  if (!MODEL_DOWNLOAD || VISION_URL || hasMealModel(MODEL_DIR)) return;
  console.log(`Downloading the meal photo model (372 MB) into ${MODEL_DIR}…`);
  console.log(
    await installMealModel(HF_ENDPOINT, MODEL_DIR).then(
      () => "Meal photos can now be read.",
      (error: Error) =>
        `Meal photos will go unread, as the download failed: ${error.message}`,
    ),
  );
}

export const assembleSandbox = (settings: Settings) =>
  openSandbox(settings, assembleServer);

export async function startSandbox(settings: Settings): Promise<Sandbox> {
  const sandbox = await assembleSandbox(settings);
  const staff = await staffSignIn(sandbox);
  const demo = await demoLines(sandbox);
  printCodes(sandbox);
  await sandbox.listen();
  sandbox.sweeper.start();
  if (settings.DEMO_DATA)
    sandbox.door = await startSimulatedDoor(sandbox, demoGateKey(sandbox));
  const url = sandbox.url();
  const lines: Line[] = [
    ["Member app", `${url}/app/`],
    ...phoneAddresses(sandbox),
    ["Back office", `${url}/staff/`],
    ["API reference", `${url}/docs`],
    ...demo(),
    ["Staff sign-in", staff],
    ["Test card", "4242 4242 4242 4242, any future expiry, any CVC"],
  ];
  console.log(
    `\nConvenience Store Gym is running in sandbox mode. No money moves and no message leaves.\n`,
  );
  console.log(
    lines.map(([label, value]) => `  ${label.padEnd(15)}${value}\n`).join(""),
  );
  void fetchMealModel(settings);
  return sandbox;
}
