import { authRoutes } from "@gym/contract/members/accounts/auth";
import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { useTestServer } from "#test/server";
import { packagePath } from "../paths";

const { client, server } = await useTestServer();
const post = (body, type = "application/json") =>
  fetch(`${client.url}/auth/login`, {
    method: "POST",
    body,
    headers: { "content-type": type },
  });

test("invalid input names each field, in the caller's language", async () => {
  const { status, body } = await client.send(authRoutes.signUp, {
    body: {
      name: "a\0",
      birthDate: "2000-02-30",
      email: "nope",
      password: "short",
    },
    headers: { "accept-language": "fr, ja-JP;q=0.9, en;q=0.5" },
  });
  expect(status).toBe(422);
  expect(body.fields).toEqual({
    name: "保存できない文字が含まれています。",
    birthDate: "生年月日を入力してください。",
    email: "メールアドレスを name@example.com の形式で入力してください。",
    password: "8文字以上で入力してください。",
  });
});

test.each([
  ["broken JSON", () => post("{"), 422, "unreadable_request"],
  ["no body", () => post(""), 422, "invalid_input"],
  [
    "no body, named as a form",
    () => post("", "application/x-www-form-urlencoded"),
    422,
    "invalid_input",
  ],
  [
    "a form",
    () => post("a=1", "application/x-www-form-urlencoded"),
    415,
    "unsupported_type",
  ],
  ["a huge body", () => post(`"${"x".repeat(300_000)}"`), 413, "too_large"],
  ["an unknown path", () => fetch(`${client.url}/nowhere`), 404, "not_found"],
  [
    "a broken path",
    () => fetch(`${client.url}/app/%E0`),
    422,
    "unreadable_request",
  ],
])("%s gets the one error shape", async (_, send, status, code) => {
  const response = await send();
  expect([response.status, await response.json()]).toEqual([
    status,
    expect.objectContaining({ code, message: expect.any(String) }),
  ]);
});

test("the OpenAPI document describes every route", async () => {
  const { paths } = await (await fetch(`${client.url}/openapi.json`)).json();
  for (const route of server.api.routes) {
    expect(
      paths[route.path.replace(/:(\w+)/g, "{$1}")]?.[route.method.toLowerCase()]
        ?.summary,
    ).toBe(route.summary);
  }
  expect((await fetch(`${client.url}/docs`)).status).toBe(200);
});

test("every route of 1.0.0 is still in the OpenAPI document", async () => {
  const { paths } = await (await fetch(`${client.url}/openapi.json`)).json();
  const released = readFileSync(
    packagePath("backend/test/storedData/1.0.0.routes"),
    "utf8",
  )
    .trim()
    .split(/\r?\n/);
  const missing = released.filter((route) => {
    const [method, path] = route.split(" ");
    return !paths[path]?.[method.toLowerCase()];
  });
  expect(released).toHaveLength(161);
  expect(missing).toEqual([]);
});
