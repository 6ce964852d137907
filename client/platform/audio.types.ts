export interface Track {
  uri: string;
  title: string;
  /** In seconds, as are all positions. */
  startAt: number;
  speed: number;
}

export type SoundPhase = "waiting" | "playing" | "paused" | "ended" | "failed";

/** The times are left out until the file has loaded. */
export type SoundReport = (phase: SoundPhase, times?: { position: number; duration: number }) => void;

export interface Sound {
  play(): void;
  pause(): void;
  seek(position: number): void;
  setSpeed(speed: number): void;
  /** Stops it for good. Nothing is reported afterwards. */
  release(): void;
}
