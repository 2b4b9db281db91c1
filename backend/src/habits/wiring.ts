import type { Members } from "#members";
import type { Platform } from "#platform/platform";
import type { Security } from "#platform/security/wiring";
import { BodyMetricService } from "./body/metricService";
import { StepService } from "./body/stepService";
import { CatalogueEditingService } from "./catalogue/editingService";
import { CatalogueService } from "./catalogue/service";
import { VideoService } from "./catalogue/videoService";
import { FoodService } from "./meals/foodService";
import { MealService } from "./meals/mealService";
import { PhotoService } from "./meals/photoService";
import { RecognitionService } from "./meals/recognitionService";
import { ReminderService } from "./reminders/service";
import { ChallengeService } from "./rewards/challengeService";
import { DrawService } from "./rewards/drawService";
import { RewardEditingService } from "./rewards/editingService";
import { WorkoutService } from "./workouts/service";

export function createHabits(
  platform: Platform,
  { tries, memberships }: Security & Members,
) {
  const videos = new VideoService(platform);
  const photos = new PhotoService(platform, memberships, tries);
  const challenges = new ChallengeService(platform);
  return {
    videos,
    catalogue: new CatalogueService(platform),
    catalogueEditing: new CatalogueEditingService(platform, videos),
    workouts: new WorkoutService(platform),
    reminders: new ReminderService(platform),
    bodyMetrics: new BodyMetricService(platform),
    steps: new StepService(platform),
    meals: new MealService(platform),
    photos,
    foods: new FoodService(),
    recognition: new RecognitionService(platform, photos, tries),
    challenges,
    draws: new DrawService(platform, challenges, memberships),
    rewardEditing: new RewardEditingService(platform),
  };
}

export type Habits = ReturnType<typeof createHabits>;
