import type { Timetable } from "@shared/schemas/prayerDay";
import type { State } from "@shared/states";
import { nextPrayer } from "@shared/time/nextPrayer";
import { offlineRange } from "@shared/time/offlineRange";
import { DEVICE_FORMAT, REPLY_PREFIX, type StoredReply, storeKey } from "@/lib/deviceFormat";
import { timetableKey } from "@/queries/keys";
import type { Settings } from "@/stores/settings";

// In a browser, AsyncStorage is localStorage under the same keys.
function read<T>(key: string): T | null {
  return JSON.parse(localStorage.getItem(key) ?? "null") as T | null;
}

const replyKey = (state: State): string => REPLY_PREFIX + JSON.stringify(timetableKey(state));

/** Throws unless it has a timetable's shape. */
function reachesToday(timetable: Timetable): boolean {
  return nextPrayer(timetable, Date.now()).kind !== "unknown";
}

export function storedSettings(): Partial<Settings> {
  const stored = read<{ version: number; state: Partial<Settings> }>(storeKey("settings"));
  return stored?.version === DEVICE_FORMAT ? stored.state : {};
}

export function storedTimetable(state: State): StoredReply<Timetable> | undefined {
  const stored = read<StoredReply<Timetable>>(replyKey(state));
  return stored && reachesToday(stored.data) ? stored : undefined;
}

export async function fetchTimetable(state: State): Promise<StoredReply<Timetable>> {
  const updatedAt = Date.now();
  const reply = await fetch(`/api/prayer-days?${new URLSearchParams({ state, ...offlineRange(updatedAt) })}`);
  const data = (await reply.json()) as Timetable;
  if (!reply.ok || !reachesToday(data)) throw new Error("The reply is not a timetable for today");
  return { updatedAt, data };
}

/** As the app would, so that its first frame has the timetable too. */
export function storeTimetable(state: State, reply: StoredReply<Timetable>): void {
  localStorage.setItem(replyKey(state), JSON.stringify(reply));
}
