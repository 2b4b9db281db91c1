import { defineScreen } from "@/navigation/defineScreen";
import { GoalQuizScreen } from "./GoalQuizScreen";
import { MachineScreen } from "./MachineScreen";
import { MachinesScreen } from "./MachinesScreen";
import { ProgramScreen } from "./ProgramScreen";
import { ProgramsScreen } from "./ProgramsScreen";
import { SessionScreen } from "./SessionScreen";
import { WorkoutEditorScreen } from "./WorkoutEditorScreen";
import { WorkoutHistoryScreen } from "./WorkoutHistoryScreen";

export const workoutScreens = {
  Machines: defineScreen("members", "machines", () => MachinesScreen),
  Machine: defineScreen("members", "machines/:id", () => MachineScreen),
  Programs: defineScreen("members", "programs", () => ProgramsScreen),
  Program: defineScreen("members", "programs/:id", () => ProgramScreen),
  GoalQuiz: defineScreen("members", "quiz", () => GoalQuizScreen),
  WorkoutHistory: defineScreen(
    "members",
    "workouts",
    () => WorkoutHistoryScreen,
  ),
  Session: defineScreen("members", "session", () => SessionScreen, {
    modal: true,
  }),
  WorkoutEditor: defineScreen("members", "workout", () => WorkoutEditorScreen, {
    modal: true,
  }),
};
