import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { authRoutes } from "@gym/contract/members/accounts/auth";
import type { TestClient } from "../client";

async function read(url: string, token: string) {
  const response = await fetch(url, {
    headers: { authorization: `Bearer ${token}` },
  });
  assert(response.ok, `${url} answered ${response.status}`);
  if (response.headers.get("content-type")?.includes("json"))
    return response.json();
  const bytes = Buffer.from(await response.arrayBuffer());
  return createHash("sha256").update(bytes).digest("hex");
}

/** What the API answers at each of the paths that `populate` named. A file stands as its hash. */
export async function readBack(client: TestClient, { member, paths }) {
  const { accessToken } = await client.call(authRoutes.logIn, {
    body: { email: member.email, password: member.password },
  });
  const tokens = { member: accessToken, staff: await client.admin() };
  const answers: Record<string, unknown> = {};
  for (const [caller, token] of Object.entries(tokens))
    for (const path of paths[caller])
      answers[path] = await read(client.url + path, token);
  return answers;
}
