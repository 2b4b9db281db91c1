import {
  earliestScanOf,
  signedParts,
  type ParsedCode,
} from "@gym/contract/door/entry/code";
import type { Direction, ScanReason } from "@gym/contract/door/entry/scan";
import type { DoorRules } from "@gym/contract/door/program";
import { openStateAt } from "@gym/contract/gyms/openingHours";
import { createPublicKey, verify } from "node:crypto";
import type { DoorClock } from "./clock";

function isGenuine(code: ParsedCode, publicKeys: string[]): boolean {
  const { body, signatureHex } = signedParts(code);
  return publicKeys.some((x) =>
    verify(
      null,
      Buffer.from(body),
      createPublicKey({
        format: "jwk",
        key: { kty: "OKP", crv: "Ed25519", x },
      }),
      Buffer.from(signatureHex, "hex"),
    ),
  );
}

/** The door's own verdict on a code that it has not let through before. A genuine code also moves a slow clock on. */
export function offlineVerdict(
  code: ParsedCode,
  direction: Direction,
  { codeKeys, schedule }: DoorRules,
  clock: DoorClock,
): ScanReason {
  if (!isGenuine(code, codeKeys)) return "code_invalid";
  clock.reach(earliestScanOf(code));
  const now = clock.now();
  if (code.expiresAt <= now) return "code_expired";
  if (direction === "out") return "left";
  return openStateAt(schedule, now).open ? "entered" : "gym_closed";
}
