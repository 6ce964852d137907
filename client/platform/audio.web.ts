import type { Sound, SoundPhase, SoundReport, Track } from "./audio.types";

const CHANGES = ["play", "playing", "pause", "waiting", "timeupdate", "durationchange", "ended", "error"];

function phaseOf(audio: HTMLAudioElement): SoundPhase {
  if (audio.error) return "failed";
  if (audio.ended) return "ended";
  if (audio.paused) return "paused";
  return audio.readyState < audio.HAVE_FUTURE_DATA ? "waiting" : "playing";
}

/** The browser's own player: expo-audio's web version reports neither a stall nor a refusal to play. */
export function startSound({ uri, title, startAt, speed }: Track, report: SoundReport): Sound {
  const audio = Object.assign(new Audio(uri), { currentTime: startAt, playbackRate: speed });
  const listening = new AbortController();
  const update = (): void => {
    if (listening.signal.aborted) return;
    const loaded = audio.readyState >= audio.HAVE_METADATA;
    report(phaseOf(audio), loaded ? { position: audio.currentTime, duration: audio.duration } : undefined);
  };
  for (const change of CHANGES) audio.addEventListener(change, update, { signal: listening.signal });
  // Browsers add play, pause and seeking to the lock screen by themselves.
  if ("mediaSession" in navigator) navigator.mediaSession.metadata = new MediaMetadata({ title });

  const play = (): void => void audio.play().catch(update);
  play();
  return {
    play,
    pause: () => audio.pause(),
    seek: (position) => void (audio.currentTime = position),
    setSpeed: (rate) => void (audio.playbackRate = rate),
    release() {
      listening.abort();
      audio.removeAttribute("src");
      audio.load();
    },
  };
}
