import type { Point } from "./point";

/** South, west, north and east edges: the mainland with Tasmania, then the inhabited outer islands. */
const AREAS: readonly (readonly [number, number, number, number])[] = [
  [-43.9, 112.8, -19, 153.8],
  [-19, 121, -11.05, 147.5], // The north, short of Indonesia's and Papua New Guinea's islands
  [-11.05, 141.8, -9.2, 144.2], // Cape York and the Torres Strait
  [-31.7, 158.9, -31.4, 159.2], // Lord Howe
  [-29.2, 167.8, -28.9, 168.1], // Norfolk
  [-10.7, 105.4, -10.3, 105.8], // Christmas
  [-12.3, 96.7, -11.7, 97.0], // Cocos (Keeling)
];

export function isInAustralia({ lat, lng }: Point): boolean {
  return AREAS.some(
    ([south, west, north, east]) => lat >= south && lat <= north && lng >= west && lng <= east,
  );
}

/** Why a point is refused, with its likely cause; null when it is in Australia. */
export function pointProblem({ lat, lng }: Point): string | null {
  if (isInAustralia({ lat, lng })) return null;
  const outside = `${lat}, ${lng} is outside Australia.`;
  const guesses: [Point, string][] = [
    [{ lat: lng, lng: lat }, "Latitude and longitude look swapped"],
    [{ lat: -lat, lng }, "The latitude seems to be missing its minus sign"],
    [{ lat: -lng, lng: lat }, "Latitude and longitude look swapped, with the minus sign missing"],
    [{ lat: -Math.abs(lat), lng: -lng }, "The minus sign belongs on the latitude only"],
  ];
  const guess = guesses.find(([point]) => isInAustralia(point));
  return guess ? `${outside} ${guess[1]}: try ${guess[0].lat}, ${guess[0].lng}.` : outside;
}
