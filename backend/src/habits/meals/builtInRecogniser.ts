import type { Language } from "@gym/contract/platform/language";
import { readPhraseVectors } from "#platform/providers/mealModel/phraseVectors";
import { PictureModel } from "#platform/providers/mealModel/pictureModel";
import type { Reading, Recogniser } from "#platform/providers/recogniser";
import { matchDish } from "./dishMatching";
import { itemOf, readDishes } from "./foodTable";

const readTables = () => Promise.all([readDishes(), readPhraseVectors()]);

/** Names a photo's main dish from our own table, as one usual portion. It cannot judge amounts. */
export class BuiltInRecogniser implements Recogniser {
  private readonly model: PictureModel;
  private tables?: ReturnType<typeof readTables>;

  constructor(modelFolder: string) {
    this.model = new PictureModel(modelFolder);
  }

  async recognise(
    jpeg: Buffer,
    language: Language,
    signal: AbortSignal,
  ): Promise<Reading> {
    const photo = await this.model.vectorOf(jpeg, signal);
    const [dishes, phrases] = await (this.tables ??= readTables());
    const { dish, others } = matchDish(photo, dishes, phrases);
    return {
      items: dish ? [itemOf(dish, language)] : [],
      alternatives: others.map((other) => itemOf(other, language)),
    };
  }

  stop(): void {
    this.model.stop();
  }
}
