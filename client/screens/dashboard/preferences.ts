import type { State } from "@shared/states";
import { deviceStore } from "@/lib/deviceStore";

interface Preferences {
  homeEventsOnly: boolean;
  /** The state whose times were offered to a traveller, and turned down. */
  declinedState: State | null;
}

export const usePreferences = deviceStore<Preferences>("dashboard", {
  homeEventsOnly: false,
  declinedState: null,
});
