import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import fc from "fast-check";
import { expect, test } from "vitest";
import { boundsOf, frame, project } from "./camera";
import { distanceKm } from "./distance";
import { PLACES } from "./gazetteer";
import { overlaps, placeNames } from "./mapNames";
import { unpackLine } from "./outlines";
import outlines from "./outlines.generated.json";
import { ringsAround } from "./rings";

const mainland = PLACES.filter(({ lng }) => lng > 112 && lng < 155);
const anyPlace = fc.nat(mainland.length - 1).map((index) => mainland[index]);
const anySize = fc.record({
  width: fc.integer({ min: 280, max: 900 }),
  height: fc.integer({ min: 190, max: 800 }),
});
const measure = (text: string) => ({ width: text.length * 6.5, height: 14 });
const namesAt = (camera, size, taken = []) =>
  placeNames({ camera, size, places: PLACES, pins: [], rings: [], taken, measure });

test("a frame shows every point, with room for its pin", () => {
  fc.assert(
    fc.property(fc.array(anyPlace, { minLength: 1 }), anySize, (points, size) => {
      const camera = frame(points, size);
      const [west, south, east, north] = boundsOf(camera, size);
      for (const point of points) {
        expect(point.lng > west && point.lng < east && point.lat > south).toBe(true);
        const headroom = project(point, camera.zoom).y - project({ lat: north, lng: 0 }, camera.zoom).y;
        expect(headroom).toBeGreaterThan(36);
      }
    }),
  );
});

test("names never touch each other or a pin, at any zoom", () => {
  fc.assert(
    fc.property(anyPlace, fc.integer({ min: 20, max: 160 }), anySize, ({ lat, lng }, tenths, size) => {
      const camera = { lat, lng, zoom: tenths / 10 };
      const pin = { ...project(camera, camera.zoom), width: 32, height: 38 };
      const boxes = [pin, ...namesAt(camera, size, [pin]).map(({ box }) => box)];
      expect(
        boxes.filter((box, index) => boxes.slice(0, index).some((other) => overlaps(box, other))),
      ).toEqual([]);
    }),
    { numRuns: 60 },
  );
});

test("states and capitals are named from afar, then towns, then suburbs", () => {
  const at = (zoom: number) =>
    namesAt({ lat: -33.815, lng: 151.003, zoom }, { width: 700, height: 600 }).map(({ text }) => text);
  expect(at(3)).toEqual(expect.arrayContaining(["Sydney", "Perth", "QLD"]));
  expect(at(3)).not.toContain("Newcastle");
  expect(at(8)).toEqual(expect.arrayContaining(["Newcastle", "Wollongong"]));
  expect(at(8)).not.toContain("Westmead");
  expect(at(13)).toEqual(expect.arrayContaining(["Parramatta", "Westmead"]));
});

test("a ring's label is at the distance that it gives", () => {
  const middle = { lat: -37.81, lng: 144.96 };
  const rings = ringsAround(middle, { lat: -37.9, lng: 145.1, zoom: 11 }, { width: 360, height: 270 });
  expect(rings.map(({ km }) => km)).toEqual([5, 10, 15, 20, 25]);
  for (const { km, along } of rings) expect(distanceKm(middle, along[0])).toBeCloseTo(km, 1);
});

test("the capitals and the cities are drawn on land", () => {
  const land = {
    type: "MultiPolygon" as const,
    coordinates: outlines.land.map((ring) => [unpackLine(ring)]),
  };
  const drowned = PLACES.filter(
    ({ zoom, lat, lng }) => zoom <= 5 && !booleanPointInPolygon([lng, lat], land),
  );
  expect(drowned.map(({ name }) => name)).toEqual([]);
});
