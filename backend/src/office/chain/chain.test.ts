import { bookingRoutes } from "@gym/contract/booking/bookings";
import { gateRoutes } from "@gym/contract/door/entry/scan";
import { locationRoutes } from "@gym/contract/door/search";
import { everyDay } from "@gym/contract/gyms/openHours";
import { MOST_GYM_PHOTOS } from "@gym/contract/gyms/photos";
import { memberRoutes } from "@gym/contract/members/accounts/member";
import { announcementRoutes } from "@gym/contract/members/announcements";
import { inboxRoutes } from "@gym/contract/members/inbox";
import { legalRoutes } from "@gym/contract/members/legal";
import { membershipRoutes } from "@gym/contract/members/membership/membership";
import {
  announcementAdminRoutes,
  chainAdminRoutes,
  gymLifeRoutes,
  legalAdminRoutes,
} from "@gym/contract/office/chain";
import { locationAdminRoutes } from "@gym/contract/office/locations";
import { identityRoutes } from "@gym/contract/platform/chainProfile";
import { DAY, MINUTE } from "@gym/contract/platform/durations";
import { serviceRoutes } from "@gym/contract/platform/service";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { noteMilestone } from "#platform/milestones";
import { ADMIN } from "#test/client";
import { useTestServer } from "#test/server";

const { client, server, db } = await useTestServer();

const COMPANY = {
  name: "Tsuki <b>Fit</b>",
  helpPhone: "03-0000-0000",
  helpEmail: "help@tsuki.example",
  companyName: "Tsuki & Co.",
  companyAddress: "1-1 Ebisu\n# Floor 2",
  representative: "The Director",
};
const both = (text) => ({ en: text, ja: `${text}（和）` });
const picture = (width = 1600, height = 400) =>
  sharp({ create: { width, height, channels: 3, background: "navy" } })
    .png()
    .toBuffer();
const PNG = { "content-type": "image/png" };
const dayFromNow = async (days) =>
  new Date(+(await client.now()) + days * DAY).toISOString().slice(0, 10);
const noticesOf = async (as, kind) =>
  (await client.call(inboxRoutes.notices, { as })).items.filter(
    (notice) => notice.kind === kind,
  );
const page = async (kind, query = {}) =>
  String(await client.call(legalRoutes.page, { params: { kind }, query }));
const missing = async () =>
  (await client.call(chainAdminRoutes.opening)).missing;
const sizeAt = async (path) => {
  const bytes = await (await fetch(client.url + path)).arrayBuffer();
  const { width, height } = await sharp(bytes).metadata();
  return [width, height];
};

test("each step leaves 'Before you open' when it is done, and a backup comes back when it is old", async () => {
  const steps = {
    company: () =>
      client.call(chainAdminRoutes.changeProfile, { body: COMPANY }),
    async legal() {
      expect(await page("privacy")).toContain("This is a draft");
      const { items } = await client.call(legalAdminRoutes.list);
      for (const { kind, text, version } of items)
        expect(
          await client.call(legalAdminRoutes.publish, {
            params: { kind },
            body: { text, version },
          }),
        ).toMatchObject({ version });
      expect(await page("privacy")).not.toContain("This is a draft");
    },
    mail: async () =>
      expect(await client.call(chainAdminRoutes.sendTestMail)).toEqual({
        to: ADMIN.email,
      }),
    gym: () => client.makeGym(),
    async gate() {
      const as = await client.makeGate((await client.makeGym()).id);
      expect(await missing()).toContain("gate");
      await client.call(gateRoutes.heartbeat, { as });
    },
    prizes: () => client.call(chainAdminRoutes.keepPrizes),
    backup: async () => noteMilestone(db, "last backup", await client.now()),
  };
  const left = Object.keys(steps);
  for (const step of Object.values(steps)) {
    expect(await missing()).toEqual(left);
    await step();
    left.shift();
  }
  expect(await missing()).toEqual([]);
  await client.moveClock(new Date(+(await client.now()) + 2 * DAY));
  expect(await missing()).toEqual(["backup"]);
});

test("the chain's name and logo reach the app and its manifest", async () => {
  await client.call(chainAdminRoutes.changeProfile, { body: COMPANY });
  await client.call(chainAdminRoutes.setLogo, {
    body: await picture(100, 40),
    headers: PNG,
  });
  const { chainName, logoUrl } = await client.call(serviceRoutes.config);
  expect(chainName).toBe(COMPANY.name);
  expect(await sizeAt(logoUrl)).toEqual([512, 512]);
  expect(JSON.parse(await client.call(identityRoutes.manifest))).toMatchObject({
    name: COMPANY.name,
    icons: [{ src: logoUrl }],
  });
  await client.call(chainAdminRoutes.removeLogo);
  expect((await client.call(serviceRoutes.config)).logoUrl).toBeNull();
});

test("a tax number is read as typed in Japan, and a short one is refused", async () => {
  const change = (taxRegistrationNumber) =>
    client.send(chainAdminRoutes.changeProfile, {
      body: { taxRegistrationNumber },
    });
  expect((await change("ｔ１２３４５６７８９０１２３")).body).toMatchObject({
    taxRegistrationNumber: "T1234567890123",
  });
  expect((await change("T123456789012")).status).toBe(422);
});

describe("legal pages", () => {
  test("are filled from the company's details, which stay text", async () => {
    await client.call(chainAdminRoutes.changeProfile, { body: COMPANY });
    for (const kind of ["terms", "privacy", "commerce", "lottery"])
      for (const lang of ["en", "ja"]) {
        const text = (await page(kind, { lang })).split("<main>")[1];
        expect(text).toContain("Tsuki &#38; Co.");
        expect(text).not.toMatch(/<b>|\{\w+\}|<h2>Floor|Convenience/);
      }
    expect(await page("commerce")).toContain("¥3,278 a month");
    expect(await page("privacy")).toContain("Health Connect");
    expect(await page("lottery")).toContain("Apple and Google are not");
    expect(await page("terms", { version: 1 })).toContain(
      "you keep your price for as long as you stay",
    );
  });

  test("new terms are a new version, told once, and an edit of the old ones is refused", async () => {
    const member = await client.makeMember();
    const publish = (words) =>
      client.send(legalAdminRoutes.publish, {
        params: { kind: "terms" },
        body: { text: both(`＃ Shoes\r\n${words}`), version: 2 },
      });
    const answers = await Promise.all([1, 2].map(() => publish("<i>On</i>")));
    expect(answers.map(({ body }) => body.version)).toEqual([3, 3]);
    expect((await publish("Off")).body.code).toBe("edit_conflict");

    expect(await noticesOf(member, "terms_changed")).toHaveLength(1);
    expect(await page("terms")).toContain("&#60;i&#62;On");
    expect(await page("terms", { version: 2 })).toContain("has replaced");
    const offer = await client.call(membershipRoutes.offer, { as: member });
    expect(offer.terms).toEqual({
      version: "3",
      clauses: [{ title: "Shoes", body: "<i>On</i>" }],
    });
    const versionOf = async (as) =>
      (await client.call(membershipRoutes.membership, { as })).termsVersion;
    expect(await versionOf(member)).toBe("2");
    expect(await versionOf(await client.makeMember())).toBe("3");
  });
});

test("a gym's announcement goes to its own members and page, until its last day", async () => {
  const [here, there] = [await client.makeGym(), await client.makeGym()];
  const local = await client.makeMember(here.id);
  const other = await client.makeMember(there.id);
  const post = async (title, locationId, days) =>
    client.send(announcementAdminRoutes.post, {
      body: {
        locationId,
        title: both(title),
        body: both("More"),
        until: await dayFromNow(days),
      },
    });
  const shownAt = async ({ id }) =>
    (await client.call(announcementRoutes.atGym, { params: { id } })).items.map(
      ({ title }) => title,
    );
  expect((await post("Late", here.id, -2)).status).toBe(422);
  await post("Lift", here.id, 1);
  const { body: forAll } = await post("New year", undefined, 30);
  expect(await shownAt(here)).toEqual(["New year", "Lift"]);
  expect(await shownAt(there)).toEqual(["New year"]);
  expect(await noticesOf(local, "announcement")).toHaveLength(2);
  expect(await noticesOf(other, "announcement")).toHaveLength(1);

  await client.moveClock(await dayFromNow(3));
  await client.call(announcementAdminRoutes.remove, {
    params: { id: forAll.id },
  });
  expect(await shownAt(here)).toEqual([]);
});

test("a gym's photos are redrawn, capped and removed", async () => {
  const { id } = await client.makeGym();
  const other = await client.makeGym();
  const body = await picture();
  const add = () =>
    client.send(gymLifeRoutes.addPhoto, { params: { id }, body, headers: PNG });
  const answers = await Promise.all(
    Array.from({ length: MOST_GYM_PHOTOS + 1 }, add),
  );
  expect(answers.filter(({ status }) => status === 422)).toHaveLength(1);
  const gym = await client.call(locationRoutes.get, { params: { id } });
  const [photoId] = gym.photoIds;
  const pathAt = (gymId) => `/locations/${gymId}/photos/${photoId}`;
  expect(await sizeAt(pathAt(id))).toEqual([1200, 300]);
  expect((await fetch(client.url + pathAt(other.id))).status).toBe(404);
  await client.call(gymLifeRoutes.removePhoto, { params: { id, photoId } });
  expect((await fetch(client.url + pathAt(id))).status).toBe(404);
});

test("overlapping hours are refused, and spans that only touch are not", async () => {
  const { id } = await client.makeGym();
  const statusOf = async (...spans) => {
    const day = spans.map(([open, close]) => ({ open, close }));
    const answer = await client.send(locationAdminRoutes.changeLocation, {
      params: { id },
      body: { openHours: everyDay(day) },
    });
    return answer.status;
  };
  expect(await statusOf(["13:00", "20:00"], ["06:00", "14:00"])).toBe(422);
  expect(await statusOf(["18:00", "02:00"], ["20:00", "23:00"])).toBe(422);
  expect(await statusOf(["06:00", "12:00"], ["12:00", "02:00"])).toBe(200);
});

describe("retiring", () => {
  async function bookedGym(type) {
    const gym = await client.makeGym({ name: `Closing ${type}` });
    const booth = await client.makeBooth(gym.id, type);
    const as = await client.makeMember(gym.id);
    await client.call(bookingRoutes.book, {
      as,
      body: {
        facilityId: booth.id,
        startAt: `${await dayFromNow(2)}T03:00:00Z`,
      },
    });
    const bookings = async () =>
      (
        await client.call(bookingRoutes.bookings, {
          as,
          query: { scope: "all" },
        })
      ).items;
    return { gym, booth, as, bookings };
  }
  const boothTypes = async () =>
    (await client.call(serviceRoutes.config)).boothTypes;
  const query = { confirm: true };

  test("a booth asks about its bookings, and keeps them as history", async () => {
    const { gym, booth, bookings } = await bookedGym("nail");
    const route = locationAdminRoutes.retireFacility;
    const params = { id: booth.id };
    expect(await boothTypes()).toContain("nail");
    expect((await client.send(route, { params })).status).toBe(409);
    await client.call(route, { params, query });
    await client.call(route, { params });
    expect(await bookings()).toMatchObject([
      { state: "cancelled", facilityName: booth.name },
    ]);
    expect(await boothTypes()).not.toContain("nail");
    const machines = { id: gym.facilities[0].id };
    expect((await client.send(route, { params: machines })).status).toBe(422);
  });

  test("a gym shuts it, ends its gates and asks its members once to choose another", async () => {
    const { gym, as, bookings } = await bookedGym("whitening");
    const gate = await client.makeGate(gym.id);
    const params = { id: gym.id };
    const beat = async () =>
      (await client.send(gateRoutes.heartbeat, { as: gate })).status;
    expect((await client.send(gymLifeRoutes.retire, { params })).status).toBe(
      409,
    );
    expect(await beat()).toBeLessThan(300);
    await client.call(gymLifeRoutes.retire, { params, query });
    await client.call(gymLifeRoutes.retire, { params, query });

    expect(await beat()).toBe(401);
    expect(await bookings()).toMatchObject([{ state: "cancelled" }]);
    expect(await noticesOf(as, "home_gym_closed")).toHaveLength(1);
    expect(await client.call(locationRoutes.get, { params })).toMatchObject({
      retired: true,
      openNow: false,
    });
    const found = async () =>
      (await client.call(locationRoutes.search, { query: { q: gym.name } }))
        .items;
    expect(await found()).toEqual([]);
    const choice = { as, body: { homeLocationId: gym.id } };
    expect((await client.send(memberRoutes.changeMe, choice)).status).toBe(422);

    await client.call(gymLifeRoutes.reopen, { params });
    expect(await found()).toMatchObject([{ openNow: true }]);
  });
});

test("a notice for more members than one batch reaches each of them once", async () => {
  const gym = await client.makeGym();
  await client.makeMembers(1000, gym.id);
  await client.makeMembers(5, gym.id);
  await server.services.broadcasts.send(db, {
    kind: "to_many",
    homeLocationId: gym.id,
    byMail: false,
    text: () => ({ title: "Hello", body: "All" }),
  });
  const told = async () =>
    (
      await db
        .selectFrom("notice")
        .select("memberId")
        .where("kind", "=", "to_many")
        .execute()
    ).map(({ memberId }) => memberId);
  expect(await told()).toHaveLength(1000);
  await client.moveClock(new Date(+(await client.now()) + MINUTE));
  expect([(await told()).length, new Set(await told()).size]).toEqual([
    1005, 1005,
  ]);
});
