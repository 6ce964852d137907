import type { Centre } from "../schemas/centre";
import { readSearch, searchKey, withOneSlip } from "./searchText";

export interface Searchable {
  centre: Centre;
  /** The name and the suburb. */
  key: string;
  tags: string[];
}

/** Done once for a list, so that a keystroke only compares. */
export function searchable(centre: Centre): Searchable {
  const postcode = /\b\d{4}\b(?=\D*$)/.exec(centre.addressText) ?? [];
  return {
    centre,
    key: `${searchKey(centre.name)}  ${searchKey(centre.suburb)}`,
    tags: [centre.state.toLowerCase(), ...postcode],
  };
}

/** Those that match, in the order given. Slips are forgiven only when nothing matches without. */
export function searchCentres(entries: readonly Searchable[], text: string): Centre[] {
  const { whole, words, tags } = readSearch(text);
  const matching = (patternOf: (key: string) => string): Centre[] => {
    const phrase = new RegExp(patternOf(whole));
    const parts = words.map((word) => new RegExp(patternOf(word)));
    const hasEveryPart = (entry: Searchable): boolean =>
      tags.every((tag) => entry.tags.includes(tag)) && parts.every((part) => part.test(entry.key));
    return entries
      .filter((entry) => phrase.test(entry.key) || hasEveryPart(entry))
      .map(({ centre }) => centre);
  };
  const exact = matching((key) => key);
  return exact.length > 0 ? exact : matching(withOneSlip);
}
