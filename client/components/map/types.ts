import type { Ref } from "react";
import type { Camera, Size } from "@shared/geo/camera";
import type { Point } from "@shared/geo/point";

export interface Pin extends Point {
  id: string;
  name: string;
  /** Its row's number, where there is a list. */
  rank?: number;
}

/** Where distances are measured from: the device, with its accuracy, or a chosen place. */
export interface Origin extends Point {
  accuracyKm?: number;
}

export interface MapProps {
  label: string;
  pins: readonly Pin[];
  /** What to keep in view, until the member moves the map. */
  framed: readonly Point[];
  /** What the member asked to see. A new one is framed even if the map has been moved. */
  subject?: string;
  origin?: Origin | null;
  chosenId?: string;
  /** Each new object brings its point into view. */
  spotlight?: Point;
  /** A picture, which cannot be moved or pressed. */
  still?: boolean;
  onChoose?(id: string): void;
  onOpen?(id: string): void;
  onLocate?(): void;
  onPressPoint?(point: Point): void;
}

/** One pin, or several that are too close to tell apart. */
export interface Mark extends Point {
  key: string;
  pin?: Pin;
  count: number;
  chosen: boolean;
  spokenLabel: string;
}

export interface SurfaceHandle {
  show(camera: Camera, animated: boolean): void;
}

/** The part of a map that differs between phones and the web. */
export interface SurfaceProps extends Pick<MapProps, "label" | "origin" | "still" | "onPressPoint"> {
  ref: Ref<SurfaceHandle>;
  initialCamera: Camera;
  /** Of the part above the buttons, on which a camera is centred. */
  size: Size;
  buttonsHeight: number;
  marks: Mark[];
  onPressMark(mark: Mark): void;
  /** The member has begun to move the map. */
  onGrab(): void;
  onSettle(camera: Camera): void;
}
