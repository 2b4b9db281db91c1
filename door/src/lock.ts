import { LOCK_ANSWERS_WITHIN } from "@gym/contract/door/program";
import { SECOND } from "@gym/contract/platform/durations";
import { spawn } from "node:child_process";
import { once } from "node:events";
import http, { type IncomingMessage } from "node:http";
import https from "node:https";

/** Releases the door once, or rejects. Locking again is the relay's job, so that it happens even if this program dies. */
export type Lock = () => Promise<void>;

const RELAY_ANSWERS_WITHIN = 2 * SECOND;

export const relayLock =
  (url: URL): Lock =>
  async () => {
    // A new connection each time, since a kept one may have died with the relay's Wi-Fi.
    const request = (url.protocol === "https:" ? https : http).get(url, {
      agent: false,
      signal: AbortSignal.timeout(RELAY_ANSWERS_WITHIN),
    });
    const [response] = (await once(request, "response")) as [IncomingMessage];
    request.on("error", () => undefined).destroy();
    const { statusCode = 0 } = response;
    if (statusCode >= 300) throw new Error(`The relay answered ${statusCode}`);
  };

export const commandLock =
  (command: string): Lock =>
  async () => {
    const child = spawn(command, {
      shell: true,
      stdio: ["ignore", "inherit", "inherit"],
      timeout: LOCK_ANSWERS_WITHIN,
      killSignal: "SIGKILL",
    });
    const [code, signal] = (await once(child, "exit")) as unknown[];
    if (code !== 0) throw new Error(`The command ended with ${code ?? signal}`);
  };
