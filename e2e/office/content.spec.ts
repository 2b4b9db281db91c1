import { catalogueRoutes } from "@gym/contract/habits/catalogue";
import { rewardRoutes } from "@gym/contract/habits/rewards/rewards";
import {
  challengeAdminRoutes,
  prizeAdminRoutes,
} from "@gym/contract/office/rewards";
import { makeGymWithDoor } from "../../backend/test/door";
import { desktop, expect, expectAccessible, snap, test } from "../support";
import { button, press } from "../support/controls";
import { choose, fillIn, openOffice, panel } from "../support/office";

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
  let finishUpload;
  const upload = new Promise((resolve) => (finishUpload = resolve));
  await page.route("**/admin/videos", (route) =>
    upload.then(() => route.continue()),
  );
  await picker.setInputFiles(
    new URL("../../backend/assets/clips/bike.mp4", import.meta.url).pathname,
  );
  await expect(button(page, "Save")).toBeDisabled();
  finishUpload();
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

test("staff set a challenge and a prize, see its odds, and hand it over once it is won", async ({
  page,
  api,
}) => {
  for (const { id } of (await api.call(challengeAdminRoutes.list)).items)
    await api.call(challengeAdminRoutes.change, {
      params: { id },
      body: { active: false },
    });
  for (const { id } of (await api.call(prizeAdminRoutes.list)).items)
    await api.call(prizeAdminRoutes.change, {
      params: { id },
      body: { weight: 0 },
    });
  await openOffice(page, "/challenges");
  await press(page, "Add a challenge");
  await choose(page, "Counts", "Gym visits");
  await fillIn(page, {
    "Title in English": "Come by",
    "Title in Japanese": "立ち寄る",
    Target: "1",
  });
  await press(page, "Save");
  await expect(page.getByRole("row", { name: /Come by/ })).toContainText(
    "Offered",
  );
  await snap(page, "office-challenges");

  await page.getByRole("link", { name: "Prizes" }).click();
  await press(page, "Add a prize");
  await fillIn(page, {
    "Name in English": "Last cap",
    "Name in Japanese": "最後の帽子",
    Stock: "1",
    Weight: "5",
  });
  await expect(page.getByText("Odds: 100% of draws")).toBeVisible();
  await press(page, "Save");
  await expect(page.getByRole("row", { name: /Last cap/ })).toContainText(
    "100%",
  );

  const member = await api.makeMember();
  await (await makeGymWithDoor(api)).enter(member);
  const { prize } = await api.call(rewardRoutes.draw, { as: member });
  await fillIn(page, { "Claim code": prize.claimCode.toLowerCase() });
  await press(page, "Hand over");
  await press(page, "Handed over");
  await expect(page.getByText("None left")).toBeVisible();
  await expect(
    panel(page, "Won").getByRole("row", { name: /Last cap/ }),
  ).not.toContainText("Hand over");
  await snap(page, "office-prizes");
  await expectAccessible(page);
});
