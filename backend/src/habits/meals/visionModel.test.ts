import { photoRoutes } from "@gym/contract/habits/meals/photos";
import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { afterAll, expect, test } from "vitest";
import { emptyTablePicture, photoForm } from "#test/photos";
import { useTestServer } from "#test/server";
import { MOST_ANSWER_BYTES } from "#platform/providers/outside";
import { VisionModel } from "#platform/providers/visionModel";

// Stands in for a chat-completions server. With no `reply`, it never answers.
let reply: { status: number; content: string } | undefined;
let asked;
const standIn = createServer(async (request, response) => {
  const { url, headers } = request;
  asked = { url, key: headers.authorization, body: await json(request) };
  if (!reply) return;
  const choices = [{ message: { role: "assistant", content: reply.content } }];
  response.writeHead(reply.status).end(JSON.stringify({ choices }));
}).listen(0, "127.0.0.1");
await once(standIn, "listening");
afterAll(() => void standIn.close().closeAllConnections());

const VISION_URL = `http://127.0.0.1:${standIn.address().port}/v1/`;
const { client } = await useTestServer({
  VISION_URL,
  VISION_MODEL: "a-model",
  VISION_KEY: "a-key",
});
const as = await client.makeMember();
const photo = await client.call(photoRoutes.upload, {
  as,
  body: photoForm(await emptyTablePicture()),
});
const recognise = () =>
  client.send(photoRoutes.recognize, {
    as,
    body: photo,
    headers: { "accept-language": "ja" },
  });
const item = {
  name: "牛丼",
  grams: 380,
  kcal: 665,
  proteinG: 20,
  fatG: 23,
  carbG: 95,
};

test("the operator's model is sent the photo, the language and the shape of the answer", async () => {
  reply = { status: 200, content: JSON.stringify({ items: [item] }) };
  expect((await recognise()).body).toEqual({ items: [item], alternatives: [] });
  const content = [
    { type: "text", text: expect.stringContaining("Japanese") },
    {
      type: "image_url",
      image_url: {
        url: expect.stringMatching(/^data:image\/jpeg;base64,\/9j/),
      },
    },
  ];
  expect(asked).toMatchObject({
    url: "/v1/chat/completions",
    key: "Bearer a-key",
    body: {
      model: "a-model",
      messages: [{ role: "user", content }],
      response_format: { json_schema: { schema: { required: ["items"] } } },
    },
  });
});

test.each([
  [200, '{"items":[]}'],
  [200, "It looks tasty."],
  [200, JSON.stringify({ items: [{ ...item, kcal: -5 }] })],
  [500, JSON.stringify({ items: [item] })],
])("an answer of %i %s is a failed reading", async (status, content) => {
  reply = { status, content };
  expect((await recognise()).body.code).toBe("recognition_failed");
});

test("an overlong answer is a failed reading", async () => {
  const padded = JSON.stringify({ items: [item] }).padEnd(MOST_ANSWER_BYTES);
  reply = { status: 200, content: padded };
  expect((await recognise()).body.code).toBe("recognition_failed");
});

test("a silent model is asked 16 things at most, each until its deadline", async () => {
  reply = undefined;
  const model = new VisionModel(VISION_URL, "a-model");
  const deadline = new AbortController();
  const ask = () => model.recognise(Buffer.of(), "en", deadline.signal);
  const waiting = Promise.allSettled(Array.from({ length: 16 }, ask));
  await expect(ask()).rejects.toThrow("busy");
  deadline.abort();
  expect((await waiting).map(({ status }) => status)).not.toContain(
    "fulfilled",
  );
  await expect(ask()).rejects.toThrow("aborted");
});
