import type { State } from "../states";
import type { Point } from "./point";

/** A suburb or town. Lists of them run from the best known to the least. */
export interface Place extends Point {
  name: string;
  state: State;
  postcodes: string[];
  /** The map zoom from which it is named. */
  zoom: number;
  key: string;
}

/** As bundled: for each zoom and state, rows of name, latitude, longitude and any postcodes. */
export type PlaceGroup = [zoom: number, state: State, rows: [string, number, number, ...string[]][]];

export const CAPITAL_ZOOM = 2;

export function placeName({ name, state }: Place): string {
  return `${name} ${state}`;
}
