import { EndpointFailure } from "#platform/providers/signedEndpoint";
import { CHECKS } from "./checks";
import { Trial, type Target } from "./trial";

const REFUSALS = [401, 403];

const inWords = (error: Error) =>
  error instanceof EndpointFailure && REFUSALS.includes(error.status ?? 0)
    ? `${error.message}. Check that both sides have the same secret and the right time.`
    : error.message;

/** Tries a gateway against the protocol, printing a line for each promise. Resolves to whether it keeps them all. */
export async function checkGateway(
  target: Target,
  print: (line: string) => void,
): Promise<boolean> {
  const trial = new Trial(target);
  let broken = 0;
  for (const check of CHECKS) {
    try {
      await check.run(trial);
      print(`ok     ${check.promise}`);
    } catch (error) {
      broken += 1;
      print(`WRONG  ${check.promise}\n       ${inWords(error as Error)}`);
      if (!check.isNeeded) continue;
      print("The remaining checks need that one, and were not run.");
      break;
    }
  }
  print(
    broken === 0
      ? "The gateway follows the protocol."
      : "The gateway does not follow the protocol; see docs/members/gateway.md.",
  );
  return broken === 0;
}
