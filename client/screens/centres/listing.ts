import { isInAustralia } from "@shared/geo/australia";
import { type Searchable, searchable, searchCentres } from "@shared/geo/centreSearch";
import { byDistance, distanceKm } from "@shared/geo/distance";
import type { Point } from "@shared/geo/point";
import { searchKey, sortKey } from "@shared/geo/searchText";
import type { Centre } from "@shared/schemas/centre";
import type { State } from "@shared/states";

export type Filter = "all" | "mosque" | "centre" | "friday" | "saved";

export const FILTERS: { value: Filter; label: string; none: string }[] = [
  { value: "all", label: "All", none: "No centres" },
  { value: "mosque", label: "Mosques", none: "No mosques" },
  { value: "centre", label: "Centres", none: "No community centres" },
  { value: "friday", label: "Friday prayer", none: "No centres with a Friday prayer" },
  { value: "saved", label: "Saved", none: "No saved centres" },
];

/** Ready to search, from A to Z whatever the database's own order. */
export function alphabetical(centres: readonly Centre[]): Searchable[] {
  return centres
    .map((centre) => ({ centre, key: sortKey(centre.name) }))
    .sort((a, b) => (a.key < b.key ? -1 : +(a.key > b.key)))
    .map(({ centre }) => searchable(centre));
}

export function nearestFirst(entries: readonly Searchable[], origin: Point): Searchable[] {
  return byDistance(
    entries.map((entry) => ({ lat: entry.centre.lat, lng: entry.centre.lng, entry })),
    origin,
  ).map(({ entry }) => entry);
}

export interface Request {
  text: string;
  filter: Filter;
  savedIds: readonly string[];
  /** The state to keep to, when there is nowhere to measure from. */
  state: State | null;
}

export interface Listing {
  centres: Centre[];
  /** The one state listed. A search, and the saved centres, cover them all. */
  within: State | null;
  searching: boolean;
}

export function listCentres(
  entries: readonly Searchable[],
  { text, filter, savedIds, state }: Request,
): Listing {
  const searching = searchKey(text) !== "";
  const within = searching || filter === "saved" ? null : state;
  const passes = (centre: Centre): boolean => {
    if (filter === "friday") return centre.fridayTime !== null;
    return filter === "saved" ? savedIds.includes(centre.id) : filter === "all" || centre.kind === filter;
  };
  const found = searching ? searchCentres(entries, text) : entries.map(({ centre }) => centre);
  const centres = found.filter((centre) => (!within || centre.state === within) && passes(centre));
  return { centres, within, searching };
}

const FEW = 3;
/** Beyond the nearest, a centre is framed only if it is in the same city, or not much further off. */
const SAME_CITY_KM = 60;

/** What the map opens on: the member and the nearest few, or else all that is listed. */
export function pointsToFrame({ centres, searching }: Listing, origin: Point | null): Point[] {
  if (!origin || !isInAustralia(origin) || searching) return centres;
  const reach = Math.max(SAME_CITY_KM, 1.5 * distanceKm(origin, centres[0] ?? origin));
  return [origin, ...centres.slice(0, FEW).filter((centre) => distanceKm(origin, centre) <= reach)];
}
