import { rewardRoutes } from "@gym/contract/habits/rewards/rewards";
import {
  challengeAdminRoutes,
  prizeAdminRoutes,
} from "@gym/contract/office/rewards";
import { workoutRoutes } from "@gym/contract/habits/workout";
import { randomUUID } from "node:crypto";
import { makeGymWithDoor } from "../../backend/test/door";
import { expect, expectAccessible, signIn, snap, test } from "../support";

test("acceptance check 9: after today's roll the button is disabled", async ({
  page,
  api,
}) => {
  await signIn(page, await api.makeMember(), "/app/rewards");
  const roll = page.getByRole("button", { name: "Roll" });
  await expect(roll).toBeEnabled();

  await page.context().setOffline(true);
  await roll.click();
  await expect(
    page
      .getByRole("alert")
      .getByRole("button", { name: /Retry|Try again/ })
      .last(),
  ).toBeVisible();
  await page.context().setOffline(false);

  await roll.click();
  await expect(
    page.getByRole("img", { name: /^[1-6] of 20 squares/ }),
  ).toBeVisible();
  await page.reload();
  await expect(roll).toBeDisabled();
  await expect(page.getByText("Come back tomorrow")).toBeVisible();
  await expectAccessible(page);
  await roll.scrollIntoViewIfNeeded();
  await snap(page, "rewards-board");
});

test.describe(() => {
  test.use({ ownServer: {} });

  test("a draw whose reply is lost shows its prize on retry, and costs one ticket", async ({
    page,
    api,
  }) => {
    for (const params of (await api.call(challengeAdminRoutes.list)).items) {
      if (params.kind === "steps")
        await api.call(challengeAdminRoutes.remove, { params });
    }
    for (const params of (await api.call(prizeAdminRoutes.list)).items) {
      if (params.name.en !== "Gym towel")
        await api.call(prizeAdminRoutes.remove, { params });
    }
    const door = await makeGymWithDoor(api);
    const member = await api.makeMember(door.locationId);
    const { date } = await api.call(rewardRoutes.challenges, { as: member });
    await door.enter(member);
    await api.call(workoutRoutes.create, {
      as: member,
      body: {
        id: randomUUID(),
        date,
        entries: [
          { exercise: "Squat", sets: 1, reps: 10, weightKg: 0, minutes: 5 },
        ],
      },
    });

    await signIn(page, member);
    await page.getByRole("button", { name: /2 tickets to draw/ }).click();
    await expect(page.getByTestId("ticket-count")).toHaveText("2");
    await snap(page, "rewards");

    await page.route(
      "**/tickets/draw",
      (route) => route.fetch().then(() => route.abort()),
      { times: 1 },
    );
    await page.getByRole("button", { name: "Draw a ticket" }).click();
    await page
      .getByRole("alert")
      .getByRole("button", { name: /Retry|Try again/ })
      .click();
    const result = page.getByRole("dialog", { name: "You won: Gym towel" });
    await expect(result).toBeVisible();
    await snap(page, "rewards-won");
    await result.getByRole("button", { name: "Done" }).click();
    await expect(page.getByTestId("ticket-count")).toHaveText("1");

    await page.getByRole("button", { name: "Prize history" }).click();
    await expect(page.getByText("To claim")).toHaveCount(1);
    await expectAccessible(page);
    await snap(page, "prize-history");
  });
});
