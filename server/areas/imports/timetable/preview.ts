import { LIMITS } from "@shared/limits";
import { formatCount, formatNumber } from "@shared/numbers";
import { PRAYER_NAMES, PRAYERS } from "@shared/prayers";
import type { Findings, TimetableChoices, TimetablePreview } from "@shared/schemas/importPreview";
import { orderProblems, type PrayerDay } from "@shared/schemas/prayerDay";
import type { State } from "@shared/states";
import { formatFullDay } from "@shared/time/format";
import { addDays, DAY } from "@shared/time/wallClock";
import { DATE_ORDER_NAMES, type DateOrder, MONTH_NAMES } from "@shared/typed/date";
import type { Db } from "../../../db/database";
import { groupBy, type Placed, sortProblems, withoutRepeats } from "../sheets/repeats";
import { firstFew, quoted, refused } from "../sheets/sheet";
import { readTable, type Table } from "../sheets/table";
import { lastMonthNamed, likeliestOrder, readDateCell, readMonthCaption } from "./dateCells";
import { readDays } from "./days";
import { type Field, isCongregation, timetableKind } from "./headings";
import { changesOf } from "./published";
import { checkAgainstSun } from "./sun";
import { looksLikeTime } from "./times";

/** A row with a date or with some times. A lone first of the month is a title that Excel turned into a date. */
function isEntry(values: Partial<Record<Field, string>>): boolean {
  const times = PRAYERS.flatMap((prayer) => values[prayer] || []);
  if (times.filter(looksLikeTime).length >= 3) return true;
  const date = values.date ?? "";
  const isAlone = Object.values(values).filter(Boolean).length === 1;
  return readDateCell(date, "dmy") !== null && !(isAlone && readMonthCaption(date));
}

function settleDateOrder({ rows, header, findings }: Table<Field>, chosen?: DateOrder): DateOrder | null {
  const cells = rows.map(({ values }) => values.date ?? "");
  const found = likeliestOrder(cells);
  if (!found) return null;
  if (chosen || found.order === "dmy") return chosen ?? "dmy";
  const dates = `Dates such as ${quoted(cells[1] ?? "")}`;
  if (found.inDoubt) {
    findings.needs.push("dateOrder");
    findings.problems = [{ ...header, message: `${dates} may have the month first. Choose the date order.` }];
    return null;
  }
  findings.warnings.push(`${dates} were read as ${DATE_ORDER_NAMES[found.order].toLowerCase()}.`);
  return found.order;
}

function congregationWarnings({ layout }: Findings): string[] {
  return PRAYERS.flatMap((prayer) => {
    const column = layout?.columns.find(({ letter }) => letter === layout.mapping[prayer]);
    if (!column || !isCongregation(column.heading)) return [];
    return `${PRAYER_NAMES[prayer].name} is set to ${quoted(column.heading)}, a congregation column. Members need the start times.`;
  });
}

/** A chosen month or year that the file's own title contradicts. */
function titleWarnings({ rows }: Table<Field>, first: PrayerDay | undefined): string[] {
  const title = lastMonthNamed(rows[0]?.captions ?? []);
  const written = readDateCell(rows[0]?.values.date ?? "", "dmy");
  if (!title || !first || written?.year) return [];
  const [year, month] = first.date.split("-").map(Number);
  const monthAgrees = title.month === month || written?.month || rows[0]?.values.month;
  if (monthAgrees && (title.year ?? year) === year) return [];
  const named = `${MONTH_NAMES[title.month - 1]} ${title.year ?? ""}`.trim();
  return [`The file's title says ${named}, but its first day was read as ${formatFullDay(first.date)}.`];
}

function gapWarnings(state: State, days: Placed<PrayerDay>[]): string[] {
  let missing = 0;
  const gaps = days.flatMap(({ item }, index) => {
    const before = days[index - 1]?.item.date ?? item.date;
    const count = (Date.parse(item.date) - Date.parse(before)) / DAY - 1;
    if (count <= 0) return [];
    missing += count;
    return [{ before, count }];
  });
  if (gaps.length === 0) return [];
  const texts = gaps.map(({ before, count }) =>
    count === 1 ? formatFullDay(addDays(before, 1)) : `${count} from ${formatFullDay(addDays(before, 1))}`,
  );
  return [`${state} is missing ${formatCount(missing, "day")}: ${firstFew(texts, 3)}.`];
}

export async function previewTimetable(
  db: Db,
  bytes: Buffer,
  choices: TimetableChoices,
): Promise<TimetablePreview> {
  const table = await readTable(bytes, timetableKind, choices, isEntry);
  const { findings } = table;
  if (table.rows.length > LIMITS.prayerDaysPerWrite)
    throw refused(
      `This file has more than ${formatNumber(LIMITS.prayerDaysPerWrite)} days. Import it in parts.`,
    );

  const dateOrder = settleDateOrder(table, choices.dateOrder);
  const read = findings.needs.length > 0 ? [] : readDays(table, choices, dateOrder ?? "dmy");
  const days = withoutRepeats(
    read,
    findings,
    ({ state, date }) => state + date,
    ({ state, date }) => `${state} on ${formatFullDay(date)}`,
  );
  findings.warnings.push(...congregationWarnings(findings), ...titleWarnings(table, read[0]?.item));

  const items: PrayerDay[] = [];
  const conversions: string[] = [];
  for (const ofState of groupBy(days, ({ item }) => item.state).values()) {
    const { state } = ofState[0].item;
    ofState.sort((a, b) => (a.item.date < b.item.date ? -1 : 1));
    const checked = checkAgainstSun(state, ofState, choices.convert === "true");
    if (checked.conversion) conversions.push(checked.conversion);
    findings.warnings.push(...checked.warnings, ...gapWarnings(state, ofState));
    for (const { place, item } of checked.days) {
      // Converting can push a late Isha past midnight.
      const [problem] = orderProblems(item);
      if (problem) findings.problems.push({ ...place, message: `${problem.message}.` });
      else items.push(item);
    }
  }
  const conversion = conversions.join(" ") || null;
  if (conversion && choices.convert !== "true") findings.warnings.unshift(conversion);
  sortProblems(findings);
  return { ...findings, items, changes: await changesOf(db, items), dateOrder, conversion };
}
