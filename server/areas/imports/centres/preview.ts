import { stateAt } from "@shared/geo/stateAt";
import { formatNumber } from "@shared/numbers";
import type { Centre } from "@shared/schemas/centre";
import {
  IMPORT_LIMITS,
  type ImportedCentre,
  type Preview,
  type SheetChoices,
} from "@shared/schemas/importPreview";
import type { Db } from "../../../db/database";
import { centres } from "../../../db/schema";
import { groupBy, type Placed, sortProblems, withoutRepeats } from "../sheets/repeats";
import { firstFew, placeText, quoted, refused } from "../sheets/sheet";
import { readTable } from "../sheets/table";
import { centreKind } from "./headings";
import { addressKey, isSame, matchCentres, nameKey } from "./matching";
import { type CentreCells, readCentre } from "./rows";

/** An Australian number that a spreadsheet took for a quantity. */
const LOST_ZERO = /^[2-478]\d{8}$/;

/** What the file has no column for stays as it is published. */
function merged(item: ImportedCentre, cells: CentreCells, before: Centre | undefined): ImportedCentre {
  const lostZero = LOST_ZERO.test(item.phone ?? "") && item.phone !== before?.phone;
  const phone = lostZero ? `0${item.phone}` : item.phone;
  if (!before) return { ...item, phone, version: 0 };
  return {
    ...item,
    kind: cells.kind === undefined ? before.kind : item.kind,
    fridayTime:
      cells.fridayTime === undefined || cells.fridayTime === before.fridayTime
        ? before.fridayTime
        : item.fridayTime,
    phone: cells.phone === undefined ? before.phone : phone,
    version: before.version,
  };
}

function listed(opening: string, texts: string[]): string[] {
  return texts.length > 0 ? [`${opening}: ${firstFew(texts)}.`] : [];
}

const rowText = ({ item, place }: Placed<ImportedCentre>): string =>
  `${quoted(item.name)} in ${placeText(place)}`;

/** About ten metres. */
const spot = ({ lat, lng }: ImportedCentre): string => `${lat.toFixed(4)},${lng.toFixed(4)}`;

/** A renamed or respelt centre would otherwise be added beside itself. */
function doubleWarnings(
  added: Placed<ImportedCentre>[],
  unmatched: Centre[],
  all: ImportedCentre[],
): string[] {
  const bySpot = groupBy(unmatched, spot);
  const byName = groupBy(unmatched, nameKey);
  const namesakes = groupBy(all, nameKey);
  const doubles = added.flatMap((row) => {
    const key = nameKey(row.item);
    const like = bySpot.get(spot(row.item))?.[0] ?? byName.get(key)?.[0];
    if (like) return `${rowText(row)} is like the published ${quoted(like.name)}`;
    return namesakes.get(key)?.[1] ? `${rowText(row)} shares its name and suburb with another row` : [];
  });
  return listed("These will be added, but may be doubles", doubles);
}

function stateWarnings(rows: Placed<ImportedCentre>[]): string[] {
  const strays = rows.flatMap((row) => {
    const found = stateAt(row.item) ?? row.item.state;
    return found === row.item.state ? [] : `${rowText(row)} says ${row.item.state} but lies in ${found}`;
  });
  return listed("Check the state or the coordinates", strays);
}

export async function previewCentres(
  db: Db,
  bytes: Buffer,
  choices: SheetChoices,
): Promise<Preview<ImportedCentre>> {
  const isEntry = (cells: CentreCells): boolean => Object.values(cells).filter(Boolean).length >= 2;
  const { rows, findings } = await readTable(bytes, centreKind, choices, isEntry);
  if (rows.length > IMPORT_LIMITS.centres)
    throw refused(
      `This file has more than ${formatNumber(IMPORT_LIMITS.centres)} centres. Import it in parts.`,
    );

  const cellsAt = new Map(rows.map(({ place, values }) => [place, values]));
  const read = rows.flatMap(({ place, values }) => {
    const item = readCentre(values);
    if (typeof item !== "string") return [{ place, item }];
    findings.problems.push({ ...place, message: item });
    return [];
  });
  const distinct = withoutRepeats(read, findings, addressKey, ({ name }) => quoted(name));
  const published = await db.select().from(centres);
  const matches = matchCentres(
    distinct.map(({ item }) => item),
    published,
  );

  const outcomes = distinct.map(({ place, item }, index) => {
    const [before, cells] = [matches[index], cellsAt.get(place) ?? {}];
    return { index, place, before, cells, written: item, item: merged(item, cells, before) };
  });
  const items = outcomes.map(({ item }) => item);
  const changed = outcomes.filter(({ before, item }) => !before || !isSame(before, item));
  const added = changed.filter(({ before }) => !before);
  const matched = new Set(matches);

  if (added.some(({ cells }) => cells.kind === undefined))
    findings.warnings.push(
      "There is no Kind column, so a new row is a mosque only if its name says mosque or masjid.",
    );
  findings.warnings.push(
    ...stateWarnings(changed),
    ...doubleWarnings(
      added,
      published.filter((centre) => !matched.has(centre)),
      items,
    ),
  );
  const restored = outcomes.filter(({ item, written }) => item.phone === `0${written.phone}`);
  findings.notes.push(
    ...listed(
      "A phone number's leading 0, which spreadsheets drop, was put back",
      restored.map(({ place }) => placeText(place)),
    ),
  );
  sortProblems(findings);
  return {
    ...findings,
    items,
    changes: changed.map(({ index, before }) => ({ index, before: before ?? null })),
  };
}
