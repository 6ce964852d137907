import { expect, test } from "vitest";
import { clockState } from "./clockState";
import { fridayTimeText } from "./fridayTime";
import { PLACES } from "./gazetteer";

// Sydney's clocks go back on Sunday 4 April 2027.
const sydney = {
  to: "2027-04-20",
  offsets: [
    { from: "2027-03-18T00:00:00Z", minutes: 660 },
    { from: "2027-04-03T16:00:00Z", minutes: 600 },
  ],
} as never;

test.each([
  ["the Thursday before the change", "2027-04-01T12:00+11:00", "1:15 pm AEDT"],
  ["late that Friday", "2027-04-02T23:59+11:00", "1:15 pm AEDT"],
  ["that Saturday, while it is still Friday in UTC", "2027-04-03T00:01+11:00", "1:15 pm AEST"],
  ["a day whose Friday is past the stored timetable", "2027-04-18T12:00+10:00", "1:15 pm local time"],
])("on %s", (_, now, text) => expect(fridayTimeText("13:15", sydney, Date.parse(now))).toBe(text));

test("with no timetable the label is not guessed", () => {
  expect(fridayTimeText("13:15", undefined, 0)).toBe("1:15 pm local time");
});

test.each([
  ["Broken Hill", "NSW", "SA"],
  ["Silverton", "NSW", "SA"],
  ["Menindee", "NSW", "NSW"],
  ["Wentworth", "NSW", "NSW"],
  ["Kununurra", "WA", "WA"],
  ["Eucla", "WA", null],
  ["Christmas Island", "WA", null],
  ["Lord Howe Island", "NSW", null],
])("%s %s keeps the clocks of %s", (name, state, clocks) => {
  expect(clockState(PLACES.find((place) => place.name === name && place.state === state)!)).toBe(clocks);
});
