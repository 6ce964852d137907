import type { Podcast } from "@shared/schemas/publication";
import { deviceStore } from "@/lib/deviceStore";
import { mediaUrl } from "@/lib/links";
import { startSound } from "@/platform/audio";
import type { Sound, SoundReport } from "@/platform/audio.types";
import { type NowPlaying, useNowPlaying } from "@/stores/nowPlaying";
import { episodeShelf } from "./downloads";

export const SPEEDS = [1, 1.25, 1.5];

/** Positions are in seconds, by episode id. */
export const useListening = deviceStore<{ speed: number; positions: Record<string, number> }>("listening", {
  speed: 1,
  positions: {},
});

const SAVE_EVERY_SEC = 5;
/** Players wait for ever on a connection that has gone quiet. */
const STALL_MS = 30_000;

let sound: Sound | undefined;
/** Goes up whenever a sound is let go, so that a start which was overtaken can tell. */
let turn = 0;
let stall: ReturnType<typeof setTimeout> | undefined;

const current = (): NowPlaying | null => useNowPlaying.getState().current;
const savedPosition = (id: string): number => useListening.getState().positions[id] ?? 0;

function savePosition(id: string, position: number): void {
  useListening.setState(({ positions: { [id]: _old, ...others } }) => ({
    positions: position > 0 ? { ...others, [id]: position } : others,
  }));
}

function letGo(): void {
  turn++;
  sound?.release();
  sound = undefined;
  clearTimeout(stall);
}

function show(change: Partial<NowPlaying>): void {
  const before = current();
  if (!before) return;
  const after = { ...before, ...change };
  useNowPlaying.setState({ current: after });
  const unsaved = Math.abs(after.position - savedPosition(after.episode.id));
  if (unsaved > (after.phase === "playing" ? SAVE_EVERY_SEC : 0))
    savePosition(after.episode.id, after.position);
  if (after.phase === before.phase) return;
  clearTimeout(stall);
  if (after.phase === "waiting") stall = setTimeout(() => show({ phase: "failed" }), STALL_MS);
  if (after.phase === "failed") letGo();
}

function stop(): void {
  show({ phase: "paused" });
  letGo();
  useNowPlaying.setState({ current: null });
}

function pause(): void {
  if (current()?.phase === "failed") return;
  if (sound) sound.pause();
  else letGo();
  show({ phase: "paused" });
}

const hear: SoundReport = (phase, times) => {
  if (phase === "ended") {
    show({ position: 0 });
    stop();
  } else if (phase === "failed" || !times) show({ phase });
  // A file of unknown length reports zero or infinity, and then the published length stands.
  else
    show({
      phase,
      ...(times.duration > 0 && times.duration < Infinity ? times : { position: times.position }),
    });
};

async function start(episode: Podcast): Promise<void> {
  stop();
  const ownTurn = turn;
  const controls = { play: () => play(episode), pause, stop };
  const position = savedPosition(episode.id);
  useNowPlaying.setState({
    current: { episode, phase: "paused", position, duration: episode.durationSec, ...controls },
  });
  show({ phase: "waiting" });
  const uri = (await episodeShelf.open(episode.id)) ?? mediaUrl(episode.audioUrl);
  if (turn !== ownTurn) return;
  const { speed } = useListening.getState();
  sound = startSound({ uri, title: episode.title, startAt: savedPosition(episode.id), speed }, hear);
}

/** Plays an episode from where it was left: its download if there is one, and otherwise over the network. */
export function play(episode: Podcast): void {
  if (!sound || current()?.episode.id !== episode.id) return void start(episode).catch(() => hear("failed"));
  sound.play();
  show({ phase: "waiting" });
}

/** For an episode that is not playing, this sets where it will start. */
export function seek({ id }: Podcast, position: number): void {
  savePosition(id, position);
  if (current()?.episode.id !== id) return;
  sound?.seek(position);
  show({ position });
}

export function setSpeed(speed: number): void {
  useListening.setState({ speed });
  sound?.setSpeed(speed);
}
