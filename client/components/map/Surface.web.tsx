import { circle, control, type LatLng, type Map as LeafletMap, map as leafletMap } from "leaflet";
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { type Camera, MAX_ZOOM, MIN_ZOOM, project, unproject } from "@shared/geo/camera";
import type { Point } from "@shared/geo/point";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { usePlaces } from "@/stores/places";
import { TOUCH, useScheme } from "@/theme";
import { MAP_COLOURS } from "@/theme/mapColours";
import { MARK_BOX, MarkView, ORIGIN_BOX, OriginView } from "./MarkView";
import type { SurfaceProps } from "./types";
import { groundLayer } from "./web/ground";
import { LeafletMarker } from "./web/LeafletMarker";
import { namesLayer } from "./web/names";
import { colourVariables, STYLE_SHEET } from "./web/styleSheet";

/** The middle of the map cannot be dragged out of this: Australia with its outer islands. */
const REACH = { south: -46, west: 95, north: -8, east: 169 };

function lowered(point: Point, zoom: number, pixels: number): Point {
  const { x, y } = project(point, zoom);
  return unproject({ x, y: y + pixels }, zoom);
}

function withinReach({ lat, lng }: LatLng): Point {
  return {
    lat: Math.max(REACH.south, Math.min(REACH.north, lat)),
    lng: Math.max(REACH.west, Math.min(REACH.east, lng)),
  };
}

/** Leaflet over the bundled outlines. It asks no other host for anything. */
export function Surface({
  ref,
  label,
  initialCamera,
  size,
  buttonsHeight,
  marks,
  origin,
  still,
  onPressMark,
  onPressPoint,
  onGrab,
  onSettle,
}: SurfaceProps): ReactElement {
  const colours = MAP_COLOURS[useScheme()];
  const { places } = usePlaces();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LeafletMap>();
  // For a move asked for as the map is first drawn, before `map` is set.
  const latest = useRef<LeafletMap>(null);
  // Leaflet ignores a move while it is animating a zoom, so the latest one waits for the end.
  const zooming = useRef<{ next?: Camera }>(null);

  function show(target: LeafletMap, camera: Camera, animated: boolean): void {
    if (zooming.current) zooming.current.next = camera;
    else
      target.setView(
        lowered(camera, camera.zoom, buttonsHeight / 2),
        camera.zoom,
        animated ? {} : { animate: false },
      );
  }
  useImperativeHandle(ref, () => ({
    show(camera, animated) {
      if (latest.current) show(latest.current, camera, animated && map !== undefined);
    },
  }));

  const start = useEffectEvent((target: LeafletMap) => show(target, initialCamera, false));
  const settle = useEffectEvent((target: LeafletMap) => {
    const next = zooming.current?.next;
    zooming.current = null;
    if (next) return show(target, next, false);
    const [middle, zoom] = [target.getCenter(), target.getZoom()];
    const allowed = withinReach(middle);
    if (!middle.equals(allowed, 1)) target.panTo(allowed);
    onSettle({ ...lowered(middle, zoom, -buttonsHeight / 2), zoom });
  });
  const grab = useEffectEvent(() => onGrab());
  const pressPoint = useEffectEvent(({ lat, lng }: Point) => onPressPoint?.({ lat, lng }));

  useEffect(() => {
    if (!container.current) return;
    const animated = !useReducedMotion.getState();
    const made = leafletMap(container.current, {
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0,
      wheelPxPerZoomLevel: 30,
      zoomControl: false,
      attributionControl: false,
      trackResize: false,
      boxZoom: false,
      fadeAnimation: false,
      zoomAnimation: animated,
      inertia: animated,
      ...(still && {
        dragging: false,
        touchZoom: false,
        scrollWheelZoom: false,
        doubleClickZoom: false,
        keyboard: false,
      }),
    });
    start(made);
    control.scale({ imperial: false, maxWidth: 76 }).addTo(made);
    made.on({
      zoomanim: () => void (zooming.current ??= {}),
      moveend: () => settle(made),
      click: ({ latlng }) => pressPoint(latlng),
      keydown: ({ originalEvent: { key } }) => key === "Enter" && pressPoint(made.getCenter()),
    });
    const stop = new AbortController();
    for (const gesture of still ? [] : ["pointerdown", "wheel", "keydown"])
      made.getContainer().addEventListener(gesture, () => grab(), { passive: true, signal: stop.signal });
    latest.current = made;
    setMap(made);
    return () => {
      stop.abort();
      // Leaflet finishes a zoom on a timer, which throws if the map has gone.
      made.off();
      setTimeout(() => made.remove(), 300);
    };
  }, [still]);

  useEffect(() => {
    if (container.current?.offsetHeight) map?.invalidateSize({ animate: false });
  }, [map, size.width, size.height]);

  useEffect(() => {
    const ground = map && groundLayer(colours).addTo(map);
    return () => void ground?.remove();
  }, [map, colours]);

  useEffect(() => {
    if (!map || !origin?.accuracyKm) return;
    const style = { stroke: false, fillColor: colours.meHalo, fillOpacity: 1, interactive: false };
    const halo = circle([origin.lat, origin.lng], { radius: origin.accuracyKm * 1000, ...style }).addTo(map);
    return () => void halo.remove();
  }, [map, origin, colours]);

  // Each move ends with new marks, and so with new names.
  useEffect(() => {
    const names = map && namesLayer(map, { places: places ?? [], marks, origin, buttonsHeight }).addTo(map);
    return () => void names?.remove();
  }, [map, places, marks, origin, buttonsHeight]);

  return (
    <>
      <style>{STYLE_SHEET}</style>
      <div
        ref={container}
        role={still ? "img" : "group"}
        aria-label={label}
        style={colourVariables(colours)}
      />
      {map && origin && (
        <LeafletMarker map={map} at={origin} size={[ORIGIN_BOX, ORIGIN_BOX]} label="Distances are from here">
          <OriginView origin={origin} />
        </LeafletMarker>
      )}
      {map &&
        marks.map((mark) => (
          <LeafletMarker
            key={mark.key}
            map={map}
            at={mark}
            size={[TOUCH, MARK_BOX.height]}
            standing
            raised={mark.chosen}
            label={mark.spokenLabel}
            onPress={still || onPressPoint ? undefined : () => onPressMark(mark)}
          >
            <MarkView mark={mark} />
          </LeafletMarker>
        ))}
    </>
  );
}
