import { create } from "zustand";
import { type Place, placeName } from "@shared/geo/place";
import type { State } from "@shared/states";
import type { Origin } from "@/components/map";
import { usePosition, type Whereabouts } from "@/hooks/usePosition";
import { askForPosition } from "@/stores/position";
import { useHomeState, useSettings } from "@/stores/settings";

/** What the member has asked the list to go by. */
export interface Choice {
  by: "location" | "place" | "state";
  place?: Place;
  state?: State;
}

/** Not stored: a suburb chosen on one trip would mislead on the next. */
export const useChoice = create<Choice>(() => ({ by: "location" }));

export const chooseLocation = (): void => useChoice.setState({ by: "location", place: undefined });
export const choosePlace = (place: Place): void => useChoice.setState({ by: "place", place });
export const chooseState = (state: State): void =>
  useChoice.setState({ by: "state", state, place: undefined });

/** With nowhere to measure from, lists the state whose prayer times are shown. A suburb elsewhere gives way to a trip. */
export function chooseStateInUse(): void {
  const { visitingState } = useSettings.getState();
  const { place } = useChoice.getState();
  if (place && (visitingState ?? place.state) === place.state) return;
  useChoice.setState({ by: "location", place: undefined, state: visitingState ?? undefined });
}

export function measureFromMe(): void {
  chooseLocation();
  void askForPosition();
}

/** From this error up, a position is called approximate. Phones that withhold the precise one give about 3 km. */
const APPROXIMATE_KM = 1;

export interface Basis extends Whereabouts, Choice {
  /** Listed from A to Z when there is no origin. */
  state: State;
  origin: Origin | null;
  /** "from your location", "from Parramatta NSW". */
  fromWhere: string;
}

export function useBasis(): Basis {
  const homeState = useHomeState();
  const { by, place, state = homeState } = useChoice();
  const position = usePosition();
  const { fix, stale } = position;
  const quality = stale ? "last known " : fix && fix.accuracyKm >= APPROXIMATE_KM ? "approximate " : "";
  return {
    ...position,
    by,
    place,
    state,
    origin: place ?? (by === "location" ? fix : null),
    fromWhere: place ? `from ${placeName(place)}` : `from your ${quality}location`,
  };
}
