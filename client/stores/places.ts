import { useEffect } from "react";
import { create } from "zustand";
import type { Place } from "@shared/geo/place";
import { useOffline } from "@/lib/connectivity";

interface Places {
  /** Undefined until loaded. */
  places?: Place[];
  failed?: boolean;
}

const usePlaceStore = create<Places>(() => ({}));

export function loadPlaces(): void {
  if (usePlaceStore.getState().places) return;
  import("@shared/geo/gazetteer").then(
    ({ PLACES }) => usePlaceStore.setState({ places: PLACES, failed: false }),
    () => usePlaceStore.setState({ failed: true }),
  );
}

/** Australia's suburbs and towns, loaded in the background by the first screen that wants them. */
export function usePlaces(): Places {
  const offline = useOffline();
  // A download that failed is tried again when the connection returns.
  useEffect(loadPlaces, [offline]);
  return usePlaceStore();
}
