import type { State } from "../states";
import type { Point } from "./point";

/**
 * The state whose clocks a place keeps. Broken Hill keeps South Australia's.
 * Null for the outer islands and the Eucla district, whose clocks are their own.
 */
export function clockState({ state, lat, lng }: Point & { state: State }): State | null {
  if (lng < 112 || lng > 155) return null;
  if (state === "WA" && lng > 125.5 && lat < -31.3) return null;
  return state === "NSW" && lng < 142 && lat > -32.6 && lat < -31.3 ? "SA" : state;
}
