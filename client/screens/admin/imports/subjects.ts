import { PRAYER_NAMES, PRAYERS } from "@shared/prayers";
import { CENTRE_KIND_NAMES } from "@shared/schemas/centre";
import {
  CENTRE_FIELDS,
  type ImportedCentre,
  type Preview,
  TIMETABLE_FIELDS,
} from "@shared/schemas/importPreview";
import type { PrayerDay } from "@shared/schemas/prayerDay";
import { formatClock, formatFullDay } from "@shared/time/format";
import { publishCentres, publishTimetable } from "@/queries/imports";

/** What the shared preview needs to know about the thing being imported. */
export interface Subject<Item> {
  noun: string;
  fields: Record<string, string>;
  /** The least width of one value, in points. */
  valueWidth: number;
  title(item: Item): string;
  values(item: Item): [label: string, value: string][];
  /** What the items cover, in a line. */
  span(items: Item[]): string;
  publish(preview: Preview<Item>): Promise<void>;
}

function statesOf(items: { state: string }[]): string {
  return [...new Set(items.map(({ state }) => state))].join(", ");
}

export const TIMETABLE: Subject<PrayerDay> = {
  noun: "day",
  fields: TIMETABLE_FIELDS,
  valueWidth: 80,
  title: ({ state, date }) => `${state} · ${formatFullDay(date)}`,
  values: (day) => PRAYERS.map((prayer) => [PRAYER_NAMES[prayer].name, formatClock(day[prayer])]),
  span(days) {
    const dates = days.map(({ date }) => date).sort();
    const ends = new Set([dates[0], dates[dates.length - 1]].map((date) => formatFullDay(date ?? "")));
    return `${statesOf(days)} · ${[...ends].join(" to ")}`;
  },
  publish: publishTimetable,
};

export const CENTRES: Subject<ImportedCentre> = {
  noun: "centre",
  fields: CENTRE_FIELDS,
  valueWidth: 150,
  title: ({ name }) => name,
  values: (centre) => [
    [CENTRE_FIELDS.kind, CENTRE_KIND_NAMES[centre.kind]],
    [CENTRE_FIELDS.suburb, `${centre.suburb} ${centre.state}`],
    [CENTRE_FIELDS.addressText, centre.addressText],
    ["Coordinates", `${centre.lat}, ${centre.lng}`],
    [CENTRE_FIELDS.fridayTime, centre.fridayTime ? formatClock(centre.fridayTime) : "none"],
    [CENTRE_FIELDS.phone, centre.phone ?? "none"],
  ],
  span: statesOf,
  publish: publishCentres,
};
