import { type Prayer, PRAYERS } from "@shared/prayers";
import { TIMETABLE_FIELDS, type TimetableField } from "@shared/schemas/importPreview";
import { clockMinutes, PRAYER_PART_OF_DAY, readClockTime } from "@shared/typed/clockTime";
import { readWeekday } from "@shared/typed/date";
import { headingWords, type Match, type TableKind } from "../sheets/columns";
import { readState } from "../sheets/stateCell";
import { readDateCell, readMonthCaption } from "./dateCells";
import { looksLikeTime } from "./times";

/** The weekday is only read to check the dates against. */
export type Field = TimetableField | "weekday";

const START = "begins?|beginning|starts?|starting";
const CALL = "a[dt]haa?n|a[zd]aa?n|ezan";
const SCHOOL = "hanafi|shafi+|standard";
const CONGREGATION = "[ie]qaa?ma[a-z]*|ikamet?|jama[a-z]*|jamm?at|congregation[a-z]*";

/** A whole word, which may have an article before it or a qualifier run on, as in "alfajr" and "fajrstart". */
function word(spellings: string): RegExp {
  return new RegExp(`(?:^| )(?:al|ال)?(?:${spellings})(?:times?|${START}|${CALL})?(?= |$)`);
}

const NAMES: Record<Prayer, { own: RegExp; english: RegExp }> = {
  fajr: { own: word("f[ae]d?j[aeiu]?r|s[ou]bu?h|sabah|فجر"), english: word("dawn") },
  sunrise: {
    own: word("sun ?rise|[sc]h[ou]u?r(?:u|ou|oo)[qk]|syuru[qk]|tulu|gunes|شروق|طلوع"),
    english: word("rise"),
  },
  dhuhr: {
    own: word("(?:dh?|zh?|th)(?:u|o|ou|oo)h?[aeou]?rh?|ogle|ظهر|ظہر"),
    english: word("noon|mid ?day"),
  },
  asr: { own: word("a?as[sh]?[ae]?r|ikindi|عصر"), english: word("after ?noon") },
  maghrib: { own: word("magh?[ah]?r(?:i|e|ee)bh?|aksam|مغرب"), english: word("sun ?set") },
  isha: { own: word("[ie]shaa?[hi]?|icha|isyak?|yats[iı]|عشاء?"), english: word("night") },
};

const IS_START = new RegExp(`(${START})\\b`);
const IS_CALL = new RegExp(`(${CALL})\\b`);
const IS_CONGREGATION = new RegExp(`(${CONGREGATION})|\\b(jam|iq|j)\\b`);
const QUALIFIER = new RegExp(`^(${START}|${CALL}|${CONGREGATION}|${SCHOOL})( (prayer|times?))*$`);

export function isCongregation(heading: string): boolean {
  return IS_CONGREGATION.test(headingWords(heading));
}

function namedPrayer(words: string): Match<Prayer> | undefined {
  const own = PRAYERS.find((prayer) => NAMES[prayer].own.test(words));
  if (own) return [own, 2];
  // From the end, since "after noon" holds "noon".
  const english = PRAYERS.findLast((prayer) => NAMES[prayer].english.test(words));
  return english && !/mid ?night|third|half/.test(words) ? [english, 0] : undefined;
}

function matchPrayer(words: string): Match<Prayer> | undefined {
  const named = namedPrayer(words);
  if (!named || IS_CONGREGATION.test(words)) return undefined;
  const [prayer, rank] = named;
  if (prayer !== "sunrise" && /\b(ends?|until)\b/.test(words))
    return prayer === "fajr" ? ["sunrise", 0] : undefined;
  if (IS_START.test(words)) return [prayer, rank + 0.6];
  if (IS_CALL.test(words)) return [prayer, rank + 0.3];
  return /hanafi|\b2\b/.test(words) ? [prayer, rank - 0.3] : named;
}

/** Headings alone do not settle these: "Day" may hold 14 or Friday, and "Date" 14 or 14 May 2027. */
function matchCalendar(words: string, samples: string[]): Match<Field> | undefined {
  if (/hijr|islamic|lunar|ramad|ramaz|\bah\b/.test(words)) return undefined;
  const most = (test: (cell: string) => unknown): boolean => samples.filter(test).length > samples.length / 2;
  if (most((cell) => readWeekday(cell) !== undefined)) return ["weekday", 0];
  if (/^(year|yr)$/.test(words)) return ["year", 0];
  if (/^(month|mth|mon)( name| no| number)?$/.test(words)) return ["month", 0];
  const isDate = /\b(date|gregorian)\b/.test(words);
  if (most((cell) => readDateCell(cell, "dmy")?.month) && !most(looksLikeTime))
    return ["date", isDate ? 6 : 5];
  const holdsDays = most((cell) => readDateCell(cell, "dmy"));
  if (isDate) return ["date", holdsDays ? 3 : 0];
  if (readMonthCaption(words)) return holdsDays ? ["date", 3] : undefined;
  return /^day( of( the)? month| no| number)?$/.test(words) ? ["date", holdsDays ? 2 : -1] : undefined;
}

/** A merged cell holds its text in the first of its columns only. */
function joinHeadings(upper: string[], lower: string[]): string[] | null {
  const qualifies = (cell: string): boolean => QUALIFIER.test(headingWords(cell));
  const names = (cell: string): boolean => namedPrayer(headingWords(cell)) !== undefined;
  const namesAbove = upper.filter(names).length > lower.filter(names).length;
  const qualifiers = namesAbove ? lower : upper;
  if (!qualifiers.some(qualifies) || qualifiers.some(looksLikeTime)) return null;
  let merged = "";
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    const [above, below] = [upper[index] ?? "", lower[index] ?? ""];
    merged = above || merged;
    const inherits = namesAbove ? qualifies(below) : names(below);
    return `${inherits ? merged : above} ${below}`.trim();
  });
}

export const timetableKind: TableKind<Field> = {
  labels: { ...TIMETABLE_FIELDS, weekday: "Weekday" },
  notFound:
    "No timetable was found in this file. It needs one row for each day, under headings such as Date, Fajr, Sunrise, Dhuhr, Asr, Maghrib and Isha.",
  match(words, samples) {
    if (/^(state|territory)\b/.test(words)) return ["state", 2];
    if (samples.length > 0 && samples.every(readState)) return ["state", 0];
    const [prayer, rank = 0] = matchPrayer(words) ?? [];
    if (!prayer) return matchCalendar(words, samples);
    // Of two columns with one name the earlier time is the start, since no congregation comes before it.
    const time = readClockTime(samples[0] ?? "", PRAYER_PART_OF_DAY[prayer]) ?? "23:59";
    return [prayer, rank - clockMinutes(time) / 10_000];
  },
  missing: (mapping) => (["date", ...PRAYERS] as const).filter((field) => mapping[field] === undefined),
  isRecord: (cells) => cells.filter(looksLikeTime).length >= 4,
  joinHeadings,
};
