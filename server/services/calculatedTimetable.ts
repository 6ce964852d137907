import { CalculationMethod, Coordinates, Madhab, PrayerTimes } from "adhan";
import type { Prayer } from "@shared/prayers";
import type { Calculation } from "@shared/schemas/calculation";
import type { PrayerDay } from "@shared/schemas/prayerDay";
import { type State, STATE_FACTS } from "@shared/states";
import { addDays, daysBetween, HOUR, MINUTE } from "@shared/time/wallClock";
import { zoneOffsetAt } from "./zones";

/** The UTC offset of a date's prayers. Clocks change by 3 am, before any Fajr, so one offset serves all six. */
export function daytimeOffset(state: State, date: string): number {
  return zoneOffsetAt(STATE_FACTS[state].zone, Date.parse(date) + 2 * HOUR);
}

/** One day at the state's capital, on its wall clock. */
export function calculatedDay(
  state: State,
  date: string,
  { method, asr, adjustments }: Calculation,
): PrayerDay {
  const { lat, lng } = STATE_FACTS[state].capital;
  const parameters = CalculationMethod[method]();
  parameters.madhab = asr === "hanafi" ? Madhab.Hanafi : Madhab.Shafi;
  Object.assign(parameters.adjustments, adjustments);
  // adhan reads the date in the host's zone, which is how a time without an offset is parsed.
  const times = new PrayerTimes(new Coordinates(lat, lng), new Date(`${date}T12:00`), parameters);
  const offset = daytimeOffset(state, date) * MINUTE;
  const at = (prayer: Prayer): string =>
    new Date(times[prayer].getTime() + offset).toISOString().slice(11, 16);
  return {
    state,
    date,
    fajr: at("fajr"),
    sunrise: at("sunrise"),
    dhuhr: at("dhuhr"),
    asr: at("asr"),
    maghrib: at("maghrib"),
    isha: at("isha"),
  };
}

/** Every day from one date to another, both included. */
export function calculatedTimetable(
  state: State,
  from: string,
  to: string,
  calculation: Calculation = { method: "MuslimWorldLeague" },
): PrayerDay[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) =>
    calculatedDay(state, addDays(from, index), calculation),
  );
}
