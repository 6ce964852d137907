import { addDays, calendarDay } from "./wallClock";

/** The first day of the month that is `months` on from a date's own. */
export function monthStart(date: string, months = 0): string {
  return calendarDay(date).startOf("month").add(months, "month").format("YYYY-MM-DD");
}

export function monthSpan(date: string): { from: string; to: string } {
  return { from: monthStart(date), to: addDays(monthStart(date, 1), -1) };
}

/** "April 2027". */
export function formatMonth(date: string): string {
  return calendarDay(date).format("MMMM YYYY");
}

/** A month in rows of seven from Monday, with null for the days of the months beside it. */
export function monthWeeks(date: string): (string | null)[][] {
  const { from, to } = monthSpan(date);
  const weeks = [];
  const firstMonday = addDays(from, -((calendarDay(from).day() + 6) % 7));
  for (let monday = firstMonday; monday <= to; monday = addDays(monday, 7)) {
    const days = Array.from({ length: 7 }, (_, index) => addDays(monday, index));
    weeks.push(days.map((day) => (day >= from && day <= to ? day : null)));
  }
  return weeks;
}
