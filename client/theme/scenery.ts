import type { Prayer } from "@shared/prayers";

/** Pictures drawn in code. Like photographs, they are the same in both themes. */
export const SCENERY = {
  skyline: "#10301F",
  lamp: "#F3D27A",
  /** From clear to dark, behind the words on a featured picture. */
  shade: ["rgba(9, 28, 17, 0)", "rgba(9, 28, 17, 0.8)", "rgba(9, 28, 17, 0.94)"],
  goldOnDark: "#EBCB72",
} as const;

/** Each sky from top to horizon, and its sun. */
export const SKIES: Record<Prayer, { sky: readonly [string, string, string]; sun: string }> = {
  fajr: { sky: ["#1D2F5C", "#6A6A9E", "#F5B98E"], sun: "#FBF3D5" },
  sunrise: { sky: ["#7DB1D6", "#FAD9A4", "#F7A55C"], sun: "#FFF6D8" },
  dhuhr: { sky: ["#4C9FDB", "#97CFEF", "#E2F3F7"], sun: "#FFF3BF" },
  asr: { sky: ["#69A9CF", "#CBDDD0", "#F6D88E"], sun: "#FFF6D8" },
  maghrib: { sky: ["#483C7A", "#D9705B", "#FBC05E"], sun: "#FFE7A6" },
  isha: { sky: ["#0B1633", "#1D3564", "#41699A"], sun: "#FBF3D5" },
};

/** The grounds of featured cards that have no picture, taken in turn. */
export const CARD_GROUNDS = [
  ["#2D6A4B", "#143526"],
  ["#1F6068", "#10333A"],
  ["#56622B", "#23341C"],
] as const;
