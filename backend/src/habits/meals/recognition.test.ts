import { photoRoutes as routes } from "@gym/contract/habits/meals/photos";
import { createHash } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { needMealModel } from "#test/mealModel";
import { emptyTablePicture, orangesPicture, photoForm } from "#test/photos";
import { useTestServer } from "#test/server";
import {
  downloadWeights,
  installMealModel,
  PICTURE_WEIGHTS,
} from "#platform/providers/mealModel/download";
import { readPhraseVectors } from "#platform/providers/mealModel/phraseVectors";
import { PictureModel } from "#platform/providers/mealModel/pictureModel";
import { matchDish } from "./dishMatching";
import { readDishes } from "./foodTable";
import { NOT_MEALS } from "./notMeals";

const { client, environment } = await useTestServer();
const [dishes, phrases] = [await readDishes(), await readPhraseVectors()];
const emptyFolder = () => mkdtempSync(join(environment.DATA_DIR, "model-"));

test(
  "the real model names a food, and sees none on an empty table",
  { timeout: 900_000 },
  async () => {
    await needMealModel();
    const as = await client.makeMember();
    async function read(picture: Buffer) {
      const { body } = await client.send(routes.upload, {
        as,
        body: photoForm(picture),
      });
      return client.send(routes.recognize, { as, body });
    }
    const [oranges, table] = await Promise.all([
      orangesPicture().then(read),
      emptyTablePicture().then(read),
    ]);
    expect(oranges.body.items).toMatchObject([
      { name: "Orange", grams: 130, kcal: 60 },
    ]);
    expect(table).toMatchObject({
      status: 422,
      body: { message: "We couldn't read this photo", alternatives: [] },
    });
  },
);

test("every phrase has its vector; if not, run `npm run meal-model:assets`", () => {
  const wanted = [...dishes.flatMap(({ seenAs }) => seenAs), ...NOT_MEALS];
  expect([...phrases.keys()].sort()).toEqual(wanted.sort());
});

test("between several dishes it names none and offers them, but one dish's kinds do not make it unsure", () => {
  // As near to each phrase as a real photo is to its own.
  function matchAmong(...seen: string[]) {
    const axes = new Map(
      [...phrases.keys()].map((phrase) => [
        phrase,
        Float32Array.of(seen.includes(phrase) ? 1 : 0),
      ]),
    );
    const { dish, others } = matchDish(Float32Array.of(0.14), dishes, axes);
    return [dish, ...others].map((one) => one?.names.en);
  }
  expect(matchAmong("takoyaki", "okonomiyaki", "pizza")).toEqual([
    undefined,
    "Okonomiyaki",
    "Takoyaki, 8 pieces",
    "Pizza, 1 slice",
  ]);
  expect(matchAmong("shoyu ramen", "miso ramen", "shio ramen")).toEqual([
    "Ramen, soy sauce",
    "Ramen, miso",
    "Ramen, salt",
  ]);
});

test("a model that is missing or damaged rejects, and leaves the server standing", async () => {
  const folder = emptyFolder();
  const model = new PictureModel(folder);
  const look = async () =>
    model.vectorOf(await orangesPicture(), new AbortController().signal);
  await expect(look()).rejects.toThrow("download-model");
  writeFileSync(join(folder, PICTURE_WEIGHTS.file), "");
  await expect(look()).rejects.toThrow();
  await expect(look()).rejects.toThrow();
});

test("a download is kept only when it has the model's checksum", async () => {
  const asked = [];
  const hub = createServer((request, response) => {
    asked.push(`${request.url} ${request.headers.range}`);
    response.writeHead(206).end("four");
  }).listen(0, "127.0.0.1");
  onTestFinished(() => void hub.close());
  await once(hub, "listening");
  const url = `http://127.0.0.1:${hub.address().port}`;
  const folder = emptyFolder();

  await expect(installMealModel(url, folder)).rejects.toThrow("checksum");
  expect(readdirSync(folder).join()).not.toContain("weights");

  const sha256 = createHash("sha256").update("four").digest("hex");
  await downloadWeights(url, folder, { file: "a", start: 8, bytes: 4, sha256 });
  expect(readFileSync(join(folder, "a"), "utf8")).toBe("four");
  expect(asked[1]).toMatch(/^\/google\/siglip2.*safetensors bytes=8-11$/);
});
