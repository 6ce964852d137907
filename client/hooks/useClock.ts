import { useIsFocused } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";
import { AppState, type NativeEventSubscription } from "react-native";

interface Watcher {
  step: number;
  /** The whole steps that had passed when it was last told. */
  count: number;
  notify(): void;
}

// One timer serves every watcher, so a countdown and the name above it change in the same frame,
// even when the device has slept or its clock has been set.
const watchers = new Set<Watcher>();
let timer: ReturnType<typeof setTimeout> | undefined;
let foreground: NativeEventSubscription | undefined;

function run(status: string = AppState.currentState): void {
  clearTimeout(timer);
  if (status === "background" || watchers.size === 0) return;
  const now = Date.now();
  const due = [...watchers].filter(({ step, count }) => Math.floor(now / step) !== count);
  timer = setTimeout(() => run(), Math.min(...[...watchers].map(({ step }) => step - (now % step))));
  for (const watcher of due) {
    watcher.count = Math.floor(now / watcher.step);
    watcher.notify();
  }
}

function everyStep(step: number, notify: () => void): () => void {
  const watcher = { step, count: NaN, notify };
  if (watchers.size === 0) foreground = AppState.addEventListener("change", run);
  watchers.add(watcher);
  run();
  return () => {
    watchers.delete(watcher);
    if (watchers.size > 0) return;
    clearTimeout(timer);
    foreground?.remove();
  };
}

/**
 * A value read from the time, on each whole `step` of milliseconds. The caller re-renders only when the value
 * changes, and no timer runs while its screen is hidden or the app is in the background.
 */
export function useClock<T extends string | number | boolean | null>(
  step: number,
  read: (now: number) => T,
): T {
  const focused = useIsFocused();
  const subscribe = useCallback(
    (notify: () => void) => (focused ? everyStep(step, notify) : () => undefined),
    [focused, step],
  );
  return useSyncExternalStore(subscribe, () => read(Math.floor(Date.now() / step) * step));
}

export function useNow(step: number): number {
  return useClock(step, (now) => now);
}
