import { formatCount } from "../numbers";
import { PRAYER_NAMES } from "../prayers";
import { formatClock, zoneLabel } from "./format";
import { isJumuah, type NextPrayer } from "./nextPrayer";

export const COUNTDOWN_UNITS = ["hours", "min", "sec"];

/** "Maghrib", "Sunset" and "8:46 pm AEDT". */
export function nextPrayerWords(
  next: NextPrayer,
  today: string,
): { name: string; note: string; time: string } {
  const { name, english } = PRAYER_NAMES[next.prayer];
  return {
    name,
    note: next.day.date !== today ? "Tomorrow" : isJumuah(next) ? "Jumu'ah" : english,
    time: `${formatClock(next.day[next.prayer])} ${zoneLabel(next.offsetMinutes)}`,
  };
}

/** Without the seconds, which a screen reader would never finish saying. */
export function spokenCountdown([hours, minutes]: string[]): string {
  return `${formatCount(Number(hours), "hour")} ${formatCount(Number(minutes), "minute")} to go`;
}
