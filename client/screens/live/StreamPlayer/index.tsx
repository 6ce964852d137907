import { useVideoPlayer, type VideoPlayerStatus, VideoView } from "expo-video";
import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";
import type { StreamPhase, StreamPlayerProps } from "./types";

/** A player is idle before it loads and after a broadcast ends, and neither changes what is shown. */
const PHASES: Partial<Record<VideoPlayerStatus, StreamPhase>> = {
  loading: "waiting",
  readyToPlay: "ready",
  error: "failed",
};

export function StreamPlayer({ uri, onPhase }: StreamPlayerProps): ReactElement {
  const player = useVideoPlayer(uri, (created) => created.play());
  useEffect(() => {
    const report = ({ status }: { status: VideoPlayerStatus }): void => {
      const phase = PHASES[status];
      if (phase) onPhase(phase);
    };
    report(player);
    const changes = player.addListener("statusChange", report);
    return () => changes.remove();
  }, [player, onPhase]);
  return <VideoView player={player} accessibilityLabel="Live broadcast" style={StyleSheet.absoluteFill} />;
}
