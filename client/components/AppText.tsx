import type { ReactElement } from "react";
import { Platform, StyleSheet, Text, type TextProps } from "react-native";
import { type ColourName, type TextVariant, TYPE, useColours } from "@/theme";

interface Props extends TextProps {
  variant?: TextVariant;
  colour?: ColourName;
  centred?: boolean;
  /** Makes it a heading of this level for screen readers. A screen's title is level 1. */
  heading?: 1 | 2 | 3;
}

export function AppText({
  variant = "body",
  colour = "text",
  centred,
  heading,
  style,
  ...rest
}: Props): ReactElement {
  const colours = useColours();
  // Unlike a View, a Text on Android takes no notice of aria-live, and no alert is read out without it.
  const isLive = Platform.OS === "android" && (rest["aria-live"] === "polite" || rest.role === "alert");
  return (
    <Text
      {...(isLive && { accessibilityLiveRegion: "polite" })}
      {...(heading && { role: "heading", "aria-level": heading })}
      style={[variants[variant], { color: colours[colour] }, centred && styles.centred, style]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(TYPE);
const styles = StyleSheet.create({ centred: { textAlign: "center" } });
