import { useIsFocused } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";
import { AppState } from "react-native";

function everyStep(step: number, notify: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const run = (status: string): void => {
    clearTimeout(timer);
    if (status === "background") return;
    notify();
    timer = setTimeout(() => run(AppState.currentState), step - (Date.now() % step));
  };
  const foreground = AppState.addEventListener("change", run);
  run(AppState.currentState);
  return () => {
    clearTimeout(timer);
    foreground.remove();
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
