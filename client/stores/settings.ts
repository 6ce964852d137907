import type { State } from "@shared/states";
import { deviceStore } from "@/lib/deviceStore";

export type Appearance = "auto" | "light" | "dark";

export interface Settings {
  /** Null until onboarding is done. */
  homeState: State | null;
  /** The state whose times a travelling member is looking at. */
  visitingState: State | null;
  appearance: Appearance;
}

export const useSettings = deviceStore<Settings>("settings", {
  homeState: null,
  visitingState: null,
  appearance: "auto",
});

export function useHomeState(): State {
  const homeState = useSettings((settings) => settings.homeState);
  if (homeState === null) throw new Error("Screens are shown only after onboarding");
  return homeState;
}

/** The state that the countdown and the reminders follow. */
export function useStateInUse(): State {
  const homeState = useHomeState();
  return useSettings((settings) => settings.visitingState) ?? homeState;
}

export function setHomeState(homeState: State): void {
  useSettings.setState({ homeState, visitingState: null });
}

export function visitState(state: State | null): void {
  useSettings.setState(({ homeState }) => ({ visitingState: state === homeState ? null : state }));
}

export function setAppearance(appearance: Appearance): void {
  useSettings.setState({ appearance });
}
