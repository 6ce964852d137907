import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { STATE_FACTS, STATES } from "../states";
import { isInAustralia, pointProblem } from "./australia";
import { distanceKm } from "./distance";
import { PLACES } from "./gazetteer";
import { readPoint } from "./readPoint";
import { stateAt } from "./stateAt";

const anyPlace = fc.nat(PLACES.length - 1).map((index) => PLACES[index]);

describe("pasted coordinates", () => {
  test.each([
    "-33.87, 151.21",
    "-33.87,151.21",
    " -33.87\t151.21\n",
    "(−33.87; 151.21)",
    "-33,87 151,21",
    "-33,87, 151,21",
    "33.87° S, 151.21° E",
    "151.21E 33.87S",
    `33°52'12.0"S 151°12'36.0"E`,
    "33° 52.2′ S, 151° 12.6′ E",
    "Lat: -33.87, Lng: 151.21",
    "geo:-33.87,151.21?z=17",
    "https://www.google.com/maps/@-33.87,151.21,15z",
    "https://www.google.com/maps/place/Hall/@-33.9,151.1,14z/data=!3m1!4b1!4m6!3m5!8m2!3d-33.87!4d151.21!16s",
    "https://www.google.com/maps/search/-33.87,+151.21?entry=tts",
    "https://www.google.com/maps/dir/?api=1&destination=-33.87%2C151.21",
    "maps.google.com/?q=-33.87,151.21",
    "https://maps.apple.com/?address=1%20Example%20St&ll=-33.87,151.21&q=Hall",
    "https://maps.apple.com/place?coordinate=-33.87%2C151.21&name=100%",
    "https://www.openstreetmap.org/?mlat=-33.87&mlon=151.21#map=12/-33.9/151.1",
    "https://www.openstreetmap.org/#map=17/-33.87/151.21",
    "https://www.bing.com/maps?cp=-33.87%7E151.21&lvl=16",
  ])("%j is read", (text) => expect(readPoint(text)).toEqual({ point: { lat: -33.87, lng: 151.21 } }));

  test.each([
    ["https://maps.app.goo.gl/abc123", /holds no coordinates/],
    ["1 Example Street, Parramatta 2150", /Enter latitude and longitude/],
    ["-33.87", /Enter latitude and longitude/],
    ["-33.87, 151.21, 12", /Enter latitude and longitude/],
  ])("%j is refused with a reason", (text, reason) => {
    expect(readPoint(text)).toEqual({ problem: expect.stringMatching(reason) });
  });

  test("a point is read back as it was written", () => {
    fc.assert(
      fc.property(anyPlace, fc.constantFrom(", ", " ", ";"), ({ lat, lng }, between) => {
        expect(readPoint(`${lat}${between}${lng}`)).toEqual({ point: { lat, lng } });
      }),
    );
  });
});

describe("Australia", () => {
  test("holds every bundled place, the outer islands among them", () => {
    expect(PLACES.filter((place) => !isInAustralia(place))).toEqual([]);
    expect(PLACES.map(({ name }) => name)).toEqual(
      expect.arrayContaining(["Christmas Island", "Lord Howe Island", "Norfolk Island", "Thursday Island"]),
    );
  });

  test.each([
    ["Auckland", -36.85, 174.76],
    ["Port Moresby", -9.44, 147.18],
    ["Daru", -9.08, 143.21],
    ["Kupang", -10.18, 123.61],
    ["Rote", -10.92, 122.86],
    ["Tagula", -11.5, 153.43],
    ["Nouméa", -22.27, 166.44],
    ["an empty form", 0, 0],
  ])("does not hold %s", (_, lat, lng) => {
    expect(pointProblem({ lat, lng })).toBe(`${lat}, ${lng} is outside Australia.`);
  });

  test("a slip is named, with the point that was meant", () => {
    fc.assert(
      fc.property(anyPlace, ({ lat, lng }) => {
        const meant = `: try ${lat}, ${lng}.`;
        expect(pointProblem({ lat: lng, lng: lat })).toContain(`look swapped${meant}`);
        expect(pointProblem({ lat: -lat, lng })).toContain(`missing its minus sign${meant}`);
        expect(pointProblem({ lat: lng, lng: -lat })).toContain(`with the minus sign missing${meant}`);
        expect(pointProblem({ lat, lng: -lng })).toContain(`latitude only${meant}`);
      }),
    );
  });
});

describe("the state at a point", () => {
  test.each(STATES)("the capital of %s is in it, and is bundled where it belongs", (state) => {
    const { capital } = STATE_FACTS[state];
    expect(stateAt(capital)).toBe(state);
    const bundled = PLACES.find((place) => place.name === capital.name && place.state === state);
    expect(distanceKm(bundled!, capital)).toBeLessThan(1);
  });

  test("no town is put in the wrong state, and few are left in doubt", () => {
    const towns = PLACES.filter(({ zoom }) => zoom <= 9).map((town) => ({ ...town, found: stateAt(town) }));
    expect(towns.filter(({ state, found }) => found && found !== state)).toEqual([]);
    expect(towns.filter(({ found }) => !found).length / towns.length).toBeLessThan(0.05);
  });

  test.each([
    ["Albury, on the Murray", -36.075, 146.924, 0],
    ["Coolangatta", -28.168, 153.536, 0],
    ["Canberra, to within 10 km", -35.281, 149.13, 10],
    ["Auckland", -36.85, 174.76, 0],
  ])("%s is plainly in none", (_, lat, lng, accuracyKm) =>
    expect(stateAt({ lat, lng }, accuracyKm)).toBeNull(),
  );
});
