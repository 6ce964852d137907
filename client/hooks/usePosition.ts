import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { AppState } from "react-native";
import { MINUTE } from "@shared/time/wallClock";
import type { Fix } from "@/platform/location";
import { isStale, type LocationStatus, refreshPosition, usePositionStore } from "@/stores/position";
import { useClock } from "./useClock";

export interface Whereabouts {
  status: LocationStatus;
  fix: Fix | null;
  stale: boolean;
}

/** Where the device is, if that is already allowed. Checked again on each return to the screen or the app. */
export function usePosition(): Whereabouts {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    refreshPosition();
    const returns = AppState.addEventListener("change", (state) => state === "active" && refreshPosition());
    return () => returns.remove();
  }, [focused]);

  const { status, fix } = usePositionStore();
  const stale = useClock(MINUTE, (now) => fix !== null && isStale(fix, now));
  return { status, fix, stale };
}
