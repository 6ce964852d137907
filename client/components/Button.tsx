import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { type ColourName, RADIUS, useColours } from "@/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type Variant = "primary" | "secondary" | "plain" | "gold" | "danger";

const VARIANTS: Record<Variant, { ink: ColourName; fill?: ColourName; outline?: ColourName }> = {
  primary: { ink: "onGreen", fill: "green" },
  secondary: { ink: "greenText", fill: "card", outline: "green" },
  plain: { ink: "greenText" },
  gold: { ink: "onGold", fill: "gold" },
  danger: { ink: "onDanger", fill: "danger" },
};

interface Props {
  label: string;
  /** For screen readers, where the label alone is unclear. It should contain the label. */
  spokenLabel?: string;
  onPress(): void;
  variant?: Variant;
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  spokenLabel,
  onPress,
  variant = "primary",
  icon,
  small,
  busy,
  disabled,
  style,
}: Props): ReactElement {
  const colours = useColours();
  const { ink, fill, outline } = VARIANTS[variant];
  const paint = {
    backgroundColor: fill && colours[fill],
    borderColor: outline ? colours[outline] : "transparent",
  };
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled}
      // Not disabled while busy, which would drop the keyboard's focus.
      onPress={() => busy || onPress()}
      style={[styles.button, small ? styles.small : styles.large, paint, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[ink]} />
      ) : (
        icon && <Icon name={icon} size={small ? 17 : 20} colour={ink} />
      )}
      <AppText variant={small ? "label" : "strong"} colour={ink} centred style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    maxWidth: "100%",
  },
  large: { minHeight: 50, paddingHorizontal: 18, paddingVertical: 6 },
  small: { paddingHorizontal: 12, paddingVertical: 4 },
  label: { flexShrink: 1 },
});
