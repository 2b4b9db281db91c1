import { defineScreen } from "../../defineScreen";
import { MealEditorScreen } from "./MealEditorScreen";

export const mealsScreens = {
  MealEditor: defineScreen("members", "meal", () => MealEditorScreen, {
    modal: true,
  }),
};
