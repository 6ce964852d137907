import { type Camera, type Size, worldWidth } from "./camera";
import { bearing, distanceKm, KM_PER_DEGREE, RADIANS } from "./distance";
import type { Point } from "./point";

export interface Ring {
  middle: Point;
  km: number;
  /** Where its label may go, best first. */
  along: Point[];
}

const STEPS_KM = [0.5, 1, 2, 5, 10, 25, 50];
const LEAST_GAP_PX = 70;
/** Further out, the map's stretching would put a ring in the wrong place. */
const WIDEST_KM = 100;
/** In degrees, from the heading towards the middle of the view. */
const TURNS = [0, 15, -15, 45, -45, 90, -90, 180];

/** The rings at round distances from a point that cross the view. They give a map with no roads its scale. */
export function ringsAround(middle: Point, camera: Camera, { width, height }: Size): Ring[] {
  const squeeze = Math.cos(middle.lat * RADIANS);
  const pixelsPerKm = worldWidth(camera.zoom) / (360 * KM_PER_DEGREE * squeeze);
  const corner = Math.hypot(width, height) / 2;
  const step = STEPS_KM.find((km) => km * pixelsPerKm >= Math.max(LEAST_GAP_PX, corner / 4));
  if (step === undefined) return [];
  const [away, towards] = [distanceKm(middle, camera), bearing(middle, camera)];
  return Array.from({ length: WIDEST_KM / step }, (_, index) => (index + 1) * step)
    .filter((km) => Math.abs(km - away) * pixelsPerKm < corner)
    .map((km) => ({
      middle,
      km,
      along: TURNS.map((turn) => (towards + turn) * RADIANS).map((heading) => ({
        lat: middle.lat + (km * Math.cos(heading)) / KM_PER_DEGREE,
        lng: middle.lng + (km * Math.sin(heading)) / KM_PER_DEGREE / squeeze,
      })),
    }));
}
