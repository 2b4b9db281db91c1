import { authRoutes } from "@gym/contract/members/accounts/auth";
import { sandboxRoutes } from "@gym/contract/sandbox/controls";
import { randomInt, randomUUID } from "node:crypto";
import type { TestClient } from "./client";

export const PERSON = { name: "Member A", birthDate: "1990-04-01" };

export const freshEmail = () => `${randomUUID()}@gym.example`;
export const freshPhone = () => `+8190${randomInt(10_000_000, 100_000_000)}`;

export async function messagesTo(
  client: TestClient,
  to: string,
): Promise<string[]> {
  const { items } = await client.call(sandboxRoutes.outbox, { query: { to } });
  return items.map((message) => message.text);
}

/** The newest code sent to an address. */
export async function codeSentTo(
  client: TestClient,
  to: string,
): Promise<string> {
  return /\b\d{6}\b/.exec((await messagesTo(client, to)).join("\n"))?.[0] ?? "";
}

/** An account that has not paid yet. */
export async function signUpByEmail(client: TestClient, email = freshEmail()) {
  const body = { ...PERSON, email, password: "a long password" };
  const { member, ...tokens } = await client.call(authRoutes.signUp, { body });
  return { ...member, ...tokens, email, password: body.password };
}

export async function signUpByPhone(client: TestClient, phone = freshPhone()) {
  await client.call(authRoutes.sendPhoneCode, { body: { phone } });
  const body = { ...PERSON, phone, code: await codeSentTo(client, phone) };
  const { member, ...tokens } = await client.call(authRoutes.signUp, { body });
  return { ...member, ...tokens, phone };
}
