import { useIsFocused } from "@react-navigation/native";
import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { useOnForeground } from "@/hooks/useOnForeground";
import type { LoopingVideoProps } from "./loopingVideoProps";

export function LoopingVideo({
  uri,
  label,
  autoPlay,
  onError,
}: LoopingVideoProps) {
  const player = useVideoPlayer({ uri, useCaching: true }, (created) => {
    created.loop = true;
    created.muted = true;
    // The member's music keeps playing.
    created.audioMixingMode = "mixWithOthers";
  });
  const { status } = useEvent(player, "statusChange", {
    status: player.status,
  });
  const shouldPlay = useIsFocused() && autoPlay;

  useEffect(
    () => (shouldPlay ? player.play() : player.pause()),
    [player, shouldPlay],
  );
  useOnForeground(() => shouldPlay && player.play());
  useEffect(() => {
    if (status === "error") onError();
  }, [status, onError]);

  // A texture view, unlike Android's default, is clipped by rounded corners.
  return (
    <VideoView
      player={player}
      aria-label={label}
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  );
}
