import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";
import { type Camera, DISTRICT_ZOOM, frame, type Size } from "@shared/geo/camera";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import type { MapProps, SurfaceHandle } from "./types";

interface CameraControl {
  surface: RefObject<SurfaceHandle | null>;
  /** Where the map last came to rest. */
  camera: Camera;
  settle(camera: Camera): void;
  /** Goes where the member asked, and stays there. */
  goTo(camera: Camera): void;
  /** Stops following what is framed, or starts again. */
  hold(held: boolean): void;
}

/** Follows what is framed until the member takes over, so that a late position or list never pulls the map away. */
export function useCamera({ framed, subject = "" }: MapProps, size: Size): CameraControl {
  const surface = useRef<SurfaceHandle>(null);
  const heldDuring = useRef<string>(null);
  const reducedMotion = useReducedMotion();
  const wanted = frame(framed, size, DISTRICT_ZOOM);
  const [camera, settle] = useState(wanted);

  const follow = useEffectEvent(() => {
    if (heldDuring.current === subject) return;
    heldDuring.current = null;
    surface.current?.show(wanted, !reducedMotion);
  });
  useEffect(() => follow(), [wanted.lat, wanted.lng, wanted.zoom, subject]);

  function hold(held: boolean): void {
    heldDuring.current = held ? subject : null;
  }

  function goTo(next: Camera): void {
    hold(true);
    surface.current?.show(next, !reducedMotion);
  }

  return { surface, camera, settle, goTo, hold };
}
