import type { z } from "zod/v3";
import { PRAYER_NAMES, PRAYERS } from "@shared/prayers";
import { collectionRoutes } from "@shared/routes/collections";
import { type Centre, CENTRE_KIND_NAMES, centreInput } from "@shared/schemas/centre";
import { type PrayerDay, prayerDayInput } from "@shared/schemas/prayerDay";
import type { VersionedDay } from "@shared/schemas/prayerDayEdit";
import { formatClock, formatFullDay } from "@shared/time/format";
import { PRAYER_PART_OF_DAY } from "@shared/typed/clockTime";
import { collectionStore, prayerDayStore } from "@/queries/adminContent";
import { clock, day } from "../editor/notations";
import { NOBODY_NOTIFIED, optionsOf, type Resource, STATE_FIELD } from "./resource";

export const centres: Resource<Centre, z.output<typeof centreInput>> = {
  title: "Centres",
  summary: "Mosques and community centres",
  icon: "location-outline",
  noun: "centre",
  store: collectionStore(collectionRoutes.centres),
  listing: "searched",
  importer: "ImportCentres",
  name: (centre) => centre.name,
  detail: ({ suburb, state, kind, fridayTime }) =>
    `${suburb} ${state} · ${CENTRE_KIND_NAMES[kind]}${fridayTime ? ` · Friday ${formatClock(fridayTime)}` : ""}`,
  sections: [
    {
      title: "About",
      fields: [
        { kind: "text", name: "name", label: "Name" },
        { kind: "choice", name: "kind", label: "Kind", options: optionsOf(CENTRE_KIND_NAMES) },
        {
          kind: "typed",
          name: "fridayTime",
          label: "Friday prayer",
          notation: clock("midday"),
          optional: true,
        },
        { kind: "text", name: "phone", label: "Phone", style: "phone", optional: true },
      ],
    },
    {
      title: "Where",
      fields: [
        { kind: "text", name: "addressText", label: "Address" },
        { kind: "text", name: "suburb", label: "Suburb" },
        STATE_FIELD,
        { kind: "point", name: "point", label: "Location" },
      ],
    },
  ],
  schema: centreInput,
  blank: (state) => ({ state, kind: "mosque" }),
  toValues: ({ lat, lng }) => ({ point: { lat, lng } }),
  deletion: () => `It will leave the centre finder. ${NOBODY_NOTIFIED}`,
};

export const prayerDays: Resource<VersionedDay, PrayerDay> = {
  title: "Prayer days",
  summary: "Check or correct single days",
  icon: "time-outline",
  noun: "day",
  store: prayerDayStore,
  listing: "dated",
  importer: "ImportTimetable",
  name: ({ state, date }) => `${state}, ${formatFullDay(date)}`,
  detail: (times) =>
    // Joined by spaces that do not break, so that a name stays with its time.
    PRAYERS.map((prayer) =>
      `${PRAYER_NAMES[prayer].name} ${formatClock(times[prayer])}`.replaceAll(" ", "\u00A0"),
    ).join(" · "),
  sections: [
    {
      title: "Day",
      fields: [
        { ...STATE_FIELD, onlyNew: true },
        { kind: "typed", name: "date", label: "Date", notation: day, onlyNew: true },
      ],
    },
    {
      title: "Times, by the state's clock",
      fields: PRAYERS.map((prayer) => ({
        kind: "typed",
        name: prayer,
        label: PRAYER_NAMES[prayer].name,
        notation: clock(PRAYER_PART_OF_DAY[prayer]),
        hint: PRAYER_NAMES[prayer].english,
        short: true,
      })),
    },
  ],
  schema: prayerDayInput,
  blank: (state) => ({ state }),
  deletion: () => `Members will see "Timetable not yet published" for that day. ${NOBODY_NOTIFIED}`,
};
