import { streaksUntil } from "./streaks";
import { suggestProgram } from "./suggestProgram";

test.each([
  [
    "carries on from the server's run",
    ["01", "02", "03"],
    { current: 43, best: 43 },
  ],
  [
    "is not broken by a today that is not over",
    ["01", "02"],
    { current: 42, best: 42 },
  ],
  ["starts again after a missed day", ["01", "03"], { current: 1, best: 41 }],
  ["leaves out days to come", ["04"], { current: 0, best: 40 }],
])("a streak %s", (_name, days, streaks) => {
  const logged = new Set(days.map((day) => `2027-01-${day}`));
  expect(
    streaksUntil("2027-01-03", "2027-01-01", { current: 40, best: 40 }, logged),
  ).toEqual(streaks);
});

test("the quiz gives the goal's course at the gym, and the most alike menu at home", () => {
  const machines = ["glutes", "shoulders", "back"].map((id) => ({
    id,
    muscles: [id],
  }));
  const program = (goal, ...ids) => ({
    goal,
    items: ids.map((machineId) => ({ machineId })),
  });
  const programs = [
    program("hip", "glutes"),
    program("shoulder", "shoulders", "back"),
    program("home", "glutes", "back"),
    program("home", "shoulders"),
  ];
  const suggested = (goal, place) =>
    programs.indexOf(suggestProgram(goal, place, programs, machines));
  expect([
    suggested("shoulder", "gym"),
    suggested("shoulder", "home"),
    suggested("hip", "home"),
    suggested("bulk", "gym"),
  ]).toEqual([1, 3, 2, -1]);
});
