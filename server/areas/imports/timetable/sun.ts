import { formatCount } from "@shared/numbers";
import { type Prayer, PRAYER_NAMES, PRAYERS } from "@shared/prayers";
import type { PrayerDay } from "@shared/schemas/prayerDay";
import { type State, STATE_FACTS } from "@shared/states";
import { formatFullDay } from "@shared/time/format";
import { DAY } from "@shared/time/wallClock";
import { clockMinutes, clockText } from "@shared/typed/clockTime";
import { calculatedDay, daytimeOffset } from "../../../services/calculatedTimetable";
import type { Placed } from "../sheets/repeats";
import { firstFew, placeText } from "../sheets/sheet";
import { eachPrayer } from "./times";

/** Minutes before and after the capital's own sun. Timetables add a margin, mostly on the late side. */
const LEEWAY: Partial<Record<Prayer, [number, number]>> = {
  dhuhr: [-8, 20],
  sunrise: [-15, 12],
  maghrib: [-10, 25],
};
const SUN_NAMES: Partial<Record<Prayer, string>> = {
  dhuhr: "solar noon",
  sunrise: "sunrise",
  maghrib: "sunset",
};
const JUMP_MINUTES = 10;
const CLOCKS = ["standard", "daylight"] as const;
type Clock = (typeof CLOCKS)[number];

const sunByDayOfYear = new Map<string, number[]>();

/** The six times in minutes from midnight UTC. They move by a minute or so between years, so one year serves. */
function sunMinutes(state: State, date: string): number[] {
  const day = `2028${date.slice(4)}`;
  let minutes = sunByDayOfYear.get(state + day);
  if (!minutes) {
    const times = calculatedDay(state, day, { method: "MuslimWorldLeague", adjustments: { dhuhr: -1 } });
    const offset = daytimeOffset(state, day);
    sunByDayOfYear.set(
      state + day,
      (minutes = PRAYERS.map((prayer) => clockMinutes(times[prayer]) - offset)),
    );
  }
  return minutes;
}

interface Measured extends Placed<PrayerDay> {
  /** How many minutes each of the six times is after the sun's, on the wall clock. */
  late: number[];
  /** The minutes to add to a time on each clock to reach the wall clock. */
  shift: Record<Clock, number>;
}

function measure(state: State, days: Placed<PrayerDay>[]): Measured[] {
  const years = new Map<string, Record<Clock, number>>();
  return days.map(({ place, item }) => {
    const year = item.date.slice(0, 4);
    const offsets = years.get(year) ?? {
      standard: daytimeOffset(state, `${year}-07-01`),
      daylight: daytimeOffset(state, `${year}-01-01`),
    };
    years.set(year, offsets);
    const wall = daytimeOffset(state, item.date);
    const sun = sunMinutes(state, item.date);
    return {
      place,
      item,
      late: PRAYERS.map((prayer, index) => clockMinutes(item[prayer]) - wall - (sun[index] ?? 0)),
      shift: { standard: wall - offsets.standard, daylight: wall - offsets.daylight },
    };
  });
}

function lateBy(day: Measured, prayer: Prayer, clock?: Clock): number {
  return (day.late[PRAYERS.indexOf(prayer)] ?? 0) + (clock ? day.shift[clock] : 0);
}

/** Of the day's times that are outside their leeway, the one furthest from the sun's. */
function misfit(day: Measured, clock?: Clock): Prayer | undefined {
  const late = (prayer: Prayer): number => lateBy(day, prayer, clock);
  return (Object.keys(LEEWAY) as Prayer[])
    .filter((prayer) => {
      const [earliest = 0, latest = 0] = LEEWAY[prayer] ?? [];
      return late(prayer) < earliest || late(prayer) > latest;
    })
    .sort((a, b) => Math.abs(late(b)) - Math.abs(late(a)))[0];
}

/** The clock that the file keeps all year: nearly every day fits it, and so do those that it would move. */
function fixedClock(days: Measured[]): Clock | undefined {
  return CLOCKS.find((clock) =>
    [days, days.filter(({ shift }) => shift[clock] !== 0)].every(
      (some) => some.filter((day) => !misfit(day, clock)).length > some.length * 0.9,
    ),
  );
}

function onWallClock({ item, shift }: Measured, clock: Clock): PrayerDay {
  const times = eachPrayer((prayer) => clockText((clockMinutes(item[prayer]) + shift[clock] + 1440) % 1440));
  return { ...item, ...times };
}

function conversionText(state: State, days: Measured[], clock: Clock): string {
  const moved = days.filter(({ shift }) => shift[clock] !== 0);
  // Midwinter and midsummer are the days on which nobody need wonder which clock is in force.
  const example = moved.find(({ item }) => /-0[17]-01$/.test(item.date)) ?? moved[0];
  const change =
    example &&
    `: Maghrib on ${formatFullDay(example.item.date)} goes from ${example.item.maghrib} to ${onWallClock(example, clock).maghrib}`;
  return `The ${state} times stay in ${clock} time all year. Converting to the wall clock moves ${formatCount(moved.length, "day")} by an hour${change}.`;
}

function sunWarning(state: State, days: Measured[], clock?: Clock): string[] {
  const misfits = days.filter((day) => misfit(day, clock));
  const [first] = misfits;
  const prayer = first && misfit(first, clock);
  if (!prayer) return [];
  const expected = clockText(clockMinutes(first.item[prayer]) - lateBy(first, prayer, clock));
  return [
    `This timetable does not match this state's sun (${state}) on ${formatCount(misfits.length, "day")}: ${firstFew(
      misfits.map(({ place }) => placeText(place)),
      3,
    )}. ` +
      `On ${formatFullDay(first.item.date)} it has ${PRAYER_NAMES[prayer].name} at ${first.item[prayer]}, but ${SUN_NAMES[prayer]} in ${STATE_FACTS[state].capital.name} is at about ${expected}. ` +
      "Check the state, the dates and daylight saving.",
  ];
}

/** Methods differ too much to judge Fajr, Asr and Isha by the sun, but a slip of the finger shows as a jump. */
function jumpWarning(days: Measured[], clock?: Clock): string[] {
  const jumps = days.flatMap((day, index) => {
    const before = days[index - 1];
    if (!before || Date.parse(day.item.date) - Date.parse(before.item.date) !== DAY) return [];
    if (misfit(day, clock) || misfit(before, clock)) return [];
    const prayer = PRAYERS.find(
      (each) => Math.abs(lateBy(day, each, clock) - lateBy(before, each, clock)) > JUMP_MINUTES,
    );
    if (!prayer) return [];
    return `${PRAYER_NAMES[prayer].name} from ${before.item[prayer]} to ${day.item[prayer]} in ${placeText(day.place)}`;
  });
  return jumps.length > 0 ? [`Times jump from one day to the next: ${firstFew(jumps, 4)}.`] : [];
}

export interface SunCheck {
  days: Placed<PrayerDay>[];
  conversion?: string;
  warnings: string[];
}

/** Holds one state's days, in date order, against the sun at its capital. */
export function checkAgainstSun(state: State, days: Placed<PrayerDay>[], convert: boolean): SunCheck {
  const measured = measure(state, days);
  const clock = fixedClock(measured);
  return {
    days:
      clock && convert ? measured.map((day) => ({ place: day.place, item: onWallClock(day, clock) })) : days,
    conversion: clock && conversionText(state, measured, clock),
    warnings: [...sunWarning(state, measured, clock), ...jumpWarning(measured, clock)],
  };
}
