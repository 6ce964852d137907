import { useEffect, useState } from "react";
import type { State } from "@shared/states";
import type { Fix } from "@/platform/location";
import { usePosition } from "./usePosition";

/** Coarser than this, a position is a guess from the network's address, which can be a state out. */
const COARSEST_KM = 20;

async function findState(fix: Fix): Promise<State | null> {
  const { stateAt } = await import("@shared/geo/stateAt");
  return stateAt(fix, fix.accuracyKm);
}

/** The state that the device is plainly in, when location is already allowed. Never prompts. */
export function useStateHere(): State | null {
  const { fix, stale } = usePosition();
  const usable = fix && !stale && fix.accuracyKm <= COARSEST_KM ? fix : null;
  const [state, setState] = useState<State | null>(null);
  useEffect(() => {
    if (usable) findState(usable).then(setState, () => setState(null));
  }, [usable]);
  return usable && state;
}
