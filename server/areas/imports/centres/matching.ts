import type { Centre } from "@shared/schemas/centre";
import type { ImportedCentre } from "@shared/schemas/importPreview";
import { groupBy } from "../sheets/repeats";

export const CENTRE_COLUMNS = [
  "name",
  "kind",
  "state",
  "suburb",
  "addressText",
  "lat",
  "lng",
  "fridayTime",
  "phone",
] as const;

/** Letter case, spacing and punctuation do not make another centre. */
function bare(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\s\p{P}]/gu, "");
}

export function nameKey({ name, suburb, state }: ImportedCentre): string {
  return [bare(name), bare(suburb), state].join("/");
}

export function addressKey(centre: ImportedCentre): string {
  return `${nameKey(centre)}/${bare(centre.addressText)}`;
}

export function isSame(a: ImportedCentre, b: ImportedCentre): boolean {
  return CENTRE_COLUMNS.every((column) => a[column] === b[column]);
}

/** The published centre that each item is: the one of that name, suburb and state. Among namesakes, the address decides. */
export function matchCentres(items: ImportedCentre[], published: Centre[]): (Centre | undefined)[] {
  const byAddress = groupBy(published, addressKey);
  const byName = groupBy(published, nameKey);
  const namesakes = groupBy(items, nameKey);
  return items.map((item) => {
    const atAddress = byAddress.get(addressKey(item));
    if (atAddress) return atAddress.find((centre) => isSame(centre, item)) ?? atAddress[0];
    const named = byName.get(nameKey(item));
    return named?.length === 1 && namesakes.get(nameKey(item))?.length === 1 ? named[0] : undefined;
  });
}
