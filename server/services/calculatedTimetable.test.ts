import { afterEach, expect, it, vi } from "vitest";
import { prayerDayInput } from "@shared/schemas/prayerDay";
import { STATES } from "@shared/states";
import { clockMinutes } from "@shared/typed/clockTime";
import { calculatedTimetable } from "./calculatedTimetable";

afterEach(() => vi.unstubAllEnvs());

it.each(["UTC", "Australia/Sydney", "Australia/Perth", "America/Los_Angeles"])(
  "follows Sydney's wall clock on a host in %s",
  (zone) => {
    vi.stubEnv("TZ", zone);
    expect(calculatedTimetable("NSW", "2027-07-01", "2027-07-01")).toMatchObject([
      { date: "2027-07-01", sunrise: "07:01", maghrib: "16:57" },
    ]);
    const noons = (from: string, to: string) => calculatedTimetable("NSW", from, to).map((day) => day.dhuhr);
    expect(noons("2027-04-03", "2027-04-04")).toEqual(["13:00", "11:59"]);
    expect(noons("2027-10-02", "2027-10-03")).toEqual(["11:46", "12:45"]);
  },
);

it("gives a year that can be published, for every state", () => {
  const days = STATES.flatMap((state) => calculatedTimetable(state, "2027-01-01", "2027-12-31"));
  expect(prayerDayInput.array().parse(days)).toHaveLength(2920);
});

it("applies the adjustments and the later Asr", () => {
  const [plain] = calculatedTimetable("WA", "2027-03-01", "2027-03-01", { method: "Karachi" });
  const [adjusted] = calculatedTimetable("WA", "2027-03-01", "2027-03-01", {
    method: "Karachi",
    asr: "hanafi",
    adjustments: { maghrib: 3 },
  });
  expect(clockMinutes(adjusted.maghrib) - clockMinutes(plain.maghrib)).toBe(3);
  expect(clockMinutes(adjusted.asr) - clockMinutes(plain.asr)).toBeGreaterThan(45);
});
