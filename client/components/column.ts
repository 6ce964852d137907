import type { ViewStyle } from "react-native";
import { GAP, GUTTER, type Width, WIDTHS } from "@/theme";

/** The centred, padded column in which a screen's content sits. */
export function columnStyle(width: Width = "column"): ViewStyle {
  return { width: "100%", maxWidth: WIDTHS[width], alignSelf: "center", padding: GUTTER, gap: GAP };
}
