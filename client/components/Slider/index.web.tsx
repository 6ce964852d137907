import type { ReactElement } from "react";
import { TOUCH, useColours, useScheme } from "@/theme";
import type { SliderProps } from "./types";

/** The browser's own slider, which unlike the library's works from the keyboard. */
export function Slider({ label, valueText, onChange, ...range }: SliderProps): ReactElement {
  const paint = { accentColor: useColours().green, colorScheme: useScheme() };
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      {...range}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ ...paint, width: "100%", height: TOUCH, margin: 0, cursor: "pointer" }}
    />
  );
}
