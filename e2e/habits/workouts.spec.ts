import { reminderRoutes } from "@gym/contract/habits/reminders";
import { workoutRoutes } from "@gym/contract/habits/workout";
import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { expect, expectAccessible, signIn, snap, test } from "../support";
import { button } from "../support/controls";
import { dayInTokyo } from "../support/days";

const figure = (page: Page, name: string) =>
  page.getByRole("textbox", { name });
const workoutOn = (date: string) => ({
  id: randomUUID(),
  date,
  entries: [
    { exercise: "Leg press", sets: 2, reps: 12, weightKg: 35, minutes: 4 },
  ],
});

async function addExercise(page: Page, name: string) {
  await button(page, "Add an exercise").click();
  await page.getByRole("searchbox").fill(name);
  await page.getByRole("dialog").getByRole("button", { name }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("acceptance check 11: a workout logged offline reaches the server on reconnecting", async ({
  page,
  api,
}) => {
  const as = await api.makeMember();
  const stored = async () => (await api.call(workoutRoutes.list, { as })).items;
  await signIn(page, as, "/app/train");
  await expect(page.getByText("0 days").first()).toBeVisible();
  await page.waitForLoadState("networkidle");
  await page.context().setOffline(true);

  await button(page, "Log a workout").click();
  await addExercise(page, "Chest press");
  await figure(page, "Reps, Chest press").fill("0");
  await figure(page, "kg, Chest press").fill("１２,５");
  await button(page, "Save workout").click();
  await expect(page.getByText("Reps: Enter 1 or more.")).toBeVisible();
  await snap(page, "workout-invalid");
  await figure(page, "Reps, Chest press").fill("12");
  await button(page, "Save workout").click();

  await expect(button(page, "1 log is waiting to be sent")).toBeVisible();
  await expect(page.getByText("1 day").first()).toBeVisible();
  await snap(page, "train-offline");
  await button(page, "Workout history").click();
  await expect(button(page, /Waiting.*Chest press/)).toBeVisible();
  expect(await stored()).toEqual([]);

  await page.context().setOffline(false);
  await expect.poll(stored).toMatchObject([
    {
      date: dayInTokyo(0),
      entries: [{ exercise: "Chest press", reps: 12, weightKg: 12.5 }],
    },
  ]);
  await expect(button(page, /Waiting/)).toBeHidden();
  await expect(button(page, /Chest press/)).toHaveCount(1);
});

test("the quiz leads to a session that survives a restart and extends the streak", async ({
  page,
  api,
}) => {
  const as = await api.makeMember();
  for (const daysAgo of [1, 2])
    await api.call(workoutRoutes.create, {
      as,
      body: workoutOn(dayInTokyo(daysAgo)),
    });
  await signIn(page, as, "/app/train");
  await expect(page.getByText("2 days").first()).toBeVisible();
  await snap(page, "train");
  await button(page, "Programs").click();
  await expect(button(page, /Stand taller/)).toBeVisible();
  await snap(page, "programs");

  await button(page, /Find my program/).click();
  await page.getByRole("radio", { name: "Lift my hips" }).click();
  await snap(page, "quiz");
  await button(page, "Continue").click();
  await page.getByRole("radio", { name: "At the gym" }).click();
  await button(page, "Continue").click();
  await snap(page, "quiz-result");
  await button(page, "Choose this program").click();
  await expect(
    page.getByRole("heading", { name: "Lift and shape" }),
  ).toBeVisible();
  await expect(button(page, /1\. Hip abduction.*15 kg/)).toBeVisible();
  await snap(page, "program");
  await expectAccessible(page);

  await button(page, "Start today's session").click();
  await expect(page.getByLabel("How-to video: Hip abduction")).toBeVisible();
  await snap(page, "session");
  await expectAccessible(page);
  await button(page, "Done").dblclick();
  await expect(page.getByText(/· 35 kg/)).toBeVisible();
  await button(page, "Done").click();
  await button(page, "Change the numbers").click();
  await figure(page, "Reps, Squat").fill("20");
  await snap(page, "session-numbers");

  await page.goto("/app/");
  await button(page, /Finish your workout/).click();
  await expect(page.getByText(/1 set × 20 reps/)).toBeVisible();
  await button(page, "See all exercises").click();
  await expect(figure(page, "kg, Leg press")).toHaveValue("35");
  await snap(page, "workout-editor");
  await expectAccessible(page);
  await button(page, "Save workout").click();
  await expect(button(page, /days? this week/)).toBeVisible();
  await snap(page, "home-week");
  await page.getByRole("tab", { name: "Train" }).click();
  await expect(page.getByText("Done today")).toBeVisible();
  await expect(button(page, /Finish your workout/)).toBeHidden();

  await button(page, "Workout history").click();
  await expect(page.getByText("3 days").last()).toBeVisible();
  await expect(button(page, /Today, has entries/)).toBeVisible();
  await expect(button(page, /Squat.*1 set × 20 reps/)).toBeVisible();
  await snap(page, "workout-history");
  await expectAccessible(page);
});

test("a workout is corrected and deleted", async ({ page, api }) => {
  const as = await api.makeMember();
  const entries = async () =>
    (await api.call(workoutRoutes.list, { as })).items.flatMap(
      (workout) => workout.entries,
    );
  await api.call(workoutRoutes.create, { as, body: workoutOn(dayInTokyo(0)) });
  await signIn(page, as, "/app/workouts");

  await button(page, /Leg press/).click();
  await addExercise(page, "Skipping");
  await button(page, "Remove Leg press").click();
  await figure(page, "Min, Skipping").fill("9");
  await button(page, "Save workout").click();
  await expect
    .poll(entries)
    .toMatchObject([{ exercise: "Skipping", minutes: 9 }]);

  await button(page, /Skipping.*9 min/).click();
  await button(page, "Delete workout").click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Delete workout" })
    .click();
  await expect(page.getByText("No workouts this month.")).toBeVisible();
  await expect.poll(entries).toEqual([]);
});

test("a refused log stays in view, across a restart, until it is retried", async ({
  page,
  api,
}) => {
  const as = await api.makeMember();
  await signIn(page, as, "/app/train");
  await page.route(
    "/workouts",
    (route) =>
      route.fulfill({
        status: 422,
        json: {
          code: "invalid_input",
          message: "Please check what you entered.",
        },
      }),
    { times: 1 },
  );
  await button(page, "Log a workout").click();
  await addExercise(page, "Squat");
  await button(page, "Save workout").click();
  await expect(button(page, "1 log couldn't be sent")).toBeVisible();

  await page.reload();
  await button(page, "1 log couldn't be sent").click();
  await expect(page.getByText("Please check what you entered.")).toBeVisible();
  await expect(page.getByText("Squat", { exact: true })).toBeVisible();
  await snap(page, "unsent");
  await button(page, "Retry").click();
  await expect(page.getByText("Nothing is waiting")).toBeVisible();
  expect((await api.call(workoutRoutes.list, { as })).items).toHaveLength(1);
});

test("two tabs that log offline keep both workouts, though one is closed", async ({
  page,
  api,
}) => {
  const as = await api.makeMember();
  await signIn(page, as, "/app/workout");
  const second = await page.context().newPage();
  await second.goto("/app/workout");
  await addExercise(second, "Squat");
  await addExercise(page, "Treadmill");
  await page.context().setOffline(true);
  await button(second, "Save workout").click();
  await expect(button(second, "1 log is waiting to be sent")).toBeVisible();
  await second.close();
  await button(page, "Save workout").click();
  await expect(button(page, "2 logs are waiting to be sent")).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await api.call(workoutRoutes.list, { as })).items)
    .toHaveLength(2);
});

test("a machine's clip plays", async ({ page, api }) => {
  await signIn(page, await api.makeMember(), "/app/machines");
  await expect(button(page, /Treadmill/)).toBeVisible();
  await snap(page, "machines");
  await expectAccessible(page);
  await button(page, "Chest").click();
  await expect(button(page, /Treadmill/)).toBeHidden();
  await button(page, /Chest press/).click();

  const video = page.getByLabel("How-to video: Chest press");
  await expect
    .poll(() =>
      video.evaluate(
        (element: HTMLVideoElement) =>
          element.videoWidth > 0 && element.currentTime > 0.3,
      ),
    )
    .toBe(true);
  await expect(
    page.getByText("Stop just before your elbows lock"),
  ).toBeVisible();
  await snap(page, "machine");
  await expectAccessible(page);
});

test("reminders are saved, with a hint where notifications are not permitted", async ({
  page,
  api,
}) => {
  const as = await api.makeMember();
  await signIn(page, as, "/app/train");
  await button(page, "Reminders").click();
  await expect(
    page.getByText("This browser can't show reminders."),
  ).toBeVisible();
  await button(page, "Sunday").click();
  await button(page, "Wednesday").click();
  await page.getByLabel("Time", { exact: true }).fill("07:00");
  await page.getByRole("switch").click();
  await snap(page, "reminders");
  await expectAccessible(page);
  await expect(page.getByText("Reminders saved")).toBeVisible();
  await expect
    .poll(() => api.call(reminderRoutes.settings, { as }))
    .toEqual({
      weekdays: [0, 3],
      time: "07:00",
      bookingReminder: false,
    });
});

test("a Japanese heading breaks between words", async ({ page, api }) => {
  await signIn(page, await api.makeMember(), "/app/train");
  const firstLine = await page
    .getByRole("heading", { level: 1 })
    .evaluate((heading) => {
      const words = "今日のトレーニング";
      Object.assign(heading, { lang: "ja", textContent: words });
      heading.style.width = "7.5em";
      const topOf = (index: number) => {
        const range = new Range();
        range.setStart(heading.firstChild!, index);
        range.setEnd(heading.firstChild!, index + 1);
        return range.getBoundingClientRect().top;
      };
      return [...words]
        .filter((_, index) => topOf(index) === topOf(0))
        .join("");
    });
  expect(firstLine).toBe("今日の");
});
