import type { MapColours } from "@/theme/mapColours";

/**
 * The few of Leaflet's rules that this map needs, then our own. Importing its style sheet would put a
 * link in the page's head, which holds up the first paint of every screen.
 */
export const STYLE_SHEET = `
.leaflet-container { position: absolute; inset: 0; overflow: hidden; z-index: 0; border-radius: inherit;
  font-family: Cairo, system-ui, sans-serif; user-select: none; -webkit-user-select: none;
  -webkit-tap-highlight-color: transparent }
.leaflet-container:focus-visible::after { content: ""; position: absolute; inset: 0; z-index: 900;
  border-radius: inherit; outline: inherit; outline-offset: inherit; pointer-events: none }
.leaflet-pane, .leaflet-layer, .leaflet-tile-container, .leaflet-tile, .leaflet-marker-icon, .leaflet-pane > svg {
  position: absolute; left: 0; top: 0; pointer-events: none }
/* Tiles overlap a little, or their seams would show between whole zooms. */
.leaflet-tile { width: 256.8px !important; height: 256.8px !important }
.leaflet-tile-pane { z-index: 200 }
.leaflet-map-pane, .leaflet-overlay-pane { z-index: 400 }
.leaflet-shadow-pane { z-index: 500 }
.leaflet-marker-pane { z-index: 600 }
.leaflet-touch-drag.leaflet-touch-zoom { touch-action: none }
.leaflet-grab { cursor: grab }
.leaflet-dragging .leaflet-grab { cursor: grabbing }
.leaflet-marker-icon.leaflet-interactive { pointer-events: auto; cursor: pointer; border-radius: 12px }
.leaflet-zoom-animated { transform-origin: 0 0 }
.leaflet-zoom-anim .leaflet-zoom-animated { transition: transform 0.25s cubic-bezier(0, 0, 0.25, 1) }
.leaflet-zoom-anim .leaflet-tile, .leaflet-pan-anim .leaflet-tile { transition: none }
.leaflet-bottom.leaflet-left { position: absolute; left: 50%; bottom: 9px; translate: -50%; z-index: 800; pointer-events: none }
.leaflet-control-scale-line { box-sizing: border-box; display: flex; justify-content: center; border: solid var(--suburb);
  border-width: 0 1.5px 1.5px; font-size: 12px; line-height: 17px; white-space: nowrap; color: var(--town) }
.map-mark { display: flex; justify-content: center }
.map-mark > * { pointer-events: none }
.map-name::before { content: attr(data-name); position: absolute; transform: translate(-50%, -50%);
  white-space: nowrap; line-height: 1 }
.map-name, .leaflet-control-scale-line {
  text-shadow: 0 0 2px var(--halo), 0 0 2px var(--halo), 0 0 3px var(--halo), 0 0 3px var(--halo) }
.map-ring { stroke: var(--ring); stroke-width: 1; stroke-opacity: 0.45; stroke-dasharray: 2 5 }
.map-dot { border-radius: 50%; background: var(--suburb); box-shadow: 0 0 0 1.5px var(--halo) }
`;

export function colourVariables(colours: MapColours): Record<string, string> {
  return Object.fromEntries(Object.entries(colours).map(([name, colour]) => [`--${name}`, colour]));
}
