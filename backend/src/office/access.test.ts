import type { Route } from "@gym/contract/platform/route";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import type { Bearer } from "#test/client";
import { useTestServer } from "#test/server";
import { makeStaff } from "#test/staff";

const { client, server } = await useTestServer();
const member = await client.makeMember();
const gate = await client.makeGate((await client.makeGym()).id);
const operator = await makeStaff(client, "operator");

const nameOf = ({ method, path }: Route) => `${method} ${path}`;
const isForStaff = ({ access }: Route) =>
  access === "staff" || access === "admin";
const { routes } = server.api;

// An empty token sends no header at all.
async function statusOf(route: Route, as: Bearer) {
  const params = new Proxy({}, { get: () => randomUUID() });
  return (await client.send(route, { as, params } as object)).status;
}

describe.each(routes.filter(isForStaff))("$method $path", (route) => {
  test("refuses members, gates and strangers", async () => {
    const outsiders = [
      member,
      gate,
      "",
      "made-up-token",
      operator.refreshToken,
    ];
    const statuses = await Promise.all(
      outsiders.map((as) => statusOf(route, as)),
    );
    expect(statuses).toEqual(outsiders.map(() => 401));
  });

  if (route.access === "admin")
    test("refuses operators", async () => {
      expect(await statusOf(route, operator)).toBe(403);
    });
  else
    test("lets operators past the guard", async () => {
      expect([401, 403, 500]).not.toContain(await statusOf(route, operator));
    });
});

test("only the ways in are open under /admin", () => {
  const open = routes.filter(
    (route) => route.path.startsWith("/admin") && !isForStaff(route),
  );
  expect(open.map(nameOf).sort()).toEqual([
    "POST /admin/login",
    "POST /admin/logout",
    "POST /admin/refresh",
  ]);
});

test("/sandbox needs an admin, but for the stand-ins that a member's phone or a kiosk talks to", () => {
  const open = routes.filter(
    (route) => route.path.startsWith("/sandbox") && route.access !== "admin",
  );
  expect(
    Object.fromEntries(open.map((route) => [nameOf(route), route.access])),
  ).toEqual({
    "POST /sandbox/card-tokens": "public",
    "GET /sandbox/bank/:id": "public",
    "POST /sandbox/demo-door": "member",
    "GET /sandbox/door": "gate",
    "PUT /sandbox/door/link": "gate",
    "POST /sandbox/door/scan": "gate",
  });
});

test("money, staff accounts and the audit log are for admins", () => {
  const sensitive = routes.filter(({ path }) =>
    /^\/admin\/(payments|staff|audit)/.test(path),
  );
  expect(new Set(sensitive.map((route) => route.access))).toEqual(
    new Set(["admin"]),
  );
});
