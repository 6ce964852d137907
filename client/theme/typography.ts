import { Platform, type TextStyle } from "react-native";

const FAMILY = Platform.select({ web: "Cairo, system-ui, sans-serif", default: "Cairo" });

/** Phones scale text by themselves; in a browser only rem follows the reader's text size. */
export function textUnits(points: number): number {
  return Platform.OS === "web" ? (`${points / 16}rem` as unknown as number) : points;
}

export function font(size: number, weight: "400" | "700" = "400", leading = 1.5): TextStyle {
  return {
    fontFamily: FAMILY,
    fontWeight: weight,
    fontSize: textUnits(size),
    lineHeight: textUnits(Math.round(size * leading)),
  };
}

export function arabicFont(size: number): TextStyle {
  return {
    ...font(size, "400", 2),
    fontFamily: Platform.select({ web: "Amiri, serif", default: "Amiri" }),
    writingDirection: "rtl",
  };
}

export const TYPE = {
  display: font(30, "700", 1.35),
  title: font(20, "700"),
  section: font(18, "700"),
  strong: font(15, "700"),
  body: font(15),
  reading: font(16, "400", 1.7),
  label: font(13, "700"),
  detail: font(13),
  caption: font(12),
  // In points everywhere: five labels must share the narrowest screen.
  tab: { ...font(11, "700"), fontSize: 11, lineHeight: 17 },
};
export type TextVariant = keyof typeof TYPE;
