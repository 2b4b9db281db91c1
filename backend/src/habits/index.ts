import { bodyController } from "./body/controller";
import { catalogueAdminController } from "./catalogue/adminController";
import { catalogueController } from "./catalogue/controller";
import { mealController } from "./meals/mealController";
import { photoController } from "./meals/photoController";
import { reminderController } from "./reminders/controller";
import { rewardAdminController, rewardController } from "./rewards/controller";
import { workoutController } from "./workouts/controller";

export const habitControllers = [
  catalogueController,
  catalogueAdminController,
  workoutController,
  reminderController,
  bodyController,
  mealController,
  photoController,
  rewardController,
  rewardAdminController,
];

export { createHabits, type Habits } from "./wiring";
