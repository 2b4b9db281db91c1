import { SECOND } from "../../platform/durations";

export const CODE_LIFE = 60 * SECOND;

export interface CodeClaims {
  memberId: string;
  /** In milliseconds since 1970. */
  expiresAt: number;
  /** The version of the membership that was found to grant access. */
  membershipVersion: number;
}

/** A text in the shape of a code. Its claims mean nothing until its signature has been checked. */
export interface ParsedCode extends CodeClaims {
  /** In capitals, with nothing around it. */
  text: string;
}

/**
 * Stands for the hexadecimal digits. A USB scanner presses keys, and these letters are on the same keys of
 * QWERTY, QWERTZ, AZERTY and Japanese keyboards, unlike digits, A, Q, W, Y, Z and M. Capitals make a small QR code.
 */
export const CODE_LETTERS = "CBDEFGHIJKLNRTUV";

// The member (32 letters), the expiry (12), the version (8), a nonce (12), and an Ed25519 signature of all those.
const BODY_LENGTH = 64;
export const CODE_LENGTH = BODY_LENGTH + 128;

const SHAPE = new RegExp(`^[${CODE_LETTERS}]{${CODE_LENGTH}}$`);
const DIGITS = new Map(
  [...CODE_LETTERS].map((letter, value) => [letter, value.toString(16)]),
);

const digits = (value: number, length: number) =>
  value.toString(16).padStart(length, "0");

export const hexToLetters = (hex: string): string =>
  Array.from(hex, (digit) => CODE_LETTERS[parseInt(digit, 16)]).join("");

function lettersToHex(letters: string): string {
  let hex = "";
  for (const letter of letters) hex += DIGITS.get(letter);
  return hex;
}

/** The part that is signed. `nonce` is 12 hexadecimal digits. */
export const codeBody = (claims: CodeClaims, nonce: string): string =>
  hexToLetters(
    claims.memberId.replaceAll("-", "") +
      digits(claims.expiresAt, 12) +
      digits(claims.membershipVersion, 8) +
      nonce,
  );

export function parseCode(scanned: string): ParsedCode | null {
  const text = scanned.trim().toUpperCase();
  if (!SHAPE.test(text)) return null;
  const hex = lettersToHex(text.slice(0, 52));
  return {
    text,
    memberId: hex
      .slice(0, 32)
      .replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-"),
    expiresAt: parseInt(hex.slice(32, 44), 16),
    membershipVersion: parseInt(hex.slice(44), 16),
  };
}

export const signedParts = ({ text }: ParsedCode) => ({
  body: text.slice(0, BODY_LENGTH),
  signatureHex: lettersToHex(text.slice(BODY_LENGTH)),
});

/** A code is scanned after it was issued, so the time is at least this. */
export const earliestScanOf = ({ expiresAt }: CodeClaims): number =>
  expiresAt - CODE_LIFE + 1;
