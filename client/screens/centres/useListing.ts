import { useEffect, useMemo } from "react";
import { clockState } from "@shared/geo/clockState";
import type { Centre } from "@shared/schemas/centre";
import { keepClocksOf } from "@/queries/centres";
import { useSavedCentres } from "@/stores/savedCentres";
import type { Basis } from "./basis";
import { alphabetical, type Filter, listCentres, type Listing, nearestFirst } from "./listing";

/** Each step is kept apart, so that a keystroke neither sorts nor measures. */
export function useListing(
  centres: Centre[] | undefined,
  { origin, state }: Basis,
  text: string,
  filter: Filter,
): Listing {
  const savedIds = useSavedCentres(({ ids }) => ids);
  const entries = useMemo(() => alphabetical(centres ?? []), [centres]);
  const ordered = useMemo(() => (origin ? nearestFirst(entries, origin) : entries), [entries, origin]);

  useEffect(() => {
    const states = centres?.flatMap((centre) => (centre.fridayTime && clockState(centre)) || []);
    keepClocksOf([...new Set(states)]);
  }, [centres]);

  return useMemo(
    () => listCentres(ordered, { text, filter, savedIds, state: origin ? null : state }),
    [ordered, text, filter, savedIds, origin, state],
  );
}
