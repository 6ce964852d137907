import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone.js";
import type { ZoneOffset } from "@shared/schemas/prayerDay";
import type { Zone } from "@shared/states";
import { addDays, DAY, HOUR, MINUTE, offsetOf, offsetText } from "@shared/time/wallClock";

dayjs.extend(timezone);

const formats = new Map<Zone, Intl.DateTimeFormat>();

/** From Intl, since dayjs's `.tz()` on an instant depends on the host's zone near a clock change. */
export function zoneOffsetAt(zone: Zone, instant: number): number {
  let format = formats.get(zone);
  if (!format)
    formats.set(
      zone,
      (format = new Intl.DateTimeFormat("en", { timeZone: zone, timeZoneName: "longOffset" })),
    );
  return offsetOf(format.format(instant));
}

/** ISO 8601 with the zone's offset. */
export function isoInZone(instant: Date, zone: Zone): string {
  const minutes = zoneOffsetAt(zone, instant.getTime());
  return new Date(instant.getTime() + minutes * MINUTE)
    .toISOString()
    .replace(/(\.000)?Z$/, offsetText(minutes));
}

/** The instant of a wall-clock time: the first, if the clocks repeat it; null, if they skip it. */
export function fromWallClock(text: string, zone: Zone): Date | null {
  const instant = dayjs.tz(text, zone).valueOf();
  const candidates = [instant - HOUR, instant - HOUR / 2, instant].map((candidate) => new Date(candidate));
  return candidates.find((candidate) => isoInZone(candidate, zone).startsWith(text.slice(0, 16))) ?? null;
}

/** The offsets in force over a range of dates, with a margin of two days at each end. */
export function zoneOffsets(zone: Zone, from: string, to: string): [ZoneOffset, ...ZoneOffset[]] {
  const start = Date.parse(addDays(from, -2));
  const end = Date.parse(addDays(to, 2));
  const entryAt = (instant: number): ZoneOffset => ({
    from: new Date(instant).toISOString(),
    minutes: zoneOffsetAt(zone, instant),
  });
  let current = entryAt(start);
  const offsets: [ZoneOffset, ...ZoneOffset[]] = [current];
  for (let day = start; day < end; day += DAY) {
    if (zoneOffsetAt(zone, day + DAY) === current.minutes) continue;
    // Australian clocks change on the hour or half hour of UTC.
    let change = day;
    while (zoneOffsetAt(zone, change) === current.minutes) change += HOUR / 2;
    offsets.push((current = entryAt(change)));
  }
  return offsets;
}
