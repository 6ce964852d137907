import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import type { Corner, Line } from "@shared/geo/outlines";
import type { Point } from "@shared/geo/point";

// In degrees, of about 100 km.
const FURTHEST_OUT = 0.03;
const SHORE = 0.005;
const SIDE = 0.008;

function gap([x, y]: Corner, [toX, toY]: Corner): number {
  return Math.hypot(toX - x, toY - y);
}

/** Extra corners on the sides that pass near a place, so that the coast can bend there. */
function divided(ring: Line, places: Corner[]): Line {
  return ring.flatMap((from, index) => {
    const to = ring[index + 1] ?? from;
    const length = gap(from, to);
    const isNear = places.some((place) => gap(from, place) < length + FURTHEST_OUT);
    const parts = isNear ? Math.max(1, Math.round(length / SIDE)) : 1;
    return Array.from({ length: parts }, (_, part): Corner => {
      const share = part / parts;
      return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
    });
  });
}

/** The source's coast is a kilometre or two out in places. This eases it seaward around the towns it drowns. */
export function reachPlaces(rings: Line[], towns: Point[]): Line[] {
  const isAshore = (place: Corner, coast: Line[]): boolean =>
    coast.some((ring) => booleanPointInPolygon(place, { type: "Polygon", coordinates: [ring] }));
  const drowned = towns.map(({ lat, lng }): Corner => [lng, lat]).filter((place) => !isAshore(place, rings));

  let coast = rings.map((ring) => divided(ring, drowned));
  // Twice over, since a pull towards one town can fall short or undo another.
  for (const place of [...drowned, ...drowned]) {
    const nearest = coast
      .flat()
      .reduce((best, corner) => (gap(corner, place) < gap(best, place) ? corner : best));
    const out = gap(nearest, place);
    if (out > FURTHEST_OUT || isAshore(place, coast)) continue;
    const push = (out + SHORE) / out;
    coast = coast.map((ring) =>
      ring.map(([x, y]): Corner => {
        const share = push * Math.exp(-((gap([x, y], nearest) / (1.5 * (out + SHORE))) ** 2));
        return share < 0.01
          ? [x, y]
          : [x + (place[0] - nearest[0]) * share, y + (place[1] - nearest[1]) * share];
      }),
    );
  }
  return coast;
}
