import { createHash, createHmac, randomBytes, randomInt } from "node:crypto";

export const randomSecret = (): string => randomBytes(32).toString("base64url");

/** How a random secret is stored. Passwords need `hashPassword`. */
export const digest = (secret: string): string =>
  createHash("sha256").update(secret).digest("base64url");

/** A separate key for each use of the server's one secret. */
export const keyFor = (secret: string, purpose: string): Buffer =>
  createHmac("sha256", secret).update(purpose).digest();

/** Stands for a guessable value, such as an address or a short code, which a plain digest would give away. */
export const keyedHash = (
  secret: string,
  purpose: string,
  value: string,
): string =>
  createHmac("sha256", keyFor(secret, purpose))
    .update(value)
    .digest("base64url");

// No 0, O, 1, I or L, which people misread.
const READABLE = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

export const readableCode = (length: number): string =>
  Array.from({ length }, () =>
    READABLE.charAt(randomInt(READABLE.length)),
  ).join("");
