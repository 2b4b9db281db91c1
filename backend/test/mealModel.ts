import { packagePath } from "#platform/paths";
import { installMealModel } from "#platform/providers/mealModel/download";

export const HUB = process.env.HF_ENDPOINT ?? "https://huggingface.co";
/** Every test's server reads this one folder, and none downloads by itself. */
export const MODEL_DIR = packagePath(".cache/models");

/** For a test that reads a photo. It downloads 372 MB the first time. */
export const needMealModel = () => installMealModel(HUB, MODEL_DIR);
