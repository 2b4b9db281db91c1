import { bookingRoutes } from "@gym/contract/booking/bookings";
import { credentialRoutes } from "@gym/contract/members/accounts/credentials";
import { memberRoutes } from "@gym/contract/members/accounts/member";
import { privacyRoutes } from "@gym/contract/members/accounts/privacy";
import { TEST_CARDS } from "@gym/contract/members/membership/card";
import { cardPageRoutes } from "@gym/contract/members/membership/cardPage";
import { MINUTE } from "@gym/contract/platform/durations";
import { expect, onTestFinished, test, vi } from "vitest";
import { signUpByEmail } from "#test/accounts";
import { bookingGym } from "#test/booking";
import { postgresUrl } from "#test/database";
import { codeOf, makeDoor } from "#test/door";
import { startScratchGateway } from "#test/exampleGateway";
import { startMailServer } from "#test/mailServer";
import { membershipOf } from "#test/membership";
import { spawnServer } from "#test/serverProcess";
import { scratchStorage } from "#test/storage";

const eventually = (check) => vi.waitFor(check, { timeout: MINUTE });

async function startProduction() {
  const { environment, remove } = await scratchStorage({ blank: true });
  onTestFinished(remove);
  const mail = await startMailServer();
  onTestFinished(mail.stop);
  const gateway = await startScratchGateway(() => server.url);
  onTestFinished(gateway.stop);
  const server = await spawnServer(
    {
      ...environment,
      ...gateway.settings,
      SECRET: "a server secret of 32 characters or more",
      SMTP_URL: mail.url,
      MAIL_FROM: "desk@gym.example",
    },
    { command: "serve", built: true },
  );
  onTestFinished(() => server.stop("SIGKILL"));
  return { client: server.client, gateway, mail };
}

test.runIf(postgresUrl)(
  "serve runs the main job against the example gateway and a mail server",
  async () => {
    const { client, gateway, mail } = await startProduction();
    const gym = await bookingGym(client);
    const door = await makeDoor(client, gym.id);
    const as = await signUpByEmail(client);
    const payer = membershipOf(client, as);
    const mailed = (pattern) =>
      eventually(() => {
        const own = mail.received.filter((one) =>
          one.recipients.includes(as.email),
        );
        const found = pattern.exec(own.map((one) => one.text).join("\n"));
        expect(found, String(pattern)).not.toBeNull();
        return found[0];
      });
    async function typeCard(number) {
      const { id, url } = await client.call(cardPageRoutes.open, {
        as,
        body: {},
      });
      expect(new URL(url).origin).toBe(gateway.url);
      const body = new URLSearchParams({ number, approved: "yes" });
      await fetch(url, { method: "POST", body });
      return (await client.call(cardPageRoutes.result, { as, query: { id } }))
        .cardToken;
    }

    await client.call(credentialRoutes.sendContactCode, {
      as,
      body: { email: as.email },
    });
    await client.call(credentialRoutes.confirmContact, {
      as,
      body: { email: as.email, code: await mailed(/\b\d{6}\b/) },
    });
    await client.call(memberRoutes.changeMe, {
      as,
      body: { homeLocationId: gym.id },
    });
    expect((await payer.join(await typeCard(TEST_CARDS.declined))).status).toBe(
      402,
    );
    expect(
      (await payer.join(await typeCard(TEST_CARDS.verifying))).body,
    ).toMatchObject({ state: "active", card: { last4: "3220" } });
    await mailed(/¥3,278/);

    await door.heartbeat();
    const code = await codeOf(client, as);
    expect([
      (await door.scan(code)).open,
      (await door.scan(code)).open,
    ]).toEqual([true, false]);
    expect(await door.count()).toBe(1);
    expect((await door.occupancy()).level).toBe("low");

    const booked = await gym.book(as, gym.at(1, "10:00"));
    expect(booked.status).toBe(201);
    await client.call(bookingRoutes.cancel, {
      as,
      params: { id: booked.body.id },
    });

    expect((await payer.cancel()).body.state).toBe("cancel_scheduled");
    expect(await door.enter(as)).toMatchObject([{ open: true }]);

    const [paid] = await payer.payments();
    expect(await gateway.report(paid.id, "refunded")).toBe(200);
    expect(await gateway.report(paid.id, "refunded")).toBe(200);
    expect((await payer.payments())[0].state).toBe("refunded");
    expect(await gateway.processor.testMode.totals(as.id)).toEqual({
      charged: 3278,
      refunded: 3278,
    });

    const kept = await typeCard(TEST_CARDS.good);
    await client.call(privacyRoutes.deleteAccount, {
      as,
      body: { password: as.password },
    });
    await eventually(async () =>
      expect(await gateway.processor.cardFor(as.id, kept)).toBeNull(),
    );
  },
);
