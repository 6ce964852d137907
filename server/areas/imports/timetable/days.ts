import { date as dateRule } from "@shared/schemas/common";
import type { Need, TimetableChoices } from "@shared/schemas/importPreview";
import type { PrayerDay } from "@shared/schemas/prayerDay";
import type { State } from "@shared/states";
import { formatFullDay } from "@shared/time/format";
import {
  type DateOrder,
  MONTH_NAMES,
  readWeekday,
  readYear,
  realDate,
  WEEKDAY_NAMES,
} from "@shared/typed/date";
import type { Placed } from "../sheets/repeats";
import { cellProblem, placeText } from "../sheets/sheet";
import { A_STATE, readState } from "../sheets/stateCell";
import type { Table, TableRow } from "../sheets/table";
import { lastMonthNamed, type Month, plainNumber, readDateCell, readMonthCell } from "./dateCells";
import type { Field } from "./headings";
import { readTimes } from "./times";

type Row = TableRow<Field>;

interface Day extends Required<Month> {
  day: number;
}

/** What is known of a row from outside its own cells. */
interface Setting {
  choices: TimetableChoices;
  order: DateOrder;
  /** The month that the title or sheet above it names, where several are named. */
  section?: Month;
  /** The same state's row before. */
  previous?: Day;
}

interface Dated extends Day {
  weekday?: number;
  /** It was taken to be in the month or year after the row before. */
  carriedOver: boolean;
}

const isLastOfMonth = ({ year, month, day }: Day): boolean => !realDate(year, month, day + 1);

/** A row's date, a choice that it needs, or what is wrong with it. */
function dateOf({ values }: Row, { choices, order, section, previous }: Setting): Dated | Need[] | string {
  const parts = readDateCell(values.date ?? "", order);
  if (!parts) return cellProblem("Date", values.date ?? "", "a date, such as 3/4/2027 or 3 Apr 2027");
  const { day } = parts;

  const ownMonth = readMonthCell(values.month ?? "");
  const ownYear = parts.year ?? readYear(plainNumber(values.year ?? "")) ?? ownMonth?.year;
  // An empty Month cell is the lower part of a merged one only while the days run on.
  const runsOn = values.month === "" && previous?.day === day - 1;
  if (parts.month === undefined && values.month !== undefined && !ownMonth && !runsOn)
    return cellProblem("Month", values.month, "a month, such as 3 or March");
  if (ownYear === undefined && values.year) return cellProblem("Year", values.year, "a year");

  const statedMonth = parts.month ?? ownMonth?.month ?? section?.month;
  const statedYear = ownYear ?? section?.year;
  const turns = day === 1 && previous !== undefined && isLastOfMonth(previous);
  const month = statedMonth ?? (turns ? (previous.month % 12) + 1 : (previous?.month ?? choices.month));
  const newYear = turns && previous.month === 12 && month === 1;
  const year = statedYear ?? (newYear ? previous.year + 1 : (previous?.year ?? choices.year));
  if (month === undefined || year === undefined)
    return [
      ...(month === undefined ? (["month"] as const) : []),
      ...(year === undefined ? (["year"] as const) : []),
    ];

  const carriedOver = turns && (statedMonth === undefined || (newYear && statedYear === undefined));
  return { year, month, day, carriedOver, weekday: parts.weekday ?? readWeekday(values.weekday ?? "") };
}

function calendarProblem(cell: string, { year, month, day }: Day): string {
  const name = MONTH_NAMES[month - 1];
  return name
    ? `There is no ${day} ${name} ${year} (the date reads "${cell}").`
    : `"${cell}" is not a real date: there is no month ${month}. Check the order of day and month.`;
}

/** A month named above a row that only carries on from the day before is a note, not a title. */
function monthNamed({ captions, values }: Row, above: Row | undefined): Month | undefined {
  if (captions.length === 0 || parseInt(values.date ?? "") === parseInt(above?.values.date ?? "") + 1)
    return undefined;
  return lastMonthNamed(captions);
}

/** One title is no proof of anything, but a file set out as several named months or states is read by them. */
function sectionsOf<T>(rows: Row[], named: (row: Row, above?: Row) => T | undefined): (T | undefined)[] {
  let current: T | undefined;
  const sections = rows.map((row, index) => (current = named(row, rows[index - 1]) ?? current));
  const different = new Set(sections.flatMap((section) => JSON.stringify(section) ?? []));
  return different.size > 1 ? sections : [];
}

const ASKS: Partial<Record<Need, string>> = {
  state: "The file does not say which state it is for. Choose the state.",
  month: "The dates have no month. Choose the month.",
  year: "The dates have no year. Choose the year.",
};

/** Each row as a prayer day. What cannot be one goes into the table's findings. */
export function readDays(
  table: Table<Field>,
  choices: TimetableChoices,
  order: DateOrder,
): Placed<PrayerDay>[] {
  const { rows, findings } = table;
  const months = sectionsOf(rows, monthNamed);
  const states = sectionsOf(rows, ({ captions }) => captions.map(readState).findLast(Boolean));
  const latest = new Map<State | undefined, Day>();
  const needs = new Set<Need>();
  const once = new Map<string, string>();
  const warnOnce = (kind: string, text: () => string): void =>
    void (once.has(kind) || once.set(kind, text()));

  function readDay(row: Row, index: number): PrayerDay | string | null {
    const { values, place } = row;
    const state = values.state === undefined ? (states[index] ?? choices.state) : readState(values.state);
    if (!state && values.state !== undefined) return cellProblem("State", values.state, A_STATE);
    if (!state) needs.add("state");
    const dated = dateOf(row, { choices, order, section: months[index], previous: latest.get(state) });
    if (typeof dated === "string") return dated;
    if (Array.isArray(dated)) dated.forEach((need) => needs.add(need));
    if (Array.isArray(dated) || !state) return null;

    const date = realDate(dated.year, dated.month, dated.day);
    if (!date) return calendarProblem(values.date ?? "", dated);
    const outOfRange = dateRule.safeParse(date).error?.issues[0]?.message;
    if (outOfRange) return `The date reads as ${date}. ${outOfRange}.`;
    latest.set(state, dated);

    if (dated.carriedOver)
      warnOnce(
        "carried",
        () => `The days start again at ${placeText(place)}, which was read as ${formatFullDay(date)}.`,
      );
    if (dated.weekday !== undefined && dated.weekday !== new Date(date).getUTCDay())
      warnOnce(
        "weekday",
        () =>
          `The file has a ${WEEKDAY_NAMES[dated.weekday ?? 0]} in ${placeText(place)}, which was read as ${formatFullDay(date)}. Check the month and the year.`,
      );
    if (choices.state && state !== choices.state)
      warnOnce("state", () => `The file names its own states, so ${placeText(place)} was read as ${state}.`);
    const times = readTimes(values);
    return typeof times === "string" ? times : { state, date, ...times };
  }

  const days = rows.flatMap((row, index) => {
    const item = readDay(row, index);
    if (typeof item === "string") findings.problems.push({ ...row.place, message: item });
    return item && typeof item !== "string" ? [{ place: row.place, item }] : [];
  });
  if (needs.size === 0) {
    findings.warnings.push(...once.values());
    return days;
  }
  findings.needs = [...needs];
  findings.problems = findings.needs.map((need) => ({ ...table.header, message: ASKS[need] ?? need }));
  return [];
}
