import umalqura from "@umalqura/core";
import { calendarDay } from "./wallClock";

// The library's own names carry marks that would fetch a second font file.
const MONTHS = [
  "Muharram",
  "Safar",
  "Rabi al-Awwal",
  "Rabi al-Thani",
  "Jumada al-Ula",
  "Jumada al-Akhirah",
  "Rajab",
  "Sha'ban",
  "Ramadan",
  "Shawwal",
  "Dhu al-Qa'dah",
  "Dhu al-Hijjah",
];

/** "28 Rajab 1448": a YYYY-MM-DD date by Umm al-Qura, moved by the organisation's offset. Null outside 1900 to 2077. */
export function formatHijri(date: string, offsetDays = 0): string | null {
  const day = calendarDay(date).add(offsetDays, "day");
  // The library counts days from local midnights, so noon keeps a clock change from moving the date.
  const noon = new Date(day.year(), day.month(), day.date(), 12);
  if (noon < umalqura.min.date || noon > umalqura.max.date) return null;
  const { hy, hm, hd } = umalqura.$.gregorianToHijri(noon);
  return `${hd} ${MONTHS[hm - 1]} ${hy}`;
}
