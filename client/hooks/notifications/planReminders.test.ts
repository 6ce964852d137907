import fc from "fast-check";
import { PRAYERS } from "@shared/prayers";
import type { Timetable } from "@shared/schemas/prayerDay";
import { DAY } from "@shared/time/wallClock";
import { prayerDays } from "@testing/factories";
import { planReminders } from "./planReminders";

const timetable: Timetable = {
  state: "NSW",
  from: "2027-10-01",
  to: "2027-10-30",
  items: prayerDays("NSW", 30, "2027-10-01"),
  nextCursor: null,
  offsets: [
    { from: "2027-09-01T00:00:00Z", minutes: 600 },
    { from: "2027-10-02T16:00:00Z", minutes: 660 },
  ],
};
const START = Date.parse("2027-10-01T00:00+10:00");

test("reminders keep to the timetable's wall clock across a clock change", () => {
  expect(planReminders(timetable, { fajr: true, isha: false }, START + DAY).slice(0, 2)).toMatchObject([
    { at: Date.parse("2027-10-02T04:12+10:00"), body: "It is time for Fajr: 4:12 am AEST in NSW." },
    { at: Date.parse("2027-10-03T04:12+11:00"), body: "It is time for Fajr: 4:12 am AEDT in NSW." },
  ]);
});

test("a plan is the soonest 64 still to come, each once, and only its last asks to open the app", () => {
  const everyReminder = PRAYERS.flatMap((prayer) =>
    planReminders(timetable, { [prayer]: true }, START).map(({ at }) => ({ prayer, at })),
  );
  expect(everyReminder).toHaveLength(180);
  fc.assert(
    fc.property(
      fc.subarray([...PRAYERS]),
      fc.integer({ min: START, max: START + 31 * DAY }),
      (chosen, now) => {
        const plan = planReminders(
          timetable,
          Object.fromEntries(chosen.map((prayer) => [prayer, true])),
          now,
        );
        const due = everyReminder
          .filter(({ prayer, at }) => chosen.includes(prayer) && at > now)
          .map(({ at }) => at);
        expect(plan.map(({ at }) => at)).toEqual(due.sort((a, b) => a - b).slice(0, 64));
        expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length);
        expect(plan.filter(({ body }) => body.includes("Open the app"))).toEqual(plan.slice(-1));
      },
    ),
  );
});
