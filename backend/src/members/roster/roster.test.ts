import { authRoutes } from "@gym/contract/members/accounts/auth";
import { memberRoutes } from "@gym/contract/members/accounts/member";
import { memberAdminRoutes } from "@gym/contract/office/members";
import { rosterRoutes } from "@gym/contract/office/roster";
import { MINUTE } from "@gym/contract/platform/durations";
import { expect, test, vi } from "vitest";
import {
  codeSentTo,
  freshEmail,
  freshPhone,
  messagesTo,
  PERSON,
  signUpByEmail,
} from "#test/accounts";
import { useTestServer } from "#test/server";
import { after } from "#platform/time/clock";
import { addDays, localDay, localDayAt } from "#platform/time/localDay";

const { client, server, db, wait } = await useTestServer({
  LOG_LEVEL: "silent",
});
const gym = await client.makeGym({ code: "0012" });
const inDays = (days) =>
  addDays(localDayAt("Asia/Tokyo", server.clock.now()).date, days);

const HEADER = "name,birth_date,email,phone,home_gym,paid_until,card_ref";
const row = (more = {}) =>
  Object.values({
    name: "山田 花子",
    birthDate: PERSON.birthDate,
    email: freshEmail(),
    phone: "",
    gym: "0012",
    paidUntil: inDays(10),
    cardRef: "card_1",
    ...more,
  }).join();
const upload = (rows, query = {}) =>
  client.send(rosterRoutes.importMembers, {
    body: Buffer.from([HEADER, ...rows].join("\r\n")),
    query,
    headers: { "content-type": "text/csv" },
  });
const memberCount = async () =>
  (await db.selectFrom("member").select("id").execute()).length;

async function reset(email, birthDate) {
  await wait(MINUTE);
  await client.call(authRoutes.sendResetCode, { body: { email } });
  const code = await codeSentTo(client, email);
  return client.send(authRoutes.resetPassword, {
    body: { email, code, password: "a new password", birthDate },
  });
}

test("a preview shows rows as a spreadsheet left them, understood, and changes nothing", async () => {
  const known = await signUpByEmail(client);
  const before = await memberCount();
  const { body } = await upload(
    [
      row({
        email: "Ａ@gym.example",
        phone: "9012345678",
        gym: "12",
        birthDate: "1990/4/1",
      }),
      row({ phone: "03-1234-5678", cardRef: "" }),
      row({ email: known.email, paidUntil: inDays(-1) }),
    ],
    { dryRun: true },
  );
  expect(body).toMatchObject({
    created: 2,
    unchanged: 1,
    withoutCard: 1,
    landlines: 1,
    rows: [
      {
        email: "a@gym.example",
        phone: "+819012345678",
        homeGym: "0012",
        birthDate: "1990-04-01",
      },
      { phone: null, hasCard: false },
      { hasAccount: true },
    ],
  });
  expect(await memberCount()).toBe(before);
});

test.each([
  [{ paidUntil: inDays(-1) }, `paid_until: ${inDays(-1)} is past`],
  [{ paidUntil: "2207-01-01" }, "paid_until: 2207-01-01 is more than"],
  [{ birthDate: "2020-01-01" }, "birth_date: Members must be 18"],
  [{ birthDate: "01/02/1990" }, "birth_date: “01/02/1990” could be"],
  [{ email: "TWICE@gym.example" }, "email: Row 2 has this too"],
  [{ email: "" }, "phone: Give an e-mail address or a mobile number"],
  [{ email: "", phone: "03-1234-5678" }, "phone: This number takes no texts"],
  [{ phone: "8.19012E+11" }, "phone: A spreadsheet has rounded"],
  [{ gym: "X" }, "home_gym: No gym has the code “X”"],
  [{ cardRef: "4242 4242 4242 4242" }, "card_ref: This looks like a card's"],
])("%j refuses the whole file", async (cells, cause) => {
  const before = await memberCount();
  const { status, body } = await upload([
    row({ email: "twice@gym.example" }),
    row(cells),
  ]);
  expect([status, body.message]).toEqual([
    422,
    expect.stringContaining(`Row 3, column ${cause}`),
  ]);
  expect(await memberCount()).toBe(before);
});

test("a column's own dates show whether the day or the month comes first", async () => {
  const firstOf = async (...dates) => {
    const rows = dates.map((birthDate) => row({ birthDate }));
    const { body } = await upload(rows, { dryRun: true });
    return body.rows?.[0].birthDate ?? body.code;
  };
  expect(await firstOf("01/02/1990", "25/12/1985")).toBe("1990-02-01");
  expect(await firstOf("01/02/1990", "12/25/1985")).toBe("1990-01-02");
  expect(await firstOf("01/02/1990", "25/12/1985", "12/25/1985")).toBe(
    "invalid_rows",
  );
});

test("imported members are invited, get in, and are active to the end of their last paid day", async () => {
  const [email, phone, paidUntil] = [freshEmail(), freshPhone(), inDays(0)];
  const rows = [row({ email, paidUntil }), row({ email: "", phone })];
  expect((await upload(rows)).body).toMatchObject({ created: 2, unchanged: 0 });
  expect((await upload(rows)).body).toMatchObject({ created: 0, unchanged: 2 });
  const [invitation, ...others] = await messagesTo(client, email);
  expect([invitation, others]).toEqual([
    expect.stringContaining(`/app/set-up?email=${encodeURIComponent(email)}`),
    [],
  ]);
  expect(invitation).not.toContain("山田");
  expect(await messagesTo(client, phone)).toEqual([
    expect.stringContaining("sign in with this phone number"),
  ]);

  expect((await reset(email)).body.code).toBe("birth_date_needed");
  const { member } = (await reset(email, PERSON.birthDate)).body;
  expect(
    await client.call(memberAdminRoutes.get, { params: { id: member.id } }),
  ).toMatchObject({
    name: "山田 花子",
    homeLocationId: gym.id,
    membership: {
      state: "active",
      currentPeriodEnd: new Date(
        localDay("Asia/Tokyo", paidUntil).end,
      ).toISOString(),
    },
  });
});

test("an import that is cut short is finished by sending it again, and its invitations are spread out", async () => {
  const emails = Array.from({ length: 250 }, freshEmail);
  const rows = emails.map((email) => row({ email }));
  const { memberships } = server.services;
  const start = memberships.startImported.bind(memberships);
  vi.spyOn(memberships, "startImported")
    .mockImplementationOnce(start)
    .mockRejectedValueOnce(new Error("The database went away"));
  expect((await upload(rows)).status).toBe(500);
  expect((await upload(rows)).body).toMatchObject({
    created: 150,
    unchanged: 100,
  });
  const [first, last] = await db
    .selectFrom("notice")
    .innerJoin("member", "member.id", "memberId")
    .select(["notice.createdAt", "deliverAt"])
    .where("email", "in", [emails[100], emails[249]])
    .orderBy("notice.id")
    .execute();
  expect(last.deliverAt - first.createdAt).toBeGreaterThan(5000);
  await client.moveClock(after(server.clock.now(), MINUTE));
  expect(await messagesTo(client, emails[249])).toHaveLength(1);
});

test("someone who signs up while their row is being imported is left alone", async () => {
  const email = freshEmail();
  const { memberImport } = server.services;
  const read = memberImport.read.bind(memberImport);
  vi.spyOn(memberImport, "read").mockImplementationOnce(async (file) => {
    const lines = await read(file);
    await signUpByEmail(client, email);
    return lines;
  });
  expect((await upload([row(), row({ email })])).body).toMatchObject({
    created: 1,
    unchanged: 1,
  });
});

test("staff add a member, who is invited, and cannot add them twice", async () => {
  const body = { ...PERSON, email: freshEmail(), phone: "080-1111-2222" };
  const add = (more) =>
    client.send(rosterRoutes.add, { body: { ...body, ...more } });
  expect((await add({ email: null, phone: null })).body.code).toBe(
    "contact_needed",
  );
  expect((await add({ birthDate: "2020-01-01" })).body.code).toBe("too_young");
  const { id } = (await add()).body;
  expect((await add({ email: freshEmail() })).body.fields).toHaveProperty(
    "phone",
  );
  expect((await messagesTo(client, body.email))[0]).toContain("/set-up");
  expect((await reset(body.email)).body.member).toMatchObject({ id });
});

test("staff correct a mistyped address, which a stranger then cannot use", async () => {
  const member = await client.makeMember();
  const params = { id: member.id };
  const correct = (body) => client.send(rosterRoutes.correct, { params, body });
  expect((await correct({ name: "Renamed" })).body.emailVerified).toBe(true);
  expect((await correct({ email: null })).body.code).toBe("contact_needed");

  await client.call(authRoutes.sendResetCode, {
    body: { email: member.email },
  });
  const code = await codeSentTo(client, member.email);
  const email = freshEmail();
  expect((await correct({ email, ...PERSON })).body.emailVerified).toBe(false);
  expect((await messagesTo(client, member.email))[0]).toContain("was changed");
  const stale = { email: member.email, code, password: "a new password" };
  expect(
    (await client.send(authRoutes.resetPassword, { body: stale })).body.code,
  ).toBe("wrong_code");
  expect(await client.call(memberRoutes.me, { as: member })).toMatchObject({
    ...PERSON,
    email,
  });
});

test("staff allow a stopped reset again, and lock an intruder out", async () => {
  const email = freshEmail();
  await upload([row({ email })]);
  const { id } = await db
    .updateTable("member")
    .set({ birthDateTries: 5 })
    .where("email", "=", email)
    .returning("id")
    .executeTakeFirst();
  const params = { id };
  expect(
    await client.call(rosterRoutes.signInStatus, { params }),
  ).toMatchObject({ resetNeedsStaff: true });
  await client.call(rosterRoutes.invite, { params });
  const { body: as } = await reset(email, PERSON.birthDate);
  expect((await client.send(memberRoutes.me, { as })).status).toBe(200);

  await client.call(rosterRoutes.lockOut, { params });
  expect((await client.send(memberRoutes.me, { as })).status).toBe(401);
  const body = { email, password: "a new password" };
  expect((await client.send(authRoutes.logIn, { body })).status).toBe(401);
});
