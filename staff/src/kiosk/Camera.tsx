import { useEffect, useEffectEvent, useRef, useState } from "react";
import { readCamera } from "./cameraReader";
import { Sign } from "./Sign";
import type { Words } from "./words";

interface CameraProps {
  words: Words;
  onCode: (code: string) => Promise<boolean>;
}

export function Camera({ words, onCode }: CameraProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [missing, setMissing] = useState(false);
  const report = useEffectEvent(onCode);

  useEffect(() => {
    const stopping = new AbortController();
    const { signal } = stopping;
    if (missing) {
      // Nobody is on site to press a button when a loose cable is pushed back in.
      const devices: MediaDevices | undefined = navigator.mediaDevices;
      devices?.addEventListener("devicechange", () => setMissing(false), {
        signal,
      });
    } else if (video.current) {
      const lost = () => signal.aborted || setMissing(true);
      readCamera(video.current, signal, (code) => report(code)).then(
        lost,
        lost,
      );
    }
    return () => stopping.abort();
  }, [missing]);

  if (!missing)
    return (
      <video
        ref={video}
        className="camera"
        aria-label={words.camera}
        autoPlay
        muted
        playsInline
      />
    );
  return (
    <div className="camera missing">
      <Sign name="reader" />
      <p>{words.noCamera}</p>
      <button type="button" onClick={() => setMissing(false)}>
        {words.useCamera}
      </button>
    </div>
  );
}
