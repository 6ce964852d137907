import { type Prayer, PRAYER_NAMES, PRAYERS } from "@shared/prayers";
import { orderProblems } from "@shared/schemas/prayerDay";
import { clockText, PRAYER_PART_OF_DAY, readClockTime } from "@shared/typed/clockTime";
import { cellProblem } from "../sheets/sheet";

export type Times = Record<Prayer, string>;

export function looksLikeTime(cell: string): boolean {
  return /^\d\d?[:.h]\d\d(?![./-]\d{4})/.test(cell) && !/^\d\d?\.\d\d\.\d\d$/.test(cell);
}

export function eachPrayer(timeOf: (prayer: Prayer) => string): Times {
  return Object.fromEntries(PRAYERS.map((prayer) => [prayer, timeOf(prayer)])) as Times;
}

/** Undoes what a spreadsheet does to a time that it holds as a number. */
function asTyped(cell: string, rowIsDotted: boolean): string {
  const number = cell.replace(/^(\d+),(\d+)$/, "$1.$2");
  // A time cell that has lost its format shows its share of the day.
  if (/^0\.\d+$/.test(number)) return clockText(Math.floor(Math.round(Number(number) * 86_400) / 60));
  // 5.10 and 5.00 are saved as 5.1 and 5.
  if (rowIsDotted && /^\d\d?(\.\d)?$/.test(number)) return Number(number).toFixed(2);
  return number.replace(/^\d{4}-\d\d-\d\d[ T]/, "");
}

/** A day's six times on the 24-hour clock, or what is wrong with them. */
export function readTimes(cells: Partial<Times>): Times | string {
  if (PRAYERS.every((prayer) => !cells[prayer])) return "This row has no times.";
  const rowIsDotted = PRAYERS.some((prayer) => /^[1-9]\d?[.,]\d\d$/.test(cells[prayer] ?? ""));
  const typed = eachPrayer((prayer) => asTyped(cells[prayer] ?? "", rowIsDotted));
  const written = eachPrayer((prayer) => readClockTime(typed[prayer]) ?? "");
  const unread = PRAYERS.find((prayer) => !written[prayer]);
  if (unread)
    return cellProblem(
      PRAYER_NAMES[unread].name,
      cells[unread] ?? "",
      "a time, such as 5:07, 5:07 pm or 17:07",
    );
  if (orderProblems(written).length === 0) return written;

  // Beside 24-hour times, 04:30 in the afternoon is a slip to report, not a 12-hour time.
  const has24Hour = PRAYERS.some((prayer) => /^(1[3-9]|2\d)\D/.test(typed[prayer]));
  const times = eachPrayer((prayer) =>
    has24Hour && typed[prayer].startsWith("0")
      ? written[prayer]
      : (readClockTime(typed[prayer], PRAYER_PART_OF_DAY[prayer]) ?? ""),
  );
  const [problem] = orderProblems(times);
  return problem ? `${problem.message}.` : times;
}
