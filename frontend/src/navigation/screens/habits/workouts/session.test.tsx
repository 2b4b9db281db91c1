import { fireEvent, screen } from "@testing-library/react-native";
import { press } from "@test/controls";
import { fakeServer } from "@test/fakeServer";
import { renderScreen, signInAs } from "@test/render";
import { logQueue } from "@/store/logQueue/queue";
import { addDays, dayOf, weekdayOf } from "@/utils/dates";
import { StartSession } from "./components/StartSession";
import { ThisWeek } from "./components/ThisWeek";
import { SessionScreen } from "./SessionScreen";
import { WorkoutEditorScreen } from "./WorkoutEditorScreen";
import { workoutDrafts } from "./workoutDrafts";

const today = dayOf(Date.now());
const page = (...items) => ({ items, nextCursor: null });
const machine = (names, isTimed) => ({
  id: names[0],
  name: names[0],
  names,
  isTimed,
  muscles: ["thighs"],
  videoUrl: "/a.mp4",
  stillUrl: null,
  tips: "Go slowly.",
});
const PRESS = ["Leg press", "レッグプレス"];
const entry = (exercise, weightKg) => ({
  exercise,
  sets: 2,
  reps: 12,
  weightKg,
  minutes: 2,
});
const program = {
  id: "p",
  items: [PRESS, ["Squat"], ["Lunge"]].map((names) => ({
    ...entry(names[0], 20),
    names,
  })),
};

async function serve(visits = []) {
  fakeServer({
    "GET /machines": page(machine(PRESS, false), machine(["Treadmill"], true)),
    "GET /workouts": page({
      id: "w",
      date: today,
      programId: "p",
      entries: [entry(PRESS[1], 45)],
    }),
    "GET /visits": page(...visits),
  });
  await signInAs();
}

test("a session starts from weights logged in the other language, is no draft until touched, and goes one Done at a time", async () => {
  await serve();
  renderScreen(<StartSession program={program} />);
  await press("Do it again");
  const [{ id, isBegun }] = workoutDrafts.get();
  expect(isBegun).toBe(false);

  renderScreen(<SessionScreen route={{ params: { id } }} />);
  expect(
    await screen.findByText("2 sets × 12 reps · 45 kg · 2 min"),
  ).toBeOnTheScreen();
  await press("Done");
  expect(workoutDrafts.get()).toMatchObject([{ isBegun: true, doneCount: 1 }]);
  await press("Change the numbers");
  fireEvent.changeText(screen.getByLabelText("Reps, Squat"), "0");
  await press("Done");
  expect(screen.getByText("Reps: Enter 1 or more.")).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText("Reps, Squat"), "8");
  await press("Done");
  await press("Skip this one");
  expect(logQueue.get()[0].log.entries).toEqual([
    entry("Leg press", 45),
    { ...entry("Squat", 20), reps: 8 },
  ]);
  expect(workoutDrafts.get()).toEqual([]);
});

test("a treadmill is logged by its time alone", async () => {
  await serve();
  renderScreen(<WorkoutEditorScreen route={{}} />);
  await press("Add an exercise");
  await press(/Treadmill/);
  expect(screen.queryByLabelText("Reps, Treadmill")).toBeNull();
  await press("Save workout");
  expect(logQueue.get()[0].log.entries).toMatchObject([
    { sets: 1, reps: 1, minutes: 2 },
  ]);
});

test("the week counts a day once, for a visit or a workout, by the gym's calendar", async () => {
  const sunday = addDays(today, -weekdayOf(today));
  const other = addDays(sunday, today === sunday ? 1 : 0);
  const visit = (day) => ({
    entryAt: `${day}T00:30:00+09:00`,
    utcOffsetMinutes: 540,
  });
  await serve([today, other, addDays(sunday, -1)].map(visit));
  renderScreen(<ThisWeek />);
  expect(await screen.findByText("2 days this week")).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^\w+, done$/)).toHaveLength(2);
});
