import { calendarDay, DAY, HOUR, MINUTE, offsetOf, offsetText, SECOND } from "./wallClock";

const ZONE_LABELS: Record<number, string> = {
  480: "AWST",
  525: "ACWST",
  570: "ACST",
  600: "AEST",
  630: "ACDT",
  660: "AEDT",
};

export function zoneLabel(offsetMinutes: number): string {
  return ZONE_LABELS[offsetMinutes] ?? `UTC${offsetText(offsetMinutes)}`;
}

/** "20:10" reads "8:10 pm". */
export function formatClock(time: string): string {
  return calendarDay(`2000-01-01T${time}`).format("h:mm a");
}

/** "Sat 3 Apr", from a date or from an ISO time at the venue. */
export function formatDay(date: string): string {
  return calendarDay(date.slice(0, 10)).format("ddd D MMM");
}

/** "Sat 3 Apr 2027". */
export function formatFullDay(date: string): string {
  return `${formatDay(date)} ${date.slice(0, 4)}`;
}

/** "6:30 pm AEDT", from an ISO time that carries the venue's offset. */
export function formatVenueTime(iso: string): string {
  return `${formatClock(iso.slice(11, 16))} ${zoneLabel(offsetOf(iso))}`;
}

/** "3 h ago". */
export function formatAge(instant: number, now: number): string {
  const age = now - instant;
  if (age < MINUTE) return "just now";
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  if (age < DAY) return `${Math.floor(age / HOUR)} h ago`;
  const days = Math.floor(age / DAY);
  return days === 1 ? "1 day ago" : `${days} days ago`;
}

/** Hours, minutes and seconds to go, two digits each. A part of a second counts whole, so zero means now. */
export function countdownParts(until: number, now: number): [string, string, string] {
  const seconds = Math.max(0, Math.ceil((until - now) / SECOND));
  const padded = (value: number): string => String(Math.floor(value)).padStart(2, "0");
  return [padded(seconds / 3600), padded((seconds / 60) % 60), padded(seconds % 60)];
}
