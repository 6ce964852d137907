import fc from "fast-check";
import { addDays } from "@shared/time/wallClock";
import { clockText } from "@shared/typed/clockTime";
import { amount, clock, day, dayAndTime, duration, ending, moment, percentage } from "./notations";

test.each([
  "3/4/2027 6:30 pm",
  " 03-04-27  18:30 ",
  "3.4.2027 6.30PM",
  "Sat 3rd April 2027, 6:30 p.m.",
  "April 3, 2027 at 6:30pm",
  "6:30 pm on 3 Apr 2027",
  "2027-04-03T18:30",
  "3 Apr 27 1830",
])("%j is half past six on the evening of 3 April", (text) => {
  expect(dayAndTime.read(text)).toEqual({ value: "2027-04-03T18:30" });
});

test.each([
  ["3/4/2027 6:30", "Add am or pm to 6:30"],
  ["3/4/2027 630", "Add am or pm to 630"],
  ["3/4/2027", "Add a time"],
  ["3 Apr 6:30 pm", "with its year"],
  ["29/2/2027 6:30 pm", "real date"],
  ["4/30/2027 6:30 pm", "real date"],
  ["3/4/2027 25:00", "and a time"],
])("%j is refused with its cause", (text, cause) => {
  expect(dayAndTime.read(text).problem).toContain(cause);
});

test.each([
  ["9 pm", "21:00"],
  ["06:30", "06:30"],
  ["5/4/2027 1pm", "2027-04-05T13:00"],
])("an end typed as %j is %j", (text, value) => expect(ending.read(text)).toEqual({ value }));

test.each([
  ["32:10", 1930],
  ["75:00", 4500],
  ["1:02:03", 3723],
  ["45 Mins", 2700],
  ["1h5m", 3900],
  ["2 hours 3 seconds", 7203],
  ["45", undefined],
  ["1:75", undefined],
])("a length typed as %j is %j seconds", (text, seconds) => expect(duration.read(text).value).toBe(seconds));

test("numbers may carry their signs and separators", () => {
  expect(percentage.read("1.25 %")).toEqual({ value: 1.25 });
  expect(amount(2).read("$1,200.50")).toEqual({ value: 1200.5 });
  expect(amount(0).read("1.5").problem).toBe("Enter a whole number");
});

test("whatever is written into a field reads back as the same value", () => {
  const dates = fc.integer({ min: 0, max: 30_000 }).map((days) => addDays("2000-01-01", days));
  const times = fc.integer({ min: 0, max: 1439 }).map(clockText);
  fc.assert(
    fc.property(dates, times, fc.nat(604_800), fc.nat(1e8), (date, time, seconds, millionths) => {
      for (const [notation, value] of [
        [day, date],
        [clock("evening"), time],
        [dayAndTime, `${date}T${time}`],
        [ending, time],
        [ending, `${date}T${time}`],
        // At midday UTC, away from the hour that Australian clocks repeat.
        [moment, `${date}T12:00:00.000Z`],
        [duration, seconds],
        [percentage, millionths / 1e6],
      ] as const) {
        expect(notation.read(notation.write(value as never))).toEqual({ value });
      }
    }),
  );
});
