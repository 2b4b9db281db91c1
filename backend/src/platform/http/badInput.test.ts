import { authRoutes } from "@gym/contract/members/accounts/auth";
import { privacyRoutes } from "@gym/contract/members/accounts/privacy";
import { errorBodySchema } from "@gym/contract/platform/errors";
import { everyDay } from "@gym/contract/gyms/openHours";
import { sandboxRoutes } from "@gym/contract/sandbox/controls";
import { gymFileRoutes } from "@gym/contract/office/gymImport";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import pMap from "p-map";
import { expect, test } from "vitest";
import { freshEmail, freshPhone } from "#test/accounts";
import { placesIn, replaced, samplesOf } from "#test/badInput/samples";
import {
  BAD_VALUES,
  FORGED_CURSORS,
  NOBODYS_ID,
  toJson,
} from "#test/badInput/values";
import { testCardToken } from "#test/membership";
import { ADMIN } from "#test/client";
import { codeOf } from "#test/door";
import { memberWithEverything } from "#test/memberWithEverything";
import { useTestServer } from "#test/server";

const SEED = 9;
// Values that a schema lets through reach the services, so all of them are sent; of the rest, this many for each field.
const REFUSED_SAMPLES = 2;
const FOR_EVERYONE = /^(price_change|announcement|terms_changed)$/;
const NAMED_PARAMS = { file: "squat.mp4", kind: "terms", type: "whitening" };
const FRESH_EMAIL = "new-each-time@gym.example";

const { client, server } = await useTestServer();
const other = await memberWithEverything(client);
const member = await memberWithEverything(client);
// The first sign-in's device is then free to be signed out.
Object.assign(
  member,
  await client.call(authRoutes.logIn, {
    body: { email: member.email, password: member.password },
  }),
);
const admin = await client.admin();
const cardToken = await testCardToken(client);
const token = await codeOf(client, member);
const bearers = {
  member: member.accessToken,
  gate: member.door.key,
  staff: admin,
  admin,
};
const isStaff = ({ access }) => access === "staff" || access === "admin";
const nameOf = (route) => `${route.method} ${route.path}`;
const ownerOfId = (route) => /([\w-]+)\/:/.exec(route.path)?.[1];

async function send(
  route,
  { params, query, body, type = "application/json" },
  bearer = bearers[route.access],
) {
  // As a careless client would, half a surrogate pair is sent as its raw bytes.
  const encode = (value) =>
    (typeof value === "string" ? value : (toJson(value) ?? ""))
      .split("\ud83d")
      .map((part) => encodeURIComponent(part.slice(0, 6000).toWellFormed()))
      .join("%ED%A0%BD");
  const path = route.path.replace(/:(\w+)/g, (_, name) =>
    encode(params?.[name]),
  );
  const search = Object.entries(query ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encode(value)}`);
  const response = await fetch(`${client.url}${path}?${search.join("&")}`, {
    method: route.method,
    headers: { authorization: `Bearer ${bearer}`, "content-type": type },
    body:
      body instanceof Uint8Array
        ? body
        : toJson(body)?.replace(FRESH_EMAIL, freshEmail()),
  });
  const isStream = response.headers
    .get("content-type")
    ?.includes("event-stream");
  const text = isStream ? await response.body.cancel() : await response.text();
  return { status: response.status, text: text ?? "" };
}

/** The id of a record of the kind that the route's path names. */
async function recordFor(route) {
  const kind = ownerOfId(route);
  const { gym, door, records, id } = member;
  const made = {
    locations: gym.id,
    occupancy: gym.id,
    facilities: gym.booths[0].id,
    gates: door.id,
    members: id,
    ...records,
  };
  if (kind in made) return made[kind];
  if (kind === "legal" || kind === "cautions") return undefined;
  if (!isStaff(route) || !kind) return NOBODYS_ID;
  const path =
    kind === "outages"
      ? `/admin/locations/${gym.id}/outages`
      : `/admin/${kind}`;
  const { text } = await send({ method: "GET", path }, {}, admin);
  const items = JSON.parse(text).items.filter(({ role }) => role !== "admin");
  return items.at(-1)?.id ?? NOBODYS_ID;
}

async function validRequests(route) {
  const { gym, records } = member;
  const record = await recordFor(route);
  const known = {
    text: "Plain words",
    uuid: undefined,
    "date-time": gym.at(0, "00:00"),
    date: gym.day(0),
    exceptDates: gym.day(1),
    locationId: gym.id,
    homeLocationId: gym.id,
    ids: gym.id,
    unlockIds: [NOBODYS_ID],
    id: randomUUID(),
    memberId: member.id,
    paymentId: records.payments,
    ticketId: records.tickets,
    photoRef: records.media,
    type: route.path === "/gateway/events" ? "disputed" : "golf",
    ...(route.path === "/gateway/events" && { key: NOBODYS_ID }),
    facility: "golf",
    openNow: true,
    startAt: gym.at(route.path === "/waits" ? 3 : 2, "10:00"),
    endAt: gym.at(2, "11:00"),
    time: "07:00",
    grams: 100,
    lat: 35,
    lng: 139,
    timeZone: "Asia/Tokyo",
    openHours: everyDay([{ open: "06:00", close: "24:00" }]),
    videoUrl: "/videos/squat.mp4",
    helpEmail: "help@gym.example",
    birthDate: "1990-01-01",
    email: FRESH_EMAIL,
    referredByCode: undefined,
    phone: freshPhone(),
    password: isStaff(route) ? ADMIN.password : member.password,
    code: "123456",
    number: "4242424242424242",
    expYear: 2099,
    cvc: "123",
    cardToken,
    appScheme: "gym",
    token,
    version: route.path.includes("/cautions/") ? 0 : undefined,
    seen: undefined,
    watch: `bookings,slots/${gym.id}`,
    cursor: undefined,
    ...(route.path.startsWith("/admin/legal") && {
      text: { en: "Words", ja: "本文" },
    }),
    ...(route.path === "/slots" && { from: "06:00", to: "22:00" }),
    ...(route.path.startsWith("/admin/staff") && { role: "operator" }),
    ...(route.path.startsWith("/admin/locations") && { code: undefined }),
  };
  const names = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => name);
  const params = Object.fromEntries(
    names.map((name) => [name, NAMED_PARAMS[name] ?? record]),
  );
  const [query] = samplesOf(route.query, known);
  return samplesOf(route.body, known).map((body) => ({ params, query, body }));
}

function spoiled(route, request) {
  const othersIds = [other.id, ...new Set(Object.values(other.records))];
  return ["params", "query", "body"].flatMap((part) =>
    placesIn(request[part])
      .filter((path) => route[part] && (part === "body" || path.length > 0))
      .flatMap((path) => {
        const field = String(path.at(-1));
        const values = [
          ...BAD_VALUES,
          ...(field === "cursor" ? FORGED_CURSORS : []),
          ...(/(^id|Id|Ref)$/.test(field) && !isStaff(route) ? othersIds : []),
        ];
        const cases = values.map((value) => ({
          label: `${part}.${path.join(".")} = ${JSON.stringify(value)?.slice(0, 50)}`,
          request: replaced(request, [part, ...path], value),
        }));
        const passes = (one) =>
          route[part].safeParse(one.request[part]).success;
        const refused = fc.subarray(
          cases.filter((one) => !passes(one)),
          { minLength: REFUSED_SAMPLES, maxLength: REFUSED_SAMPLES },
        );
        return [
          // A valid instant would move the clock by centuries.
          ...(route === sandboxRoutes.moveClock ? [] : cases.filter(passes)),
          ...fc.sample(refused, {
            seed: SEED + (route.path + field).length,
            numRuns: 1,
          })[0],
        ];
      }),
  );
}

function faultIn(route, { status, text }) {
  if (status >= 500) return status;
  if (status >= 400 && !errorBodySchema.safeParse(JSON.parse(text)).success)
    return "not the error shape";
  const leaks = text.includes(other.secret) || text.includes(other.email);
  return leaks && !isStaff(route) ? "another member's data" : null;
}

async function othersData() {
  const data = await client.call(privacyRoutes.exportData, { as: other });
  // Staff's news for the whole chain rightly reaches everyone.
  const notices = data.notices.filter(({ kind }) => !FOR_EVERYONE.test(kind));
  return { ...data, notices, exportedAt: null };
}

/** What takes a record or the caller's sign-in away goes after what needs it. */
function turnOf(route) {
  if (route === privacyRoutes.deleteAccount) return 4;
  if (route.path.endsWith("/password")) return 3;
  if (route.method === "DELETE" || route.path.endsWith("/revoke")) return 2;
  return Number(isStaff(route));
}
const routes = server.api.routes.toSorted((a, b) => turnOf(a) - turnOf(b));

test("every guarded route refuses each other kind of token", async () => {
  const admitted = [];
  for (const route of routes.filter(({ access }) => access !== "public"))
    for (const bearer of new Set([
      ...Object.values(bearers),
      member.refreshToken,
      token,
    ])) {
      if (bearer === bearers[route.access]) continue;
      const { status } = await send(
        route,
        { params: { id: NOBODYS_ID } },
        bearer,
      );
      if (status !== 401) admitted.push([nameOf(route), status]);
    }
  expect(admitted).toEqual([]);
});

test("another member's record is 404 on every route that takes one, and stays as it was", async () => {
  // The confirmation of their own booking is written in the background.
  await server.sweeper.catchUp(server.clock.now());
  const before = await othersData();
  // A date or a kind of booth is nobody's record.
  const taking = routes.filter(
    (route) =>
      route.access === "member" &&
      route.params &&
      !/:(date|type)\b/.test(route.path),
  );
  expect(taking.length).toBeGreaterThan(10);
  for (const route of taking) {
    const [request] = await validRequests(route);
    const [name] = Object.keys(request.params);
    const params = { [name]: other.records[ownerOfId(route)] };
    expect(params[name], nameOf(route)).toBeDefined();
    expect(
      (await send(route, { ...request, params })).status,
      nameOf(route),
    ).toBe(404);
  }
  expect(await othersData()).toEqual(before);
});

test("a broken file is refused on every route that takes one", async () => {
  const columns =
    "code,name,area,lat,lng,time_zone,capacity,hours,closed_dates,facilities";
  const row = "F1,Gym,Area,35,139,Asia/Tokyo,40,24/7,2031-01-01,golf".split(
    ",",
  );
  const cells = BAD_VALUES.filter((value) => typeof value !== "object");
  const sheets = row.flatMap((_, column) =>
    cells.map((cell) => {
      const quoted = `"${String(cell).replaceAll('"', '""')}"`;
      return [
        gymFileRoutes.importGyms,
        "text/csv",
        `${columns}\n${row.with(column, quoted)}`,
      ];
    }),
  );
  const part =
    '--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\n';
  const uploads = routes
    .filter(({ method, body }) => method === "POST" && !body)
    .filter(({ path }) => /(media|videos|import|photos)$/.test(path))
    .flatMap((route) =>
      [
        "text/csv",
        "video/mp4",
        "image/png",
        "multipart/form-data",
        "multipart/form-data; boundary=b",
      ].flatMap((type) =>
        ["", '\0"\xff', "--b--", part, `${part}\xff\xd8\xff\r\n--b--`].map(
          (content) => [route, type, content],
        ),
      ),
    );
  const faults = [];
  for (const [route, type, content] of [...sheets, ...uploads]) {
    const body = Buffer.from(
      content,
      route === gymFileRoutes.importGyms ? "utf8" : "latin1",
    );
    const fault = faultIn(
      route,
      await send(route, {
        body,
        type,
        params: { id: member.gym.id },
        query: { dryRun: true },
      }),
    );
    if (fault) faults.push([nameOf(route), type, content.slice(0, 200), fault]);
  }
  expect(faults).toEqual([]);
});

test("no route answers a spoiled request with a 500 or another member's data", async () => {
  // The confirmation of their own booking is written in the background.
  await server.sweeper.catchUp(server.clock.now());
  const before = await othersData();
  const faults = [];
  for (const route of routes) {
    for (const request of await validRequests(route)) {
      for (const part of ["query", "body"])
        if (route[part]?.safeParse(request[part]).success === false)
          faults.push(`${nameOf(route)} needs a valid sample ${part}`);
      await pMap(
        [...spoiled(route, request), { label: "as it is", request }],
        async (one) => {
          const answer = await send(route, one.request);
          const fault = faultIn(route, answer);
          if (fault) faults.push(`${nameOf(route)} ${one.label}: ${fault}`);
        },
        { concurrency: 4 },
      );
    }
  }
  expect(faults).toEqual([]);
  expect(await othersData()).toEqual(before);
}, 400_000);
