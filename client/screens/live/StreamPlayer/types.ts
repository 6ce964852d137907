/** "ready" is playing, or paused with something to play. */
export type StreamPhase = "waiting" | "ready" | "failed";

/** Fills its parent, and starts by itself where the device allows. */
export interface StreamPlayerProps {
  uri: string;
  onPhase(phase: StreamPhase): void;
}
