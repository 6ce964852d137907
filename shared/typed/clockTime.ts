import type { Prayer } from "../prayers";
import { plainText } from "./plainText";

/** Where a time written without am or pm falls. "midday" runs from 10 am to 9 pm, and suits Friday prayers. */
export type PartOfDay = "morning" | "midday" | "evening";

export const PRAYER_PART_OF_DAY: Record<Prayer, PartOfDay> = {
  fajr: "morning",
  sunrise: "morning",
  dhuhr: "midday",
  asr: "evening",
  maghrib: "evening",
  isha: "evening",
};

const LAST_BARE_PM_HOUR: Record<PartOfDay, number> = { morning: 0, midday: 9, evening: 11 };

const CLOCK =
  /^(\d{1,2})(?: ?[:.h] ?([0-5]\d)(?:[:.][0-5]\d(?:\.\d+)?)?|([0-5]\d))? ?(?:([ap])\.? ?(?:m\.?)?)?$/;

/** "13:05", from minutes since midnight. */
export function clockText(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, "0")).join(":");
}

export function clockMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/**
 * HH:mm from "17:05", "5:05 pm", "5.05PM", "5pm", "1705" or "17:05:30" (seconds are dropped); otherwise null.
 * Without am, pm or a part of the day, the time is on the 24-hour clock.
 */
export function readClockTime(text: string, partOfDay: PartOfDay = "morning"): string | null {
  const [, hourText, separated, joined, half] = CLOCK.exec(plainText(text)) ?? [];
  const minute = separated ?? joined;
  if (!hourText || !(minute || half)) return null;
  let hour = Number(hourText);
  if (hour > 23 || (half === "a" && hour > 12) || (half === "p" && hour === 0)) return null;
  if (half) hour = (hour % 12) + (half === "p" ? 12 : 0);
  else if (hour >= 1 && hour <= LAST_BARE_PM_HOUR[partOfDay]) hour += 12;
  return clockText(hour * 60 + Number(minute ?? 0));
}
