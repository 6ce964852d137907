import { RADIANS } from "./distance";
import type { Point } from "./point";

/** A view in Web Mercator, where the world is 256 px wide at zoom 0 and doubles with each step. */
export interface Camera extends Point {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Pixel {
  x: number;
  y: number;
}

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 16;
/** Near enough to read the suburbs around a point. */
export const SUBURB_ZOOM = 12;
/** A map opens no closer than this, so that its surroundings can be recognised. */
export const DISTRICT_ZOOM = 11;

const WHOLE_COUNTRY: Point[] = [
  { lat: -12, lng: 114 },
  { lat: -43, lng: 153.5 },
];

export function worldWidth(zoom: number): number {
  return 256 * 2 ** zoom;
}

export function project({ lat, lng }: Point, zoom: number): Pixel {
  const world = worldWidth(zoom);
  return { x: (lng / 360) * world, y: (-Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI)) * world };
}

export function unproject({ x, y }: Pixel, zoom: number): Point {
  const world = worldWidth(zoom);
  return { lat: Math.atan(Math.sinh((-y / world) * 2 * Math.PI)) / RADIANS, lng: (x / world) * 360 };
}

// A pin stands above its point, so the top needs the most room.
const MARGIN = { side: 32, top: 44, bottom: 6 };

/** A small map needs every pixel, and a large one looks better with space around what it shows. */
function roomIn(length: number): number {
  return Math.min(length, 250 + (length - 250) * 0.8);
}

/** The closest view that shows every point with its pin, or the whole country if there are none. */
export function frame(points: readonly Point[], size: Size, closest = SUBURB_ZOOM): Camera {
  const pixels = (points.length > 0 ? points : WHOLE_COUNTRY).map((point) => project(point, 0));
  const span = (axis: keyof Pixel): [number, number] =>
    pixels.reduce(
      ([low, high], pixel) => [Math.min(low, pixel[axis]), Math.max(high, pixel[axis])],
      [Infinity, -Infinity],
    );
  const [[left, right], [top, bottom]] = [span("x"), span("y")];
  const scale = Math.min(
    Math.max(1, roomIn(size.width) - 2 * MARGIN.side) / (right - left),
    Math.max(1, roomIn(size.height) - MARGIN.top - MARGIN.bottom) / (bottom - top),
  );
  const zoom = Math.max(MIN_ZOOM, Math.min(closest, Math.log2(scale)));
  const lift = (MARGIN.top - MARGIN.bottom) / 2 / 2 ** zoom;
  return { ...unproject({ x: (left + right) / 2, y: (top + bottom) / 2 - lift }, 0), zoom };
}

/** West, south, east and north of what a camera shows, with this many pixels to spare. */
export function boundsOf(camera: Camera, size: Size, spare = 0): [number, number, number, number] {
  const { x, y } = project(camera, camera.zoom);
  const [across, down] = [size.width / 2 + spare, size.height / 2 + spare];
  const southWest = unproject({ x: x - across, y: y + down }, camera.zoom);
  const northEast = unproject({ x: x + across, y: y - down }, camera.zoom);
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}
