import type { ColourName } from "@/theme";

export type Tone = "green" | "gold" | "danger";

/** Each tint with an ink that is readable on it. */
export const TONES: Record<Tone, { tint: ColourName; ink: ColourName }> = {
  green: { tint: "greenTint", ink: "greenText" },
  gold: { tint: "goldTint", ink: "goldText" },
  danger: { tint: "dangerTint", ink: "danger" },
};
