import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { type State, STATES } from "../states";
import { KM_PER_DEGREE, RADIANS } from "./distance";
import type { Point } from "./point";
import outlines from "./states.generated.json";

type Ring = [lng: number, lat: number][];

// The outlines are coarse: borders stray by a few kilometres, and headlands and islands are missing.
const BORDER_ERROR_KM = 6;
const OFFSHORE_KM = 40;

/** On a flat map around the point, which is true enough for the short distances that matter here. */
function kmToRing({ lat, lng }: Point, ring: Ring): number {
  const squeeze = Math.cos(lat * RADIANS);
  const corners = ring.map(([x, y]) => ({ x: (x - lng) * squeeze, y: y - lat }));
  const gaps = corners.map(({ x, y }, index) => {
    const next = corners[index + 1] ?? { x, y };
    const [dx, dy] = [next.x - x, next.y - y];
    const along = Math.max(0, Math.min(1, -(x * dx + y * dy) / (dx * dx + dy * dy || 1)));
    return Math.hypot(x + along * dx, y + along * dy);
  });
  return Math.min(...gaps) * KM_PER_DEGREE;
}

/** Zero inside it. */
export function kmToState(point: Point, state: State): number {
  const coordinates = outlines[state] as Ring[][];
  if (booleanPointInPolygon([point.lng, point.lat], { type: "MultiPolygon", coordinates })) return 0;
  return Math.min(...coordinates.flat().map((ring) => kmToRing(point, ring)));
}

/** The state that a point is plainly in: null overseas, and where a border is within its margin of error. */
export function stateAt(point: Point, accuracyKm = 0): State | null {
  const [first, second] = STATES.map((state) => ({ state, km: kmToState(point, state) })).sort(
    (a, b) => a.km - b.km,
  );
  if (!first || !second || first.km > OFFSHORE_KM) return null;
  return second.km - first.km > BORDER_ERROR_KM + accuracyKm ? first.state : null;
}
