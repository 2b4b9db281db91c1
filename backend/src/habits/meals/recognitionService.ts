import { DAY } from "@gym/contract/platform/durations";
import type { Language } from "@gym/contract/platform/language";
import {
  photoErrors,
  RECOGNITION_TIMEOUT,
} from "@gym/contract/habits/meals/photos";
import type { Platform } from "#platform/platform";
import { ApiError } from "#platform/http/apiError";
import { hasMealModel } from "#platform/providers/mealModel/download";
import type { Reading, Recogniser } from "#platform/providers/recogniser";
import { VisionModel } from "#platform/providers/visionModel";
import type { TryService } from "#platform/security/tryService";
import { BuiltInRecogniser } from "./builtInRecogniser";
import type { PhotoService } from "./photoService";

const READINGS_A_DAY = 100;

export class RecognitionService {
  private readonly recogniser: Recogniser;

  constructor(
    private readonly platform: Platform,
    private readonly photos: PhotoService,
    private readonly tries: TryService,
  ) {
    const { VISION_URL, VISION_MODEL, VISION_KEY, MODEL_DIR } =
      platform.settings;
    this.recogniser =
      VISION_URL && VISION_MODEL
        ? new VisionModel(VISION_URL, VISION_MODEL, VISION_KEY)
        : new BuiltInRecogniser(MODEL_DIR);
  }

  async start(): Promise<void> {
    const { mode, VISION_URL, MODEL_DIR } = this.platform.settings;
    if (mode === "production" && !VISION_URL && !hasMealModel(MODEL_DIR))
      this.platform.log.warn(
        `Meal photos will go unread until "download-model" has filled ${MODEL_DIR}`,
      );
  }

  /** Unsure, busy, slow and broken are all one refusal, since the member's next step is the same. */
  async recognise(
    memberId: string,
    photoRef: string,
    language: Language,
  ): Promise<Required<Reading>> {
    const { db, log } = this.platform;
    const jpeg = await this.photos.read(memberId, photoRef);
    await this.tries.spend(db, [
      { key: `photo readings ${memberId}`, most: READINGS_A_DAY, within: DAY },
    ]);
    const { items, alternatives = [] } = await this.recogniser
      .recognise(jpeg, language, AbortSignal.timeout(RECOGNITION_TIMEOUT))
      .catch((error: unknown): Reading => {
        log.warn({ err: error }, "A meal photo could not be read");
        return { items: [] };
      });
    if (items.length === 0)
      throw new ApiError(photoErrors.recognition_failed, {
        facts: { alternatives },
      });
    return { items, alternatives };
  }

  async stop(): Promise<void> {
    this.recogniser.stop?.();
  }
}
