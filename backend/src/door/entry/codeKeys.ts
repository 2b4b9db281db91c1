import {
  codeBody,
  hexToLetters,
  signedParts,
  type CodeClaims,
  type ParsedCode,
} from "@gym/contract/door/entry/code";
import {
  createPrivateKey,
  createPublicKey,
  hash,
  randomBytes,
  sign,
  verify,
  type KeyObject,
} from "node:crypto";
import { keyFor } from "#platform/security/secrets";

// What PKCS #8 puts before the 32 bytes of an Ed25519 key (RFC 8410).
const KEY_PREFIX = Buffer.from("302e020100300506032b657004220420", "hex");

/** It follows from the server's secret, so it is in no database and no backup. */
export const signingKeyOf = (secret: string): KeyObject =>
  createPrivateKey({
    key: Buffer.concat([KEY_PREFIX, keyFor(secret, "entry code signing")]),
    format: "der",
    type: "pkcs8",
  });

/** The half that doors get. It checks a code and cannot make one. */
export const publicKeyOf = (key: KeyObject): string =>
  createPublicKey(key).export({ format: "jwk" }).x!;

export function signCode(key: KeyObject, claims: CodeClaims): string {
  const body = codeBody(claims, randomBytes(6).toString("hex"));
  return (
    body + hexToLetters(sign(null, Buffer.from(body), key).toString("hex"))
  );
}

export function isSignedBy(key: KeyObject, code: ParsedCode): boolean {
  const { body, signatureHex } = signedParts(code);
  return verify(null, Buffer.from(body), key, Buffer.from(signatureHex, "hex"));
}

/**
 * How a code is stored. A scanned text with the id of a live code is that code, letter for letter,
 * so a good scan needs no check of its signature, which would cost more than the rest of it.
 */
export const codeIdOf = (text: string): string =>
  hash("sha256", text, "hex").slice(0, 24);
