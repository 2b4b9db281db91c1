import type { Language } from "@gym/contract/platform/language";
import {
  mealItemSchema,
  MOST_MEAL_ITEMS,
} from "@gym/contract/habits/meals/meal";
import { request } from "undici";
import { z } from "zod";
import { outside } from "./outside";
import type { Recogniser } from "./recogniser";

const MOST_AT_ONCE = 16;
/** Room for the most items that a meal may have, after a model that thinks aloud first. */
const MOST_TOKENS = 8000;
const LANGUAGE_NAMES = { en: "English", ja: "Japanese" };

const itemsSchema = z.object({
  items: z.array(mealItemSchema).max(MOST_MEAL_ITEMS),
});
const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string() }) })),
});

const instruction = (language: Language) =>
  `List each food and drink in this photo as JSON items, named in ${LANGUAGE_NAMES[language]}. ` +
  "For the amount shown, estimate grams, kcal, and grams of protein (proteinG), fat (fatG) and carbohydrate (carbG). " +
  "Give no items if there is no food or you are unsure.";

/** A model that the operator hosts behind the chat-completions API, as llama.cpp and Ollama serve it. */
export class VisionModel implements Recogniser {
  private inFlight = 0;

  constructor(
    private readonly url: string,
    private readonly model: string,
    private readonly key?: string,
  ) {}

  async recognise(jpeg: Buffer, language: Language, signal: AbortSignal) {
    if (this.inFlight >= MOST_AT_ONCE)
      throw new Error("The vision model is busy");
    this.inFlight += 1;
    const answer = await this.complete(jpeg, language, signal).finally(
      () => (this.inFlight -= 1),
    );
    const content = completionSchema.parse(answer).choices[0]?.message.content;
    return itemsSchema.parse(JSON.parse(content ?? ""));
  }

  private async complete(
    jpeg: Buffer,
    language: Language,
    signal: AbortSignal,
  ): Promise<unknown> {
    const url = `data:image/jpeg;base64,${jpeg.toString("base64")}`;
    const content = [
      { type: "text", text: instruction(language) },
      { type: "image_url", image_url: { url } },
    ];
    const endpoint = `${this.url.replace(/\/$/, "")}/chat/completions`;
    const response = await request(endpoint, {
      method: "POST",
      headers: {
        "content-type": "application/json",
        ...(this.key && { authorization: `Bearer ${this.key}` }),
      },
      body: JSON.stringify({
        model: this.model,
        temperature: 0,
        max_tokens: MOST_TOKENS,
        messages: [{ role: "user", content }],
        response_format: {
          type: "json_schema",
          json_schema: { name: "meal", schema: z.toJSONSchema(itemsSchema) },
        },
      }),
      dispatcher: outside,
      signal,
    });
    const answer = await response.body.text();
    if (response.statusCode >= 300)
      throw new Error(`The vision model answered ${response.statusCode}`);
    return JSON.parse(answer);
  }
}
