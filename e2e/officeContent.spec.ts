import { catalogueRoutes } from "@gym/contract/training/catalogue";
import { desktop, expect, expectAccessible, snap, test } from "./support";
import { choose, fillIn, openOffice, press } from "./support/office";

// The catalogue is the whole chain's, so other tests must not see these changes.
test.use({ ...desktop, ownServer: {} });

test("staff add a machine with its video and use it in a program", async ({
  page,
  api,
}) => {
  await openOffice(page, "/machines");
  await page.getByRole("row").nth(1).waitFor();
  await snap(page, "office-machines");
  await press(page, "Add a machine");
  await fillIn(page, {
    "Name in English": "Rower",
    "Name in Japanese": "ローイング",
    "Tips in English": "Push with the legs.",
    "Tips in Japanese": "脚で押します。",
  });
  await page.getByLabel("Back", { exact: true }).check();
  const picker = page.locator("input[type=file]");
  await picker.setInputFiles({
    name: "notes.mp4",
    mimeType: "video/mp4",
    buffer: Buffer.from("not a video"),
  });
  await expect(
    page.getByText("This is not a complete MP4 video."),
  ).toBeVisible();
  await picker.setInputFiles(
    new URL("../backend/assets/clips/bike.mp4", import.meta.url).pathname,
  );
  await page.getByLabel("How-to video").waitFor();
  await snap(page, "office-machine");
  await expectAccessible(page);
  await press(page, "Save");
  await expect(page.getByRole("dialog")).toBeHidden();

  await page.getByRole("link", { name: "Programs" }).click();
  await press(page, "Add a program");
  await choose(page, "Goal", "Posture");
  await choose(page, "Video", "Rower");
  await fillIn(page, {
    "Title in English": "Row a little",
    "Title in Japanese": "少し漕ぐ",
    "Summary in English": "Two minutes.",
    "Summary in Japanese": "2分間。",
    "Exercise in English": "Row",
    "Exercise in Japanese": "ローイング",
  });
  await snap(page, "office-program");
  await expectAccessible(page);
  await press(page, "Save");
  await press(page, "Edit Row a little");
  await fillIn(page, { Reps: "12" });
  await press(page, "Save");
  await expect(page.getByRole("dialog")).toBeHidden();

  const rower = (await api.call(catalogueRoutes.machines)).items.find(
    ({ name }) => name === "Rower",
  );
  const program = (await api.call(catalogueRoutes.programs)).items.find(
    ({ title }) => title === "Row a little",
  );
  expect(program.items).toMatchObject([{ machineId: rower.id, reps: 12 }]);
  expect((await page.request.get(rower.videoUrl)).status()).toBe(200);
});
