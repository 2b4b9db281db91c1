import { authRoutes } from "@gym/contract/members/accounts/auth";
import { memberRoutes } from "@gym/contract/members/accounts/member";
import { HOUR } from "@gym/contract/platform/durations";
import * as SecureStore from "expo-secure-store";
import { fakeServer, OFFLINE, refusal, TIMEOUT } from "@test/fakeServer";
import { MEMBER_ID, signInAs } from "@test/render";
import { callRoute } from "./callRoute";
import { credentials, saveCredentials } from "./credentials";
import { online } from "./httpClient";
import { serverNow } from "./serverClock";

const RENEWED = { accessToken: "access-2", refreshToken: "refresh-2" };
const expired = refusal(401, "unauthenticated");
const me = ({ token }) =>
  token === RENEWED.accessToken ? { id: MEMBER_ID } : expired;
const getMe = (options?) => callRoute(memberRoutes.me, undefined, options);
const refreshes = (requests) =>
  requests.filter(({ route }) => route === "POST /auth/refresh");

beforeEach(() => signInAs());

test("five requests that meet an expired token share one refresh", async () => {
  const requests = fakeServer({ "GET /me": me, "POST /auth/refresh": RENEWED });
  const answers = await Promise.all(Array.from({ length: 5 }, () => getMe()));
  expect(answers).toEqual(Array(5).fill({ id: MEMBER_ID }));
  expect(refreshes(requests)).toHaveLength(1);
});

test("a file is fetched again with a new token, though its refusal arrives as bytes", async () => {
  fakeServer({
    "GET /me": (request) =>
      me(request) === expired
        ? Object.assign(refusal(401), { data: new ArrayBuffer(8) })
        : "the file",
    "POST /auth/refresh": RENEWED,
  });
  await expect(getMe({ responseType: "arraybuffer" })).resolves.toBe(
    "the file",
  );
});

test("a 401 that arrives after the refresh uses the new token", async () => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const waits = [held];
  const requests = fakeServer({
    "GET /me": async (request) => {
      await waits.pop();
      return me(request);
    },
    "POST /auth/refresh": RENEWED,
  });
  const slow = getMe();
  await getMe();
  release();
  await expect(slow).resolves.toEqual({ id: MEMBER_ID });
  expect(refreshes(requests)).toHaveLength(1);
});

test.each([
  ["is lost", OFFLINE, "offline"],
  ["times out", TIMEOUT, "timeout"],
  ["is a server fault", refusal(503, "unavailable"), "fault"],
  ["is a rate limit", refusal(429, "too_many_tries"), "fault"],
])(
  "when the refresh's reply %s, the member stays signed in",
  async (_, reply, kind) => {
    const replies = [reply, RENEWED];
    const requests = fakeServer({
      "GET /me": me,
      "POST /auth/refresh": () => replies.shift(),
    });
    await expect(getMe()).rejects.toMatchObject({ kind });
    await expect(getMe()).resolves.toEqual({ id: MEMBER_ID });
    expect(refreshes(requests).map(({ body }) => body.refreshToken)).toEqual([
      "refresh-1",
      "refresh-1",
    ]);
  },
);

test("a refused refresh signs out", async () => {
  fakeServer({ "GET /me": me, "POST /auth/refresh": expired });
  await expect(getMe()).rejects.toMatchObject({ status: 401 });
  expect(credentials.get()).toBeNull();
  expect(SecureStore.items.size).toBe(0);
});

test("tokens that another tab renewed are used in place of a second refresh", async () => {
  SecureStore.items.set(
    "gym.credentials",
    JSON.stringify({ ...RENEWED, memberId: MEMBER_ID }),
  );
  const requests = fakeServer({ "GET /me": me });
  await expect(getMe()).resolves.toEqual({ id: MEMBER_ID });
  expect(refreshes(requests)).toHaveLength(0);
});

test("a request is never sent again under another account", async () => {
  const other = { memberId: "other", accessToken: "a", refreshToken: "r" };
  const requests = fakeServer({
    "GET /me": async () => {
      await saveCredentials(other);
      return expired;
    },
    "POST /auth/refresh": RENEWED,
  });
  await expect(getMe()).rejects.toMatchObject({ code: "signed_out" });
  await expect(getMe({ asMember: MEMBER_ID })).rejects.toMatchObject({
    code: "signed_out",
  });
  expect(requests.filter(({ route }) => route === "GET /me")).toHaveLength(1);
  expect(credentials.get()).toEqual(other);
});

test("a refusal keeps its message, fields and facts, and a public route gets no token", async () => {
  const fields = { email: "Check this." };
  const requests = fakeServer({
    "POST /auth/login": refusal(422, "invalid_input", {
      message: "No.",
      fields,
      count: 2,
    }),
  });
  await expect(callRoute(authRoutes.logIn, { body: {} })).rejects.toEqual({
    kind: "refused",
    status: 422,
    code: "invalid_input",
    message: "No.",
    fields,
    details: { count: 2 },
  });
  expect(requests[0].token).toBeUndefined();
});

test("answers set the clock and say whether the server is reachable", async () => {
  const serverTime = Date.now() + 5 * HOUR;
  const replies = [OFFLINE, {}];
  fakeServer({ "GET /me": () => replies.shift() }, { now: () => serverTime });
  await getMe().catch(() => {});
  expect(online.get()).toBe(false);
  await getMe();
  expect(online.get()).toBe(true);
  expect(serverNow()).toBeGreaterThanOrEqual(serverTime);
});
