// Writes backend/assets/mealModel: the picture graph, and a vector for each phrase that photos are matched against.
// Run it after changing a `seenAs` in dishes.csv, or NOT_MEALS. The first run downloads 1.2 GB.
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { Tokenizer } from "@huggingface/tokenizers";
import ort from "onnxruntime-node";
import { readDishes } from "../../backend/src/habits/meals/foodTable";
import { NOT_MEALS } from "../../backend/src/habits/meals/notMeals";
import {
  downloadWeights,
  hubFileUrl,
  PICTURE_GRAPH,
  PICTURE_WEIGHTS,
  type Weights,
} from "../../backend/src/platform/providers/mealModel/download";
import {
  packVector,
  PHRASES_FILE,
  readPhraseVectors,
} from "../../backend/src/platform/providers/mealModel/phraseVectors";
import { HUB, MODEL_DIR } from "../../backend/test/mealModel";
import { inProject } from "../lib/project";
import {
  pictureGraph,
  TEXT_LENGTH,
  textGraph,
  type Layout,
} from "./siglipGraph";

const HEADER_END = 49_024;
const TEXT_WEIGHTS: Weights = {
  file: "siglip2-text.weights",
  start: HEADER_END,
  bytes: PICTURE_WEIGHTS.start - HEADER_END,
  sha256: "7c168a70cf1f00198775c237a20d458702aeeb62e1c8c381958e50970c9b7d89",
};

async function hubJson(file: string, headers = {}) {
  const response = await fetch(hubFileUrl(HUB, file), { headers });
  if (!response.ok) throw new Error(`${file}: ${response.status}`);
  return response.json();
}

async function readLayout(): Promise<Layout> {
  const header: Record<string, { shape: number[]; data_offsets?: [number] }> =
    await hubJson("model.safetensors", { range: `bytes=8-${HEADER_END - 1}` });
  return Object.fromEntries(
    Object.entries(header).map(([name, { shape, data_offsets }]) => [
      name,
      { shape, start: HEADER_END + (data_offsets?.[0] ?? 0) },
    ]),
  );
}

async function openTextModel(layout: Layout) {
  await mkdir(MODEL_DIR, { recursive: true });
  await downloadWeights(HUB, MODEL_DIR, TEXT_WEIGHTS);
  const graph = join(MODEL_DIR, "siglip2-text.onnx");
  await writeFile(graph, textGraph(layout, TEXT_WEIGHTS));
  const session = await ort.InferenceSession.create(graph, {
    intraOpNumThreads: 1,
  });
  const tokenizer = new Tokenizer(
    await hubJson("tokenizer.json"),
    await hubJson("tokenizer_config.json"),
  );
  return async (text: string) => {
    // The model was trained on lower case, padded with zeros.
    const ids = new Int32Array(TEXT_LENGTH);
    ids.set(tokenizer.encode(text.toLowerCase()).ids);
    const { output } = await session.run({ input: new ort.Tensor(ids) });
    return output!.data as Float32Array;
  };
}

const layout = await readLayout();
await writeFile(
  inProject("backend/assets/mealModel", PICTURE_GRAPH),
  pictureGraph(layout, PICTURE_WEIGHTS),
);

const known = await readPhraseVectors();
const vectorOf = await openTextModel(layout);
const phrases = (await readDishes()).flatMap(({ seenAs }) => seenAs);
const packed: Record<string, string> = {};
for (const phrase of [...phrases, ...NOT_MEALS].sort())
  packed[phrase] = packVector(
    known.get(phrase) ?? (await vectorOf(`this is a photo of ${phrase}.`)),
  );
await writeFile(PHRASES_FILE, `${JSON.stringify(packed, null, 2)}\n`);
