import { useWindowDimensions } from "react-native";
import type { FeaturedItem } from "@shared/schemas/dashboard";
import { GAP, GUTTER, WIDTHS } from "@/theme";

export const CARD_HEIGHT = 204;

/** How much of the next card shows. */
const PEEK = 30;
const TWO_ABREAST_FROM = 600;

export interface CarouselProps {
  items: FeaturedItem[];
  /** The stop last chosen, which may be past the end if items have gone since. */
  chosen: number;
  choose(stop: number): void;
  onOpen(item: FeaturedItem): void;
}

export interface Track {
  cardWidth: number;
  /** The whole row, with its margins. */
  length: number;
  /** How many whole cards are in view. */
  abreast: number;
  /** How far the row has slid at each resting place. The last leaves no gap after the last card. */
  stops: number[];
}

export function layOutTrack(count: number, viewWidth: number): Track {
  const abreast = Math.min(count, viewWidth >= TWO_ABREAST_FROM ? 2 : 1);
  const room = count > abreast ? viewWidth - GUTTER - GAP - PEEK : viewWidth - 2 * GUTTER;
  const cardWidth = Math.floor((room - (abreast - 1) * GAP) / abreast);
  const length = count * (cardWidth + GAP) - GAP + 2 * GUTTER;
  const end = Math.max(0, length - viewWidth);
  const stops = Array.from({ length: count - abreast + 1 }, (_, index) =>
    Math.min(end, index * (cardWidth + GAP)),
  );
  return { cardWidth, length, abreast, stops };
}

/** From the window and not from a measurement, so that the first frame is already right. */
export function useTrack(count: number): Track {
  return layOutTrack(count, Math.min(useWindowDimensions().width, WIDTHS.column));
}

/** Where a drag comes to rest: the nearest stop, or after a flick the next one in its direction. */
export function restingStop(stops: number[], slid: number, speed: number): number {
  "worklet";
  const distances = stops.map((stop) => Math.abs(stop - slid));
  const nearest = distances.indexOf(Math.min(...distances));
  const direction = Math.abs(speed) > 200 ? Math.sign(speed) : 0;
  const passed = Math.sign(slid - (stops[nearest] ?? 0)) === direction;
  return Math.max(0, Math.min(stops.length - 1, passed ? nearest + direction : nearest));
}
