import { privacyRoutes } from "@gym/contract/members/accounts/privacy";
import { DAY } from "@gym/contract/platform/durations";
import { mealRoutes } from "@gym/contract/habits/meals/meal";
import { photoRoutes as routes } from "@gym/contract/habits/meals/photos";
import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";
import { expect, test, vi } from "vitest";
import type { Bearer } from "#test/client";
import { emptyTablePicture, orangesPicture, photoForm } from "#test/photos";
import { useTestServer } from "#test/server";
import { transact } from "#platform/db/transaction";
import { PhotoStore } from "#platform/providers/photoStore";

const { client, server, db, environment } = await useTestServer();

const flat = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: "gray" } });
const send = (as: Bearer, body: unknown, headers = {}) =>
  client.send(routes.upload, { as, body, headers });
const upload = async (as: Bearer, bytes?: Buffer) =>
  (await send(as, photoForm(bytes ?? (await emptyTablePicture())))).body
    .photoRef;
const isOnDisk = (photoRef: string) =>
  readdirSync(join(environment.DATA_DIR, "photos"), { recursive: true }).some(
    (name) => name.includes(photoRef),
  );
const sweep = () => server.sweeper.drain(server.services.photos.sweeps);
const logMeal = (as: Bearer, photoRef: string) =>
  client.call(mealRoutes.create, {
    as,
    body: {
      id: randomUUID(),
      eatenAt: "2030-03-01T03:00:00Z",
      photoRef,
      items: [{ name: "Toast", grams: 60, kcal: 155 }],
    },
  });

test("a photo is stored small and upright, without its position", async () => {
  const as = await client.makeMember();
  const original = await flat(2048, 1024)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: "35/1 39/1 0/1" } })
    .jpeg()
    .toBuffer();
  expect((await sharp(original).metadata()).exif).toBeDefined();
  const response = await fetch(
    `${client.url}/media/${await upload(as, original)}`,
    { headers: { authorization: `Bearer ${as.accessToken}` } },
  );
  const stored = await sharp(await response.arrayBuffer()).metadata();
  expect(response.headers.get("content-type")).toBe("image/jpeg");
  expect([stored.width, stored.height, stored.exif]).toEqual([
    512,
    1024,
    undefined,
  ]);
});

test("the archive holds one's own photos under the names that the export gives, and skips a lost file", async () => {
  const [as, other] = await client.makeMembers(2);
  const [kept, lost, theirs] = [
    await upload(as!),
    await upload(as!),
    await upload(other!),
  ];
  const store = new PhotoStore(environment.DATA_DIR);
  await store.remove(lost);
  const { photos } = await client.call(privacyRoutes.exportData, { as });
  const response = await fetch(client.url + routes.downloadAll.path, {
    headers: { authorization: `Bearer ${as!.accessToken}` },
  });
  const zip = Buffer.from(await response.arrayBuffer());
  const { file } = photos.find(({ photoRef }) => photoRef === kept);
  expect(
    [file, await store.read(kept), lost, theirs].map((part) =>
      zip.includes(part),
    ),
  ).toEqual([true, true, false, false]);
  expect(photos).toHaveLength(1);
});

test("a full disk gives a clear error, and leaves no record, no half file and nothing to export", async () => {
  const as = await client.makeMember();
  const { write } = PhotoStore.prototype;
  const writing = vi
    .spyOn(PhotoStore.prototype, "write")
    .mockImplementationOnce(async function (id, jpeg) {
      await write.call(this, id, jpeg.subarray(0, 9));
      throw Object.assign(new Error("no space left"), { code: "ENOSPC" });
    });
  expect(await send(as, photoForm(await emptyTablePicture()))).toMatchObject({
    status: 507,
    body: { code: "photo_not_stored" },
  });
  expect(isOnDisk(writing.mock.calls[0][0])).toBe(false);
  expect(
    await db
      .selectFrom("photo")
      .select("id")
      .where("memberId", "=", as.id)
      .execute(),
  ).toEqual([]);
  for (const route of [routes.checkArchive, routes.downloadAll])
    expect((await client.send(route, { as })).body.code).toBe("no_photos");
});

test("a see-through grey WebP is accepted too", async () => {
  const as = await client.makeMember();
  const webp = await flat(9, 9).greyscale().ensureAlpha(0.5).webp().toBuffer();
  expect((await send(as, photoForm(webp))).status).toBe(201);
});

test("another member can neither see nor read a photo, even by naming it in a meal", async () => {
  const [owner, as] = await client.makeMembers(2);
  const params = { photoRef: await upload(owner!) };
  await client.call(mealRoutes.remove, {
    as,
    params: await logMeal(as!, params.photoRef),
  });
  await sweep();
  const answers = await Promise.all([
    client.send(routes.download, { as, params }),
    client.send(routes.recognize, { as, body: params }),
    client.send(routes.download, { params }),
    client.send(routes.download, { as: owner, params }),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 401, 200]);
});

test("what is not a photo, or is too large, is refused clearly", async () => {
  const as = await client.makeMember();
  const jpeg = await sharp(await orangesPicture())
    .jpeg()
    .toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const cutShort = { "content-type": "multipart/form-data; boundary=x" };
  const start =
    '--x\r\nContent-Disposition: form-data; name="a"; filename="a"\r\n\r\nabc';
  for (const [body, headers] of [
    [photoForm("just words")],
    [photoForm("")],
    [photoForm(svg)],
    [photoForm(jpeg.subarray(0, jpeg.length / 2))],
    [new FormData()],
    [{ photo: "x" }],
    [undefined],
    [Buffer.from(start), cutShort],
    [Buffer.from(start), { "content-type": "multipart/form-data" }],
  ])
    expect((await send(as, body, headers)).body.code).toBe("not_a_photo");

  const vast = await flat(7200, 7200).png({ compressionLevel: 1 }).toBuffer();
  for (const bytes of [vast, Buffer.alloc(10 * 1024 * 1024 + 1)])
    expect((await send(as, photoForm(bytes))).body.code).toBe(
      "photo_too_large",
    );
});

test("uploading needs a membership that gives access", async () => {
  const as = await client.makeMember();
  await db
    .updateTable("membership")
    .set({ state: "suspended" })
    .where("memberId", "=", as.id)
    .execute();
  const answer = await send(as, photoForm(await emptyTablePicture()));
  expect(answer.body.code).toBe("membership_inactive");
});

test("a photo goes with its meal, with the account, or after 30 days unused", async () => {
  const as = await client.makeMember();
  const refs = await Promise.all([1, 2, 3, 4].map(() => upload(as)));
  const [, corrected, deleted] = await Promise.all(
    refs.slice(0, 3).map((ref) => logMeal(as, ref)),
  );
  await client.call(mealRoutes.correct, {
    as,
    params: corrected,
    body: corrected,
  });
  await client.call(mealRoutes.remove, { as, params: deleted });
  await sweep();
  expect(refs.map(isOnDisk)).toEqual([true, true, false, true]);

  await client.moveClock(new Date(Number(await client.now()) + 31 * DAY));
  expect(refs.map(isOnDisk)).toEqual([true, true, false, false]);

  const { memberExporting, memberErasing } = server.platform.events;
  const exported = Object.assign(
    {},
    ...(await memberExporting.emit(as.id, "en")),
  );
  expect(exported.photos).toHaveLength(2);
  const now = await client.now();
  await transact(db, (tx) => memberErasing.emit(tx, as.id, now));
  await sweep();
  expect(refs.filter(isOnDisk)).toEqual([]);
});
