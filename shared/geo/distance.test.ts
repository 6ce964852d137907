import fc from "fast-check";
import { getDistance, getGreatCircleBearing } from "geolib";
import { expect, test } from "vitest";
import { bearing, byDistance, describeWay, distanceKm } from "./distance";

const within = (min: number, max: number) =>
  fc.integer({ min: min * 1e5, max: max * 1e5 }).map((n) => n / 1e5);
const anywhere = fc.record({ lat: within(-89, 89), lng: within(-180, 180) });
const australian = fc.record({ lat: within(-44, -10), lng: within(113, 154) });

test("distances agree with geolib to two metres, once its larger sphere is allowed for", () => {
  fc.assert(
    fc.property(fc.oneof(anywhere, australian), australian, (from, to) => {
      const theirs = (getDistance(from, to, 0.01) / 1000) * (6371 / 6378.137);
      expect(Math.abs(distanceKm(from, to) - theirs)).toBeLessThan(0.002);
    }),
  );
});

test("bearings agree with geolib", () => {
  fc.assert(
    fc.property(australian, australian, (from, to) => {
      fc.pre(distanceKm(from, to) > 0.1);
      const apart = Math.abs(bearing(from, to) - getGreatCircleBearing(from, to));
      expect(Math.min(apart, 360 - apart)).toBeLessThan(0.001);
    }),
  );
});

test("the far side of the earth is half its circumference away", () => {
  expect(distanceKm({ lat: -33.87, lng: 151.21 }, { lat: 33.87, lng: -28.79 })).toBeCloseTo(
    Math.PI * 6371,
    2,
  );
});

test("the order is by number, not by text, and is settled before rounding", () => {
  const albury = { lat: -36.0748, lng: 146.924 };
  const centres = [
    { lat: -32.09, lng: 115.82 },
    { lat: -33.6891, lng: 150.8029 },
    { lat: -38.1609, lng: 145.1928 },
  ];
  expect(byDistance(centres, albury).map((centre) => describeWay(albury, centre))).toEqual([
    "278.1 km · south-west",
    "442.2 km · north-east",
    "2,886.1 km · west",
  ]);

  const [further, nearer] = [0.0092, 0.009].map((north) => ({ ...albury, lat: albury.lat + north }));
  expect(describeWay(albury, further)).toBe(describeWay(albury, nearer));
  expect(byDistance([further, nearer], albury)).toEqual([nearer, further]);
});

test.each([
  [0.1, -0.01, "11.2 km · north"],
  [-0.1, 0.12, "15.7 km · south-east"],
  [0, 0.0001, "0.0 km"],
])("a step of %f north and %f east reads %s", (north, east, text) => {
  expect(describeWay({ lat: -34, lng: 151 }, { lat: -34 + north, lng: 151 + east })).toBe(text);
});
