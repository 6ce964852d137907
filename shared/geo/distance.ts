import { formatNumber } from "../numbers";
import type { Point } from "./point";

const EARTH_RADIUS_KM = 6371;
export const RADIANS = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS;

/** Along the great circle. */
export function distanceKm(from: Point, to: Point): number {
  const northward = Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2;
  const eastward = Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  const chord = northward + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * eastward;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, chord)));
}

/** The heading on setting out, in degrees clockwise from north. */
export function bearing(from: Point, to: Point): number {
  const [start, end, across] = [from.lat * RADIANS, to.lat * RADIANS, (to.lng - from.lng) * RADIANS];
  const east = Math.sin(across) * Math.cos(end);
  const north = Math.cos(start) * Math.sin(end) - Math.sin(start) * Math.cos(end) * Math.cos(across);
  return (Math.atan2(east, north) / RADIANS + 360) % 360;
}

const COMPASS = ["north", "north-east", "east", "south-east", "south", "south-west", "west", "north-west"];

/** "37.4 km · north-west". A way too short to show has no direction. */
export function describeWay(from: Point, to: Point): string {
  const km = formatNumber(distanceKm(from, to), 1);
  return km === "0.0" ? "0.0 km" : `${km} km · ${COMPASS[Math.round(bearing(from, to) / 45) % 8]}`;
}

/** Nearest first, by the unrounded distance. Equals keep their order. */
export function byDistance<T extends Point>(points: readonly T[], from: Point): T[] {
  return points
    .map((point) => ({ point, km: distanceKm(from, point) }))
    .sort((a, b) => a.km - b.km)
    .map(({ point }) => point);
}
