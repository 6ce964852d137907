import type { ReactElement } from "react";
import { useColours } from "@/theme";
import type { IconProps } from "./types";

/** Drawn by the page's style sheet from a subset of the font, and so kept out of the text that is read or copied. */
export function Icon({ name, size = 20, colour = "green" }: IconProps): ReactElement {
  const style = { width: size, height: size, fontSize: size, color: useColours()[colour] };
  return <span aria-hidden data-icon={name} style={style} />;
}
