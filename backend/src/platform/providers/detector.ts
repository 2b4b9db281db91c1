import { MINUTE } from "@gym/contract/platform/durations";
import type { Language } from "@gym/contract/platform/language";
import type { MealItem } from "@gym/contract/habits/meals/meal";
import { Piscina } from "piscina";
import { packagePath } from "../paths";
import type { Recogniser } from "./recogniser";

export interface DetectorTask {
  modelFolder: string;
  rgb: Uint8Array;
  side: number;
}

/** The model squeezes every picture into a square of this side. */
const SIDE = 300;
const MOST_WAITING = 16;

/** Every food that COCO knows, with its name in the table of dishes. */
export const DETECTED_DISHES: Record<string, string> = {
  apple: "Apple",
  banana: "Banana",
  broccoli: "Broccoli",
  cake: "Cake, 1 slice",
  carrot: "Carrot",
  donut: "Doughnut",
  "hot dog": "Hot dog",
  orange: "Orange",
  pizza: "Pizza, 1 slice",
  sandwich: "Sandwich",
};

type Portions = (dishes: string[], language: Language) => Promise<MealItem[]>;

function startPool() {
  const pool = new Piscina<DetectorTask, string[]>({
    filename: packagePath("backend/dist/server/detector.worker.js"),
    minThreads: 0,
    maxThreads: 1,
    // When cores are short, bookings and doors come first.
    niceIncrement: 10,
    maxQueue: MOST_WAITING,
    idleTimeout: 10 * MINUTE,
  });
  // Unheard, a worker that dies between photos would end the process. One that dies on a photo fails that photo.
  pool.on("error", () => undefined);
  return pool;
}

/** COCO-SSD in one worker thread, which starts with the first photo and ends when idle. It cannot judge amounts. */
export class Detector implements Recogniser {
  private pool?: Piscina<DetectorTask, string[]>;

  constructor(
    private readonly usualPortions: Portions,
    private readonly modelFolder = packagePath("backend/dist/detector"),
  ) {}

  async recognise(jpeg: Buffer, language: Language, signal: AbortSignal) {
    const { default: sharp } = await import("sharp");
    const rgb = await sharp(jpeg)
      .resize(SIDE, SIDE, { fit: "fill" })
      .raw()
      .toBuffer();
    this.pool ??= startPool();
    const seen = await this.pool.run(
      { modelFolder: this.modelFolder, rgb, side: SIDE },
      { signal },
    );
    return this.usualPortions(
      [...new Set(seen)].flatMap((name) => DETECTED_DISHES[name] ?? []),
      language,
    );
  }

  async stop(): Promise<void> {
    await this.pool?.destroy();
  }
}
