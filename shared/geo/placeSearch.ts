import type { Place } from "./place";
import { readSearch, searchKey, withOneSlip } from "./searchText";

const MOST = 10;

function hasTag(place: Place, tag: string): boolean {
  return place.postcodes.includes(tag) || place.state.toLowerCase() === tag;
}

/** By name or postcode, with any state: whole names first, then beginnings, then parts, and failing those, slips. */
export function searchPlaces(places: readonly Place[], text: string, forgiving = true): Place[] {
  const { whole, words, tags } = readSearch(text);
  if (whole.length < 2) return [];
  if (/^\d{2,3}$/.test(whole))
    return places.filter(({ postcodes }) => postcodes.some((code) => code.startsWith(whole))).slice(0, MOST);

  // A state's code alone is taken as the start of a name, as in "Vic" or "Wa".
  const codeAlone = words.length === 0 && !/\d/.test(whole);
  const key = codeAlone ? whole : searchKey(words.join(""));
  const pool = codeAlone ? places : places.filter((place) => tags.every((tag) => hasTag(place, tag)));
  const holding = pool.filter((place) => place.key.includes(key));
  // A whole name outranks all but the best known of longer ones: "Parra" means Parramatta before Para.
  const obscurity = (place: Place): number => place.zoom - (place.key === key ? 5.5 : 0);
  const found = new Set([
    // "Mount Wa" is on its way to Mount Waverley.
    ...(tags.length > 0 && !holding.some((place) => place.key === key)
      ? places.filter((place) => place.key.startsWith(whole))
      : []),
    ...holding.filter((place) => place.key.startsWith(key)).sort((a, b) => obscurity(a) - obscurity(b)),
    ...(key.length >= 4 ? holding : []),
  ]);
  if (found.size > 0 || !forgiving) return [...found].slice(0, MOST);

  const slipped = new RegExp(`^${withOneSlip(key)}`);
  return pool.filter((place) => slipped.test(place.key)).slice(0, MOST);
}
