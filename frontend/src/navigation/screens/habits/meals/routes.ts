import { defineScreen } from "@/navigation/defineScreen";
import { MealEditorScreen } from "./MealEditorScreen";

export const mealsScreens = {
  MealEditor: defineScreen("members", "meal", () => MealEditorScreen, {
    modal: true,
  }),
};
