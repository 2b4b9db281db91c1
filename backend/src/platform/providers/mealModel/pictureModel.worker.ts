// A process of its own, so that the model's memory, its work and any crash stay away from the doors.
import { constants, setPriority } from "node:os";
import ort from "onnxruntime-node";
import type { Picture } from "./pictureModel";

setPriority(constants.priority.PRIORITY_BELOW_NORMAL);
const session = ort.InferenceSession.create(process.argv[2]!, {
  intraOpNumThreads: 1,
});

async function answer({ rgb, side }: Picture) {
  const input = new ort.Tensor(Float32Array.from(rgb), [1, side, side, 3]);
  const { output } = await (await session).run({ input });
  process.send?.(output?.data);
}

// A rejection ends this process, which is how the server hears of it.
process.on("message", (picture: Picture) => void answer(picture));
