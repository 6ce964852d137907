import { divIcon, type LeafletKeyboardEvent, type Map as LeafletMap, marker } from "leaflet";
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";
import type { Point } from "@shared/geo/point";

interface Props {
  map: LeafletMap;
  at: Point;
  size: [width: number, height: number];
  /** Its point is at its foot, not its middle. */
  standing?: boolean;
  raised?: boolean;
  label: string;
  onPress?(): void;
  children: ReactNode;
}

/** Puts a React view on the map. With `onPress` it is a button. */
export function LeafletMarker({
  map,
  at: { lat, lng },
  size: [width, height],
  standing,
  raised,
  label,
  onPress,
  children,
}: Props): ReactElement {
  const pressable = Boolean(onPress);
  const [html] = useState(() => document.createElement("div"));
  const [placed] = useState(() =>
    marker([lat, lng], {
      icon: divIcon({
        html,
        className: "map-mark",
        iconSize: [width, height],
        iconAnchor: [width / 2, standing ? height : height / 2],
      }),
      interactive: pressable,
      keyboard: pressable,
    }),
  );

  const press = useEffectEvent(() => onPress?.());
  useEffect(() => {
    const events = {
      click: () => press(),
      keydown({ originalEvent: event }: LeafletKeyboardEvent) {
        if (event.key !== "Enter" && event.key !== " ") return;
        event.preventDefault();
        press();
      },
    };
    placed.on(events).addTo(map);
    return () => {
      // A group that is opened by keyboard goes away, and the focus must not go with it.
      if (placed.getElement() === document.activeElement) map.getContainer().focus({ preventScroll: true });
      placed.off(events).remove();
    };
  }, [map, placed]);

  useEffect(() => {
    const element = placed
      .setLatLng([lat, lng])
      .setZIndexOffset(raised ? 1000 : 0)
      .getElement();
    element?.setAttribute("role", pressable ? "button" : "img");
    element?.setAttribute("aria-label", label);
    if (pressable) element?.setAttribute("aria-current", String(Boolean(raised)));
  }, [placed, lat, lng, raised, pressable, label]);

  return createPortal(children, html);
}
