import { create } from "zustand";
import type { Podcast } from "@shared/schemas/publication";
import type { SoundPhase } from "@/platform/audio.types";

/** The controls travel with the state, so that the bar above the tabs brings no player into the first download. */
export interface NowPlaying {
  episode: Podcast;
  phase: Exclude<SoundPhase, "ended">;
  position: number;
  duration: number;
  play(): void;
  pause(): void;
  stop(): void;
}

export const useNowPlaying = create<{ current: NowPlaying | null }>(() => ({ current: null }));

/** Whether it is playing, or will as soon as it can. */
export function isUnderWay(phase: SoundPhase | undefined): boolean {
  return phase === "playing" || phase === "waiting";
}
