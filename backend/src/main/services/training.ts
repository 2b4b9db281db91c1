import { CatalogueEditingService } from "../../catalogue/editingService";
import { CatalogueService } from "../../catalogue/service";
import { VideoService } from "../../catalogue/videoService";
import { ReminderService } from "../../reminders/service";
import { WorkoutService } from "../../workouts/service";
import type { Platform } from "../platform";
import type { Core } from "./core";

export function trainingServices(platform: Platform, { members }: Core) {
  const videos = new VideoService(platform);
  return {
    videos,
    catalogue: new CatalogueService(platform),
    catalogueEditing: new CatalogueEditingService(platform, videos),
    workouts: new WorkoutService(platform, members),
    reminders: new ReminderService(platform, members),
  };
}
