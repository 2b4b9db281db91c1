import { createHmac, timingSafeEqual } from "node:crypto";

export interface CodeClaims {
  memberId: string;
  /** 16 hexadecimal digits. */
  nonce: string;
  /** In milliseconds since 1970. */
  expiresAt: number;
  /** The version of the membership that was found to grant access. */
  membershipVersion: number;
}

// Hexadecimal survives a USB scanner's keyboard layout and Caps Lock, and in capitals it makes a small QR code.
const LAYOUT =
  /^(?<body>(?<member>.{32})(?<nonce>.{16})(?<expiry>.{12})(?<version>.{8}))(?<signature>.{20})$/;
const HEX = /^[0-9a-f]+$/;

const hex = (value: number, digits: number) =>
  value.toString(16).padStart(digits, "0");

const signatureOf = (key: Buffer, body: string) =>
  createHmac("sha256", key).update(body).digest("hex").slice(0, 20);

export function signCode(key: Buffer, claims: CodeClaims): string {
  const body =
    claims.memberId.replaceAll("-", "") +
    claims.nonce +
    hex(claims.expiresAt, 12) +
    hex(claims.membershipVersion, 8);
  return (body + signatureOf(key, body)).toUpperCase();
}

type Part = "body" | "member" | "nonce" | "expiry" | "version" | "signature";

/** Null for any text that this server did not sign. */
export function readCode(key: Buffer, scanned: string): CodeClaims | null {
  const code = scanned.trim().toLowerCase();
  const parts = LAYOUT.exec(code)?.groups as Record<Part, string> | undefined;
  if (!parts || !HEX.test(code)) return null;
  const expected = Buffer.from(signatureOf(key, parts.body));
  if (!timingSafeEqual(expected, Buffer.from(parts.signature))) return null;
  return {
    memberId: parts.member.replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-"),
    nonce: parts.nonce,
    expiresAt: parseInt(parts.expiry, 16),
    membershipVersion: parseInt(parts.version, 16),
  };
}
