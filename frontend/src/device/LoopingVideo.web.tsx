import type { LoopingVideoProps } from "./loopingVideoProps";

// expo-video's web player leaves the promise of an interrupted `play()` unhandled, and takes no label.
export function LoopingVideo({
  uri,
  label,
  autoPlay,
  onError,
}: LoopingVideoProps) {
  return (
    <video
      loop
      muted
      playsInline
      controls
      src={uri}
      aria-label={label}
      autoPlay={autoPlay}
      onError={onError}
      style={{ width: "100%", height: "100%" }}
    />
  );
}
