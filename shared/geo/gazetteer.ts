import type { Place, PlaceGroup } from "./place";
import groups from "./places.generated.json";
import { searchKey } from "./searchText";

/** Large: the app imports this module lazily. */
export const PLACES: Place[] = (groups as PlaceGroup[]).flatMap(([zoom, state, rows]) =>
  rows.map(([name, lat, lng, ...postcodes]) => ({
    name,
    state,
    lat,
    lng,
    postcodes,
    zoom,
    key: searchKey(name),
  })),
);
