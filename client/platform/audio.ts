import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import type { Sound, SoundPhase, SoundReport, Track } from "./audio.types";

function phaseOf({ didJustFinish, playing, isBuffering, timeControlStatus }: AudioStatus): SoundPhase {
  if (didJustFinish) return "ended";
  if (timeControlStatus === "paused") return "paused";
  return playing && !isBuffering ? "playing" : "waiting";
}

function takeAudioSession(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "doNotMix",
  });
}

/** Starts a track, which goes on in the background with controls on the lock screen. */
export function startSound({ uri, title, startAt, speed }: Track, report: SoundReport): Sound {
  const audioMode = takeAudioSession();
  const player = createAudioPlayer({ uri });
  // iOS cannot seek in a file that has not loaded, so what is asked for before then waits here.
  const wanted = { position: startAt, playing: true };
  let heeded = false;
  let stage: "loading" | "seeking" | "ready" | "released" = "loading";
  // Without a tolerance of zero, iOS may land far from the position.
  const seekExactly = (position: number): Promise<void> => player.seekTo(position, 0, 0);

  async function begin(): Promise<void> {
    stage = "seeking";
    await Promise.all([audioMode, seekExactly(wanted.position)]);
    if (stage !== "seeking") return;
    stage = "ready";
    player.setActiveForLockScreen(true, { title }, { showSeekBackward: true, showSeekForward: true });
    if (wanted.playing) player.play();
  }

  function phaseNow(status: AudioStatus): SoundPhase {
    if (!status.isBuffering && status.playing === wanted.playing) heeded = true;
    // While it buffers, Android goes on reporting what it was doing before the last play or pause.
    if (status.isBuffering && !heeded && !status.didJustFinish) return wanted.playing ? "waiting" : "paused";
    return phaseOf(status);
  }

  const updates = player.addListener("playbackStatusUpdate", (status) => {
    if (status.error) report("failed");
    else if (stage === "ready")
      report(phaseNow(status), { position: status.currentTime, duration: status.duration });
    else if (stage === "loading" && status.isLoaded)
      begin().catch(() => stage !== "released" && report("failed"));
  });
  const setSpeed = (rate: number): void => player.setPlaybackRate(rate, "high");
  setSpeed(speed);

  return {
    setSpeed,
    play() {
      wanted.playing = true;
      heeded = false;
      if (stage !== "ready") return;
      // Live TV leaves iOS's session mixing with other apps, and such a session has no lock screen controls.
      takeAudioSession().catch(console.error);
      player.play();
    },
    pause() {
      wanted.playing = false;
      heeded = false;
      player.pause();
    },
    seek(position) {
      wanted.position = position;
      if (stage !== "loading") void seekExactly(position);
    },
    release() {
      stage = "released";
      updates.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
    },
  };
}
