import { DAY } from "@gym/contract/platform/durations";
import type { Language } from "@gym/contract/platform/language";
import type { MealItem } from "@gym/contract/habits/meals/meal";
import {
  photoErrors,
  RECOGNITION_TIMEOUT,
} from "@gym/contract/habits/meals/photos";
import type { Platform } from "#platform/platform";
import { ApiError } from "#platform/http/apiError";
import { Detector } from "#platform/providers/detector";
import type { Recogniser } from "#platform/providers/recogniser";
import { VisionModel } from "#platform/providers/visionModel";
import type { TryService } from "#platform/security/tryService";
import type { FoodService } from "./foodService";
import type { PhotoService } from "./photoService";

const READINGS_A_DAY = 100;

export class RecognitionService {
  private readonly recogniser: Recogniser;

  constructor(
    private readonly platform: Platform,
    private readonly photos: PhotoService,
    foods: FoodService,
    private readonly tries: TryService,
  ) {
    const { VISION_URL, VISION_MODEL, VISION_KEY } = platform.settings;
    this.recogniser =
      VISION_URL && VISION_MODEL
        ? new VisionModel(VISION_URL, VISION_MODEL, VISION_KEY)
        : new Detector((dishes, language) =>
            foods.usualPortions(dishes, language),
          );
  }

  /** Unsure, busy, slow and broken are all one refusal, since the member's next step is the same. */
  async recognise(
    memberId: string,
    photoRef: string,
    language: Language,
  ): Promise<MealItem[]> {
    const { db, log } = this.platform;
    const jpeg = await this.photos.read(memberId, photoRef);
    await this.tries.spend(db, [
      { key: `photo readings ${memberId}`, most: READINGS_A_DAY, within: DAY },
    ]);
    const items = await this.recogniser
      .recognise(jpeg, language, AbortSignal.timeout(RECOGNITION_TIMEOUT))
      .catch((error: unknown) => {
        log.warn({ err: error }, "A meal photo could not be read");
        return [];
      });
    if (items.length === 0) throw new ApiError(photoErrors.recognition_failed);
    return items;
  }

  async stop(): Promise<void> {
    await this.recogniser.stop?.();
  }
}
