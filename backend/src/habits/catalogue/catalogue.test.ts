import {
  machineAdminRoutes,
  MOST_VIDEO_MB,
  programAdminRoutes,
  videoAdminRoutes,
} from "@gym/contract/office/catalogue";
import { catalogueRoutes, GOALS } from "@gym/contract/habits/catalogue";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { useTestServer } from "#test/server";
import { packagePath } from "#platform/paths";

const { client, server } = await useTestServer();

const clip = readFileSync(packagePath("backend/assets/clips/squat.mp4"));
const both = (en: string) => ({ en, ja: `${en}（日本語）` });
async function get(path: string, headers = {}) {
  const response = await fetch(new URL(path, client.url), { headers });
  return {
    status: response.status,
    type: response.headers.get("content-type"),
    bytes: Buffer.from(await response.arrayBuffer()),
  };
}
const upload = (body: Uint8Array, type = "video/mp4") =>
  client.send(videoAdminRoutes.upload, {
    body,
    headers: { "content-type": type },
  });
const addMachine = (videoUrl = "/videos/squat.mp4") =>
  client.send(machineAdminRoutes.create, {
    body: {
      name: both("Rower"),
      place: "gym",
      muscles: ["back"],
      tips: both("Sit tall."),
      videoUrl,
    },
  });
const addProgram = (machineId: string) =>
  client.send(programAdminRoutes.create, {
    body: {
      goal: "bulk",
      title: both("Row"),
      summary: both("Row."),
      items: [
        { machineId, exercise: both("Row"), sets: 2, reps: 8, minutes: 5 },
      ],
    },
  });

test("every goal has a five-minute program, and every item a clip of its own machine", async () => {
  const machines = (await client.call(catalogueRoutes.machines)).items;
  const programs = (await client.call(catalogueRoutes.programs)).items;
  expect(new Set(programs.map(({ goal }) => goal))).toEqual(new Set(GOALS));
  for (const { items, goal } of programs) {
    expect(items.reduce((sum, item) => sum + item.minutes, 0)).toBe(5);
    for (const { machineId, exercise } of items)
      expect(machines.find(({ id }) => id === machineId)).toMatchObject({
        name: exercise,
        ...(goal === "home" && { place: "home" }),
      });
  }
  for (const { videoUrl, stillUrl } of machines) {
    expect((await get(videoUrl)).type).toBe("video/mp4");
    expect((await get(stillUrl!)).type).toBe("image/webp");
  }
});

test("the catalogue speaks the caller's language", async () => {
  const headers = { "accept-language": "ja" };
  expect(
    (await client.call(catalogueRoutes.machines, { headers })).items[0]!.name,
  ).toBe("トレッドミル");
  expect(
    (
      await client.call(catalogueRoutes.machines, {
        headers,
        query: { language: "en" },
      })
    ).items[0]!.name,
  ).toBe("Treadmill");
});

test("a clip is served in ranges, and nothing else is served", async () => {
  const part = await get("/videos/squat.mp4", { range: "bytes=4-7" });
  expect([part.status, String(part.bytes)]).toEqual([206, "ftyp"]);
  expect(
    (await get("/videos/squat.mp4", { range: "bytes=9999999-" })).status,
  ).toBe(416);
  for (const file of ["missing.mp4", "..%2Fclips%2Fsquat.mp4"])
    expect((await get(`/videos/${file}`)).status).toBe(404);
});

test("an uploaded video can be given to a machine and played", async () => {
  const { videoUrl } = (await upload(clip)).body;
  expect((await addMachine(videoUrl)).status).toBe(201);
  expect((await get(videoUrl)).bytes.equals(clip)).toBe(true);
  expect((await addMachine("/videos/missing.mp4")).body.fields).toHaveProperty(
    "videoUrl",
  );
});

test("an upload that is not a whole MP4 is refused", async () => {
  for (const bytes of [
    Buffer.from("<html>hello</html>"),
    clip.subarray(0, -1),
    Buffer.alloc(0),
  ])
    expect((await upload(bytes)).body.code).toBe("not_a_video");
  expect((await upload(clip, "image/png")).status).toBe(415);
});

test("an upload past the limit is told the limit", async () => {
  const answer = await server.api.http.inject({
    method: "POST",
    url: videoAdminRoutes.upload.path,
    headers: {
      authorization: `Bearer ${await client.admin()}`,
      "content-type": "video/mp4",
    },
    payload: Buffer.alloc(MOST_VIDEO_MB * 1024 * 1024 + 1),
  });
  expect([answer.statusCode, answer.json().message]).toEqual([
    413,
    "A video may be at most 50 MB.",
  ]);
});

test("of two edits from the same version, one wins", async () => {
  const { id, version } = (await addProgram((await addMachine()).body.id)).body;
  const answers = await Promise.all(
    ["A", "B"].map((title) =>
      client.send(programAdminRoutes.change, {
        params: { id },
        body: { version, title: both(title) },
      }),
    ),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(answers.find(({ status }) => status === 200)!.body).toMatchObject({
    version: version + 1,
    items: [{ reps: 8, weightKg: 0 }],
  });
});

test("a program never points at a machine that is not there", async () => {
  expect((await addProgram(randomUUID())).body.fields).toHaveProperty("items");
  const params = { id: (await addMachine()).body.id };
  const program = (await addProgram(params.id)).body;
  expect(
    (await client.send(machineAdminRoutes.remove, { params })).body.code,
  ).toBe("machine_in_use");
  await client.call(programAdminRoutes.remove, { params: program });
  await client.call(machineAdminRoutes.remove, { params });
  expect(
    (await client.send(machineAdminRoutes.change, { params, body: {} })).status,
  ).toBe(404);
});

test("a restart keeps staff's edits and removals", async () => {
  const [machine] = (await client.call(machineAdminRoutes.list)).items;
  const [program] = (await client.call(programAdminRoutes.list)).items;
  await client.call(machineAdminRoutes.change, {
    params: machine,
    body: { name: both("Runner") },
  });
  await client.call(programAdminRoutes.remove, { params: program });
  const lists = () =>
    Promise.all([
      client.call(machineAdminRoutes.list),
      client.call(programAdminRoutes.list),
    ]);
  const before = await lists();
  await server.services.catalogue.start();
  expect(await lists()).toEqual(before);
  expect(before[0].items[0]!.name).toEqual(both("Runner"));
});
