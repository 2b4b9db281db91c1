import cocoSsd from "@tensorflow-models/coco-ssd";
import "@tensorflow/tfjs-backend-wasm";
import tf from "@tensorflow/tfjs-core";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import type { DetectorTask } from "./detector";

const MOST_OBJECTS = 20;
/** Below this it starts to see food that is not there. */
const LEAST_SCORE = 0.6;

async function readModel(folder: string): Promise<tf.io.ModelArtifacts> {
  const read = (name: string) => readFile(join(folder, name));
  const json = JSON.parse(String(await read("model.json"))) as tf.io.ModelJSON;
  return tf.io.getModelArtifactsForJSON(json, async (manifest) => {
    const shards = await Promise.all(
      manifest.flatMap(({ paths }) => paths).map(read),
    );
    return [
      tf.io.getWeightSpecs(manifest),
      new Uint8Array(Buffer.concat(shards)).buffer,
    ];
  });
}

async function loadModel(folder: string) {
  await tf.setBackend("wasm");
  const files = tf.io.fromMemory(await readModel(folder));
  // coco-ssd hands this to loadGraphModel, which takes a handler in place of a URL.
  return cocoSsd.load({ modelUrl: files as unknown as string });
}

let model: cocoSsd.ObjectDetection | undefined;

/** The COCO classes seen in a picture, surest first. */
export default async function detect({
  modelFolder,
  rgb,
  side,
}: DetectorTask): Promise<string[]> {
  model ??= await loadModel(modelFolder);
  const picture = tf.tensor3d(rgb, [side, side, 3], "int32");
  const objects = await model
    .detect(picture, MOST_OBJECTS, LEAST_SCORE)
    .finally(() => picture.dispose());
  return objects.map((object) => object.class);
}
