import { type State, STATE_FACTS, STATES } from "../states";
import { boundsOf, type Camera, type Pixel, project, type Size } from "./camera";
import { CAPITAL_ZOOM, type Place } from "./place";
import type { Point } from "./point";
import type { Ring } from "./rings";

export type NameKind = "pin" | "capital" | "town" | "suburb" | "state" | "ring";
const PLACE_KINDS: NameKind[] = ["capital", "town", "suburb"];

/** A rectangle in the world's pixels at the camera's zoom, by its middle. */
export type Box = Pixel & Size;

export interface MapName extends Point {
  text: string;
  kind: NameKind;
  box: Box;
  /** It stands beside a dot at its point. */
  dotted: boolean;
}

export interface Scene {
  camera: Camera;
  size: Size;
  places: readonly Place[];
  pins: readonly (Point & { name: string })[];
  rings: readonly Ring[];
  /** What names must keep clear of: pins, the scale bar, buttons. */
  taken: readonly Box[];
  measure(text: string, kind: NameKind): Size;
}

const STATE_MIDDLES: Partial<Record<State, Point>> = {
  NSW: { lat: -32.2, lng: 146 },
  VIC: { lat: -36.9, lng: 143.2 },
  QLD: { lat: -23, lng: 144.3 },
  WA: { lat: -25.5, lng: 122 },
  SA: { lat: -29.6, lng: 134.8 },
  TAS: { lat: -42, lng: 146.5 },
  NT: { lat: -19.8, lng: 133.5 },
};

const ZOOMS = { stateInFull: 4.6, lastState: 7, pinNames: 7, noDots: 9.5 };
/** Clear pixels around a name. Lesser places get more, which keeps a city from becoming a wall of words. */
const AIR: Record<NameKind, number> = { pin: 0, capital: 1, state: 1, ring: 4, town: 9, suburb: 15 };
/** From a pin's point to the middle of its head, and from there to its name. */
const PIN_HEAD = { up: 21, across: 20 };

export function overlaps(a: Box, b: Box, air = 0): boolean {
  return (
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 + air &&
    Math.abs(a.y - b.y) < (a.height + b.height) / 2 + air
  );
}

function kindOf(place: Place, zoom: number): NameKind {
  if (place.zoom === CAPITAL_ZOOM) return "capital";
  // A place turns bold well after it first appears, and the least of them never do.
  return place.zoom <= Math.min(7, zoom / 1.7) ? "town" : "suburb";
}

/** Where the middle of a name may go, from its point, in order of preference. */
function offsetsFor(kind: NameKind, { width, height }: Size, dotted: boolean): [number, number][] {
  const beside = (gap: number, down = 0): [number, number][] => [
    [width / 2 + gap, down],
    [-width / 2 - gap, down],
  ];
  const below = (gap: number): [number, number] => [0, height / 2 + gap];
  const above = (gap: number): [number, number] => [0, -height / 2 - gap];
  if (kind === "pin") return [...beside(PIN_HEAD.across, -PIN_HEAD.up), below(4)];
  if (kind === "state" || kind === "ring") return [[0, 0]];
  const near: [number, number][] = dotted
    ? [...beside(6), below(4), above(4)]
    : [[0, 0], below(3), below(11)];
  return kind === "capital" ? [...near, ...beside(15), below(14), above(14), ...beside(28)] : near;
}

/** The names that fit in view, the most important first, none touching another or cut by the map's edge. */
export function placeNames({ camera, size, places, pins, rings, taken, measure }: Scene): MapName[] {
  const { zoom } = camera;
  const middle = project(camera, zoom);
  const [west, south, east, north] = boundsOf(camera, size);
  const boxes = [...taken];
  const names: MapName[] = [];

  const isFree = (box: Box, air: number): boolean =>
    Math.abs(box.x - middle.x) < (size.width - box.width) / 2 - 4 &&
    Math.abs(box.y - middle.y) < (size.height - box.height) / 2 - 4 &&
    !boxes.some((other, index) => overlaps(box, other, index < taken.length ? 0 : air));

  function offer({ lat, lng }: Point, text: string, kind: NameKind): boolean {
    if (lng < west || lng > east || lat < south || lat > north) return false;
    const { x, y } = project({ lat, lng }, zoom);
    const lettering = measure(text, kind);
    const dot = zoom < ZOOMS.noDots && PLACE_KINDS.includes(kind) ? { x, y, width: 6, height: 6 } : null;
    if (dot && names.some(({ box }) => overlaps(dot, box, AIR[kind]))) return false;
    const box = offsetsFor(kind, lettering, dot !== null)
      .map(([across, down]) => ({ x: x + across, y: y + down, ...lettering }))
      .find((spot) => isFree(spot, AIR[kind]));
    if (!box) return false;
    const dotted = dot !== null && !taken.some((cover) => overlaps(dot, cover));
    boxes.push(box, ...(dotted ? [dot] : []));
    names.push({ lat, lng, text, kind, box, dotted });
    return true;
  }

  const shown = places.filter((place) => place.zoom <= zoom);
  const offerPlaces = (capitals: boolean): void =>
    shown
      .filter((place) => (place.zoom === CAPITAL_ZOOM) === capitals)
      .forEach((place) => offer(place, place.name, kindOf(place, zoom)));

  offerPlaces(true);
  if (zoom >= ZOOMS.pinNames) for (const pin of pins) offer(pin, pin.name, "pin");
  for (const { km, along } of rings) along.some((point) => offer(point, `${km} km`, "ring"));
  for (const state of zoom < ZOOMS.lastState ? STATES : []) {
    const point = STATE_MIDDLES[state];
    const text = zoom < ZOOMS.stateInFull ? state : STATE_FACTS[state].name.toUpperCase();
    if (point) offer(point, text, "state");
  }
  offerPlaces(false);
  return names;
}
