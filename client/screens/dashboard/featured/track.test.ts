import fc from "fast-check";
import { GAP, GUTTER } from "@/theme";
import { layOutTrack, restingStop } from "./track";

test("every card is whole at some stop, the next one peeks, and the row never slides past its end", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 280, max: 680 }), (count, view) => {
      const { cardWidth, length, abreast, stops } = layOutTrack(count, view);
      const left = (card: number, stop: number) => GUTTER + card * (cardWidth + GAP) - stop;
      stops.forEach((stop, first) => {
        expect(left(first, stop)).toBeGreaterThanOrEqual(GUTTER);
        expect(left(first + abreast - 1, stop) + cardWidth).toBeLessThanOrEqual(view - GUTTER);
        if (first + abreast < count) expect(left(first + abreast, stop)).toBeLessThan(view - 20);
        expect(stop).toBeLessThanOrEqual(Math.max(0, length - view));
      });
      expect(stops.length + abreast - 1).toBe(count);
    }),
  );
});

test.each([
  ["a short, slow drag returns", 100, 0, 0],
  ["a long, slow drag goes on", 200, 0, 1],
  ["a flick goes on one card", 30, 900, 1],
  ["a long flick goes no further", 280, 900, 1],
  ["a flick back goes back", 280, -900, 0],
  ["a flick at the end stays", 620, 900, 2],
])("%s", (_name, slid, speed, stop) => {
  expect(restingStop([0, 300, 600], slid, speed)).toBe(stop);
});
