import type { Findings } from "@shared/schemas/importPreview";
import { firstFew, type Place, placeText } from "./sheet";

export interface Placed<Item> {
  place: Place;
  item: Item;
}

export function groupBy<T>(list: T[], keyOf: (each: T) => string): Map<string, [T, ...T[]]> {
  const groups = new Map<string, [T, ...T[]]>();
  for (const each of list) {
    const key = keyOf(each);
    if (!groups.get(key)?.push(each)) groups.set(key, [each]);
  }
  return groups;
}

/** Rows about one thing count once if they agree. If they do not, none is trusted. */
export function withoutRepeats<Item>(
  rows: Placed<Item>[],
  findings: Findings,
  keyOf: (item: Item) => string,
  nameOf: (item: Item) => string,
): Placed<Item>[] {
  const copies: Place[] = [];
  const kept = [...groupBy(rows, ({ item }) => keyOf(item)).values()].flatMap((group) => {
    const [first, ...rest] = group;
    const rival = rest.find(({ item }) => JSON.stringify(item) !== JSON.stringify(first.item));
    if (!rival) {
      for (const { place } of rest) copies.push(place);
      return [first];
    }
    for (const each of group) {
      const other = placeText((each === first ? rival : first).place);
      findings.problems.push({
        ...each.place,
        message: `${nameOf(each.item)} is also in ${other}, and its rows do not agree.`,
      });
    }
    return [];
  });
  if (copies.length > 0)
    findings.warnings.push(
      `Counted once, as exact repeats of earlier rows: ${firstFew(copies.map(placeText))}.`,
    );
  return kept;
}

/** In the file's order, whichever step found them. */
export function sortProblems({ problems, layout }: Findings): void {
  const sheetAt = ({ sheet }: Place): number =>
    sheet === undefined ? 0 : (layout?.sheets.indexOf(sheet) ?? 0);
  problems.sort((a, b) => sheetAt(a) - sheetAt(b) || a.row - b.row);
}
