import { MINUTE } from "@gym/contract/platform/durations";
import { inboxRoutes } from "@gym/contract/members/inbox";
import { sandboxRoutes } from "@gym/contract/sandbox/controls";
import { expect, test, vi } from "vitest";
import { signUpByEmail } from "#test/accounts";
import { useTestServer } from "#test/server";
import { after } from "#platform/time/clock";

const { client, server, db } = await useTestServer({ LOG_LEVEL: "silent" });

const notify = (member, title, more = {}) =>
  server.services.notices.send(db, [
    {
      memberId: member.id,
      kind: "test",
      at: server.clock.now(),
      text: (language) => ({ title: `${title} ${language}`, body: "Body" }),
      ...more,
    },
  ]);
const sentTo = async (to) =>
  (await client.call(sandboxRoutes.outbox, { query: { to } })).items.map(
    (message) => message.text,
  );

test("the inbox is the member's own, newest first, in the reader's language", async () => {
  const [member, other] = await client.makeMembers(2);
  for (const title of ["One", "Two", "Three"]) await notify(member, title);
  const first = await client.call(inboxRoutes.notices, {
    as: member,
    query: { limit: 2 },
    headers: { "accept-language": "ja" },
  });
  const rest = await client.call(inboxRoutes.notices, {
    as: member,
    query: { cursor: first.nextCursor },
  });
  expect(
    [...first.items, ...rest.items].map((notice) => notice.title).slice(0, 3),
  ).toEqual(["Three ja", "Two ja", "One en"]);

  await client.call(inboxRoutes.markRead, {
    as: other,
    body: { upTo: first.items[0].id },
  });
  await client.call(inboxRoutes.markRead, {
    as: member,
    body: { upTo: first.items[1].id },
  });
  expect(await client.call(inboxRoutes.unread, { as: member })).toEqual({
    count: 1,
  });
});

test("a notice is mailed once, with its link", async () => {
  const member = await client.makeMember();
  await notify(member, "Paid", { link: "/membership" });
  await client.moveClock(after(server.clock.now(), 60 * MINUTE));
  expect(await sentTo(member.email)).toEqual([
    `Paid en\n\nBody\n\n${client.url}/app/membership`,
  ]);
});

test("only urgent notices go by text, and only with no verified e-mail", async () => {
  const [unverified, verified] = await client.makeMembers(2);
  await db
    .updateTable("member")
    .set({ phone: "+819000000001", emailVerified: false })
    .where("id", "=", unverified.id)
    .execute();
  await db
    .updateTable("member")
    .set({ phone: "+819000000002" })
    .where("id", "=", verified.id)
    .execute();
  await notify(unverified, "Routine");
  for (const member of [unverified, verified])
    await notify(member, "Urgent", { urgent: true });
  expect(await sentTo("+819000000001")).toEqual(["Urgent en\n\nBody"]);
  expect(await sentTo("+819000000002")).toEqual([]);
});

test("a notice outlasts a mail server that is down", async () => {
  const member = await client.makeMember();
  await sentTo(member.email);
  vi.spyOn(server.outbox, "send")
    .mockRejectedValueOnce(new Error("down"))
    .mockRejectedValueOnce(new Error("down"));
  await notify(member, "Late");
  expect(await sentTo(member.email)).toEqual([]);
  await client.moveClock(after(server.clock.now(), 20 * MINUTE));
  expect(await sentTo(member.email)).toEqual(["Late en\n\nBody"]);
});

test("an unverified address gets 20 ordinary notices a day at most", async () => {
  const { id, email } = await signUpByEmail(client);
  const count = async (title) =>
    (await sentTo(email)).filter((text) => text.startsWith(title)).length;
  for (let sent = 0; sent < 25; sent++) await notify({ id }, "Booked");
  await notify({ id }, "Declined", { urgent: true });
  expect([await count("Booked"), await count("Declined")]).toEqual([20, 1]);
  await client.moveClock(after(server.clock.now(), 24 * 60 * MINUTE));
  await notify({ id }, "Booked");
  expect(await count("Booked")).toBe(21);
});
