import { BodyMetricService } from "../../body/metricService";
import { StepService } from "../../body/stepService";
import { FoodService } from "../../meals/foodService";
import { MealService } from "../../meals/mealService";
import { PhotoService } from "../../meals/photoService";
import { RecognitionService } from "../../meals/recognitionService";
import type { Platform } from "../platform";
import type { Billing } from "./billing";
import type { Core } from "./core";

export function bodyAndMealServices(
  platform: Platform,
  { members, tries }: Core,
  { memberships }: Billing,
) {
  const bodyMetrics = new BodyMetricService(platform, members);
  const steps = new StepService(platform, members);
  const meals = new MealService(platform, members);
  const photos = new PhotoService(platform, members, memberships, tries);
  const foods = new FoodService();
  const recognition = new RecognitionService(platform, photos, foods, tries);
  return { bodyMetrics, steps, meals, photos, foods, recognition };
}
