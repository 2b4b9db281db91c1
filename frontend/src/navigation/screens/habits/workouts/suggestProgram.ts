import type {
  Goal,
  Machine,
  Place,
  Program,
} from "@gym/contract/habits/catalogue";

/** At the gym, the goal's course; at home, the menu whose muscles are most like that course's. */
export function suggestProgram(
  goal: Goal,
  place: Place,
  programs: Program[],
  machines: Machine[],
): Program | undefined {
  const course = programs.find((program) => program.goal === goal);
  if (place === "gym") return course;

  const musclesOf = (program: Program | undefined) =>
    new Set(
      program?.items.flatMap(
        ({ machineId }) =>
          machines.find(({ id }) => id === machineId)?.muscles ?? [],
      ),
    );
  const wanted = musclesOf(course);
  const likeness = (menu: Program) => {
    const worked = [...musclesOf(menu)];
    return (
      worked.filter((muscle) => wanted.has(muscle)).length /
      new Set([...worked, ...wanted]).size
    );
  };
  return programs
    .filter((program) => program.goal === "home")
    .sort((a, b) => likeness(b) - likeness(a))[0];
}
