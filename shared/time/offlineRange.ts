/**
 * The dates of the timetable that the app keeps: yesterday to 30 days ahead. Counted from the UTC date, which is
 * Australia's or the day before it. It imports nothing, since the page's first script uses it too.
 */
export function offlineRange(now: number): { from: string; to: string } {
  const dateIn = (days: number): string => new Date(now + days * 86_400_000).toISOString().slice(0, 10);
  return { from: dateIn(-1), to: dateIn(31) };
}
