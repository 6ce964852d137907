import { circle, divIcon, type LayerGroup, layerGroup, type Map as LeafletMap, marker } from "leaflet";
import { type Pixel, project, type Size } from "@shared/geo/camera";
import { type Box, type MapName, type NameKind, placeNames } from "@shared/geo/mapNames";
import type { Place } from "@shared/geo/place";
import type { Point } from "@shared/geo/point";
import { ringsAround } from "@shared/geo/rings";
import { ORIGIN_BOX } from "../MarkView";
import type { Mark } from "../types";

const LETTERING: Record<NameKind, { weight: number; size: number; spacing: number; colour: string }> = {
  pin: { weight: 700, size: 13, spacing: 0, colour: "pinName" },
  capital: { weight: 700, size: 14, spacing: 0, colour: "town" },
  town: { weight: 700, size: 12, spacing: 0, colour: "town" },
  suburb: { weight: 400, size: 12, spacing: 0, colour: "suburb" },
  ring: { weight: 700, size: 12, spacing: 0, colour: "ring" },
  state: { weight: 700, size: 12, spacing: 1.5, colour: "state" },
};
const LONGEST_PIN_NAME = 28;
const SCALE_BAR = { width: 84, height: 30 };

const ruler = document.createElement("canvas").getContext("2d");

function fontOf(kind: NameKind): string {
  return `${LETTERING[kind].weight} ${LETTERING[kind].size}px Cairo, system-ui, sans-serif`;
}

function measure(text: string, kind: NameKind): Size {
  const { size, spacing } = LETTERING[kind];
  if (ruler) ruler.font = fontOf(kind);
  return { width: (ruler?.measureText(text).width ?? 0) + text.length * spacing, height: size + 2 };
}

/** Drawn by the style sheet from an attribute, so that names stay out of the text that is read or searched. */
function lettering({ text, kind }: MapName, offset: Pixel): HTMLElement {
  const element = document.createElement("div");
  element.className = "map-name";
  element.dataset.name = text;
  Object.assign(element.style, {
    font: fontOf(kind),
    letterSpacing: `${LETTERING[kind].spacing}px`,
    color: `var(--${LETTERING[kind].colour})`,
    translate: `${Math.round(offset.x)}px ${Math.round(offset.y)}px`,
  });
  return element;
}

function shortened(name: string): string {
  return name.length > LONGEST_PIN_NAME ? `${name.slice(0, LONGEST_PIN_NAME - 1).trimEnd()}…` : name;
}

interface Drawn {
  places: readonly Place[];
  marks: Mark[];
  origin?: Point | null;
  buttonsHeight: number;
}

/** The names of pins, states, towns and suburbs, and the rings of distance, for what the map now shows. */
export function namesLayer(map: LeafletMap, { places, marks, origin, buttonsHeight }: Drawn): LayerGroup {
  const zoom = map.getZoom();
  const { x: width, y: height } = map.getSize();
  const camera = { ...map.getCenter(), zoom };
  const middle = project(camera, zoom);
  const [left, top] = [middle.x - width / 2, middle.y - height / 2];

  const taken: Box[] = [
    { x: middle.x, y: top + height - SCALE_BAR.height / 2, ...SCALE_BAR },
    { x: left, y: top + height, width: 250, height: buttonsHeight * 2 },
    { x: left + width, y: top + height, width: width > 400 ? 430 : 230, height: buttonsHeight * 2 },
    ...(origin ? [{ ...project(origin, zoom), width: ORIGIN_BOX, height: ORIGIN_BOX }] : []),
    ...marks.map((mark) => {
      const { x, y } = project(mark, zoom);
      const digits = String(mark.pin?.rank ?? mark.count).length;
      return { x, y: y - 18, width: Math.max(32, digits * 8 + (mark.pin ? 14 : 30)), height: 38 };
    }),
  ];
  const pins = marks
    .flatMap(({ pin, chosen }) => (pin?.rank ? [{ ...pin, order: chosen ? 0 : pin.rank }] : []))
    .sort((a, b) => a.order - b.order)
    .map((pin) => ({ ...pin, name: shortened(pin.name) }));

  const rings = origin ? ringsAround(origin, camera, { width, height }) : [];

  const inert = { pane: "shadowPane", interactive: false, keyboard: false };
  const names = placeNames({ camera, size: { width, height }, places, pins, rings, taken, measure }).flatMap(
    (name) => {
      const { x, y } = project(name, zoom);
      const html = lettering(name, { x: name.box.x - x, y: name.box.y - y });
      const dot = name.kind === "capital" ? 6 : 4;
      return [
        divIcon({ html, className: "", iconSize: [0, 0] }),
        ...(name.dotted ? [divIcon({ className: "map-dot", iconSize: [dot, dot] })] : []),
      ].map((icon) => marker([name.lat, name.lng], { icon, ...inert }));
    },
  );
  const circles = rings.map(({ middle: { lat, lng }, km }) =>
    circle([lat, lng], { radius: km * 1000, className: "map-ring", fill: false, interactive: false }),
  );
  return layerGroup([...circles, ...names]);
}
