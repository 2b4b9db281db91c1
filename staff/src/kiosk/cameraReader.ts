import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import wasmUrl from "zxing-wasm/reader/zxing_reader.wasm?url";
import { Sightings } from "./sightings";

// Left to itself, the library fetches its WebAssembly from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

const BETWEEN_FRAMES_MS = 100;

async function codeIn(
  video: HTMLVideoElement,
  canvas: CanvasRenderingContext2D,
): Promise<string | undefined> {
  const { videoWidth: width, videoHeight: height } = video;
  if (width === 0) return undefined;
  Object.assign(canvas.canvas, { width, height });
  canvas.drawImage(video, 0, 0);
  const [code] = await readBarcodes(canvas.getImageData(0, 0, width, height), {
    formats: ["QRCode"],
    maxNumberOfSymbols: 1,
  });
  return code?.text;
}

/** Shows the camera in `video` and reports each code held up to it. Settles when the camera is refused, lost or aborted. */
export async function readCamera(
  video: HTMLVideoElement,
  signal: AbortSignal,
  onCode: (code: string) => Promise<boolean>,
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: "user" },
  });
  const canvas = document
    .createElement("canvas")
    .getContext("2d", { willReadFrequently: true })!;
  const sightings = new Sightings();
  try {
    if (!signal.aborted) video.srcObject = stream;
    while (stream.active && !signal.aborted) {
      const code = await codeIn(video, canvas);
      if (code && sightings.isNew(code, performance.now()))
        sightings.answered(await onCode(code), performance.now());
      await new Promise((resume) => setTimeout(resume, BETWEEN_FRAMES_MS));
    }
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}
