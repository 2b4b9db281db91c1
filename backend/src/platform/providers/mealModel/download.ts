import { SECOND } from "@gym/contract/platform/durations";
import locks from "fs-native-extensions";
import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { copyFile, mkdir, open, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { EnvHttpProxyAgent, fetch } from "undici";
import { packagePath } from "../../paths";

export const MODEL_NAME = "google/siglip2-base-patch16-224";
const REVISION = "75de2d55ec2d0b4efc50b3e9ad70dba96a7b2fa2";

export const hubFileUrl = (hub: string, file: string) =>
  `${hub}/${MODEL_NAME}/resolve/${REVISION}/${file}`;

/** A run of bytes in the model's `model.safetensors`, and the file that holds it here. */
export interface Weights {
  file: string;
  start: number;
  bytes: number;
  sha256: string;
}

/** The quarter of the model that looks at pictures. What the rest makes of our dishes' names comes with the package. */
export const PICTURE_WEIGHTS: Weights = {
  file: "siglip2-picture.weights",
  start: 1_129_264_008,
  bytes: 371_536_896,
  sha256: "18961e504f32bb65c0c1bb0ae3d0b23b7b2d587c733644d3df1be655b4a52fb5",
};

/** The ONNX graph, which reads its weights from the file beside it. */
export const PICTURE_GRAPH = "siglip2-picture.onnx";

export const hasMealModel = (folder: string) =>
  existsSync(join(folder, PICTURE_WEIGHTS.file));

async function* fetchChecked(hub: string, { start, bytes, sha256 }: Weights) {
  const response = await fetch(hubFileUrl(hub, "model.safetensors"), {
    headers: { range: `bytes=${start}-${start + bytes - 1}` },
    dispatcher: new EnvHttpProxyAgent(),
  });
  if (response.status !== 206 || !response.body) {
    await response.body?.cancel();
    throw new Error(`${hub} answered ${response.status}`);
  }
  const hash = createHash("sha256");
  let received = 0;
  for await (const chunk of response.body as AsyncIterable<Uint8Array>) {
    received += chunk.length;
    if (received > bytes)
      throw new Error(`${hub} sent more than was asked for`);
    hash.update(chunk);
    yield chunk;
  }
  if (hash.digest("hex") !== sha256)
    throw new Error(`What ${hub} sent does not have the model's checksum`);
}

/** The file appears only when it is whole and checked. */
export async function downloadWeights(
  hub: string,
  folder: string,
  weights: Weights,
): Promise<void> {
  const path = join(folder, weights.file);
  if (existsSync(path)) return;
  const partial = `${path}.part`;
  try {
    await writeFile(partial, fetchChecked(hub, weights));
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
}

/** Of several processes that share a folder, one downloads and the others wait. */
export async function installMealModel(hub: string, folder: string) {
  if (hasMealModel(folder)) return;
  await mkdir(folder, { recursive: true });
  const lock = await open(join(folder, "download.lock"), "w");
  try {
    while (!locks.tryLock(lock.fd)) await sleep(SECOND);
    if (hasMealModel(folder)) return;
    await copyFile(
      packagePath(`backend/assets/mealModel/${PICTURE_GRAPH}`),
      join(folder, PICTURE_GRAPH),
    );
    await downloadWeights(hub, folder, PICTURE_WEIGHTS);
  } finally {
    await lock.close();
  }
}
