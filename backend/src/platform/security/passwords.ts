import { hash, verify } from "@node-rs/argon2";
import { randomSecret } from "./secrets";

/** Argon2id with the library's defaults, which are OWASP's: 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> =>
  hash(password.normalize("NFKC"));

let decoy: Promise<string> | undefined;

/** Takes as long with no account as with one. */
export async function passwordMatches(
  stored: string | null | undefined,
  password: string,
): Promise<boolean> {
  return verify(
    stored ?? (await (decoy ??= hashPassword(randomSecret()))),
    password.normalize("NFKC"),
  );
}
