import { MINUTE } from "@gym/contract/platform/durations";
import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import pLimit from "p-limit";
import { packagePath } from "../../paths";
import { hasMealModel, PICTURE_GRAPH } from "./download";

export interface Picture {
  rgb: Uint8Array;
  side: number;
}

/** The model squeezes every picture into a square of this side. */
const SIDE = 224;
const MOST_WAITING = 16;
const IDLE_LIFE = 10 * MINUTE;

/** Turns photos into vectors, one at a time, in a process that starts with the first photo and ends when idle. */
export class PictureModel {
  private readonly queue = pLimit(1);
  private worker?: { process: ChildProcess; ended: AbortSignal };
  private idle?: NodeJS.Timeout;

  constructor(private readonly folder: string) {}

  async vectorOf(jpeg: Buffer, signal: AbortSignal): Promise<Float32Array> {
    if (!hasMealModel(this.folder))
      throw new Error(`No meal model is in ${this.folder}; run download-model`);
    if (this.queue.pendingCount >= MOST_WAITING)
      throw new Error("The meal model is busy");
    return this.queue(() => this.ask(jpeg, signal));
  }

  stop(): void {
    clearTimeout(this.idle);
    this.worker?.process.kill("SIGKILL");
    this.worker = undefined;
  }

  private async ask(jpeg: Buffer, signal: AbortSignal) {
    const { default: sharp } = await import("sharp");
    const rgb = await sharp(jpeg)
      .resize(SIDE, SIDE, { fit: "fill" })
      .removeAlpha()
      .raw()
      .toBuffer();
    signal.throwIfAborted();
    clearTimeout(this.idle);
    if (!this.worker?.process.connected) this.worker = this.start();
    const { process: worker, ended } = this.worker;
    try {
      worker.send({ rgb, side: SIDE } satisfies Picture);
      const [vector] = (await once(worker, "message", {
        signal: AbortSignal.any([signal, ended]),
      })) as [Float32Array];
      this.idle = setTimeout(() => this.stop(), IDLE_LIFE).unref();
      return vector;
    } catch (error) {
      // Its late answer would be taken for the next photo's.
      this.stop();
      throw error;
    }
  }

  private start() {
    const ending = new AbortController();
    const worker = fork(
      packagePath("backend/dist/server/pictureModel.worker.js"),
      [join(this.folder, PICTURE_GRAPH)],
      { serialization: "advanced", execArgv: [], env: {} },
    )
      .on("error", (error) => ending.abort(error))
      .on("exit", (code) =>
        ending.abort(new Error(`The meal model ended with ${code}`)),
      );
    return { process: worker, ended: ending.signal };
  }
}
