import Fastify from "fastify";
import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { randomUUID } from "node:crypto";
import { appendFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { sameTimeFlags } from "#test/testTime";
import { packagePath } from "#platform/paths";
import { checkGateway } from "./check/checkGateway";
import { Trial } from "./check/trial";
import { actionsFor } from "./example/actions";
import { Book } from "./example/book";
import { servePretendPages } from "./example/pretendPages";
import { PretendProcessor } from "./example/pretendProcessor";
import { serveActions, startExampleGateway } from "./example/server";

const secret = "a secret of thirty-two characters or more";
const fee = { amount: 3278, currency: "JPY" };
const scratch = mkdtempSync(join(tmpdir(), "gym-gateways-"));
afterAll(() => rmSync(scratch, { recursive: true }));
const newFolder = () => mkdtempSync(join(scratch, "books-"));

/** Checks the example gateway with some of its actions replaced. */
async function checkSpoilt(spoil, { target = {}, serve = serveActions } = {}) {
  const folder = newFolder();
  const http = Fastify({ forceCloseConnections: true });
  const processor = new PretendProcessor(folder, () => http.listeningOrigin);
  const actions = actionsFor(processor, new Book(join(folder, "cancelled")));
  const spoilt = Object.entries({ ...actions, ...spoil(actions, processor) });
  serve(http, secret, Object.fromEntries(spoilt.filter(([, act]) => act)));
  servePretendPages(http, processor, null);
  const url = await http.listen({ host: "127.0.0.1", port: 0 });
  onTestFinished(() => http.close());
  const lines = [];
  const conforms = await checkGateway(
    { url, secret, ...fee, ...target },
    (line) => lines.push(line),
  );
  return { conforms, printed: lines.join("\n"), processor };
}

test("check-gateway passes example-gateway, and fails a wrong secret", async () => {
  const cli = [...sameTimeFlags(), packagePath("backend/dist/server/cli.js")];
  const env = {
    PAYMENT_GATEWAY_URL: "http://127.0.0.1:0",
    PAYMENT_GATEWAY_SECRET: secret,
    DATA_DIR: newFolder(),
  };
  const example = spawn(process.execPath, [...cli, "example-gateway"], { env });
  onTestFinished(() => example.kill());
  const [greeting] = await once(example.stdout, "data");
  [env.PAYMENT_GATEWAY_URL] = /http:[/\d.]+:\d+/.exec(greeting);
  const check = () =>
    promisify(execFile)(process.execPath, [...cli, "check-gateway"], { env });
  expect((await check()).stdout).toMatch(/^(ok .*\n){15}The gateway follows/);
  env.PAYMENT_GATEWAY_SECRET = `not ${secret}`;
  await expect(check()).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringContaining("the same secret"),
  });
});

const FAULTS = {
  "charges a repeated key twice, while its answers look right": [
    (_, processor) => ({
      charge: async (request) => ({
        key: request.key,
        ...(await processor.charge(request)),
      }),
    }),
    /twice with one key took the money 2 times/,
  ],
  "charges twice only when repeats race": [
    (_, processor) => {
      const arrived = new Map();
      return {
        async charge(request) {
          const { key } = request;
          const known = await processor.find(key);
          // The third new key is the raced one. Its first request waits for the second.
          if (arrived.has(key)) arrived.get(key)();
          else
            await new Promise((go) => arrived.set(key, go).size !== 3 && go());
          return { key, ...(known ?? (await processor.charge(request))) };
        },
      };
    },
    /ok +Takes a repeated key once\nWRONG.*\n.*times at once took the money \d times/,
  ],
  "forgets a cancel that came first": [
    (_, processor) => ({
      cancel: async ({ key }) => ({ key, ...(await processor.stop(key)) }),
    }),
    /would pay after cancelling/,
  ],
  "calls a paid charge cancelled": [
    () => ({ cancel: async ({ key }) => ({ key, status: "cancelled" }) }),
    /would pay and get nothing/,
  ],
  "only says that it refunds": [
    () => ({ refund: async ({ key }) => ({ key, status: "refunded" }) }),
    /gave its amount back 0 times/,
  ],
  "keeps a deleted member's card": [
    () => ({
      forget: async ({ customer }) => ({ customer, status: "forgotten" }),
    }),
    /forgotten card was "succeeded"/,
  ],
  "gives a card to whoever has its token": [
    (actions) => {
      let owner;
      return {
        "save-card": (request) =>
          actions["save-card"]({
            ...request,
            customer: (owner ??= request.customer),
          }),
      };
    },
    /saved for another/,
  ],
  "answers for another key": [
    (actions) => ({ "look-up": () => actions["look-up"]({ key: "other" }) }),
    /does not repeat the request's key/,
  ],
  "has no card page": [
    () => ({ "card-page": null }),
    /card-page \(status 404\)/,
  ],
};

test.each(Object.keys(FAULTS))("catches a gateway that %s", async (name) => {
  const [spoil, complaint] = FAULTS[name];
  const { conforms, printed } = await checkSpoilt(spoil);
  expect(printed).toMatch(complaint);
  expect(conforms).toBe(false);
});

test("catches a gateway that reads no signature", async () => {
  const serve = (http, _secret, actions) =>
    http.post("/:action", ({ params, body }) => actions[params.action](body));
  const { printed } = await checkSpoilt(() => ({}), { serve });
  expect(printed).toMatch(
    /wrong signature with a 401: card-page, save-card, charge/,
  );
  expect(printed).toMatch(/signed ten minutes ago/);
});

test("charges nothing through a gateway that may be live", async () => {
  const { conforms, processor } = await checkSpoilt(() => ({
    "test-totals": null,
  }));
  expect([conforms, processor.charges.all()]).toEqual([false, []]);
});

test("without test-card, a person gives a card on the page", async () => {
  const withoutIt = () => ({ "test-card": null });
  expect((await checkSpoilt(withoutIt)).printed).toContain("in a terminal");
  const body = new URLSearchParams({
    number: "4000 0000 0000 3220",
    approved: "yes",
  });
  const showPage = (url) => fetch(url, { method: "POST", body });
  expect(
    (await checkSpoilt(withoutIt, { target: { showPage } })).conforms,
  ).toBe(true);
});

test("the example keeps its promises across a crash", async () => {
  const settings = { secret, port: 0, folder: newFolder() };
  const first = await startExampleGateway(settings);
  const before = new Trial({ url: first.url, secret, ...fee });
  before.card = first.processor.keepCard(before.customer, "4242");
  const [paid, cancelled] = [await before.paidKey(), randomUUID()];
  await before.gateway.cancel(cancelled);
  await first.stop();
  appendFileSync(join(settings.folder, "cancelled-keys.jsonl"), '\n["cut sho');

  const second = await startExampleGateway(settings);
  onTestFinished(second.stop);
  const { gateway } = new Trial({ url: second.url, secret, ...fee });
  expect([
    await gateway.charge(before.chargeRequest(paid)),
    await gateway.charge(before.chargeRequest(cancelled)),
  ]).toEqual([{ status: "succeeded" }, { status: "cancelled" }]);
  expect(second.processor.charges.all()).toHaveLength(1);
});
