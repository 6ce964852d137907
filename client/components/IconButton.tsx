import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { type ColourName, TOUCH, useColours } from "@/theme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type Variant = "tinted" | "card" | "header" | "filled";

const VARIANTS: Record<Variant, { ink: ColourName; fill: ColourName }> = {
  tinted: { ink: "green", fill: "greenTint" },
  card: { ink: "green", fill: "card" },
  header: { ink: "onHeader", fill: "headerButton" },
  filled: { ink: "onGreen", fill: "green" },
};

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: Variant;
  size?: number;
  busy?: boolean;
  disabled?: boolean;
  /** Drawn over the icon, such as a count. */
  children?: ReactNode;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "tinted",
  size = TOUCH,
  busy,
  disabled,
  children,
}: Props): ReactElement {
  const colours = useColours();
  const { ink, fill } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.button,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: colours[fill] },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[ink]} />
      ) : (
        <Icon name={icon} size={size / 2 - 1} colour={ink} />
      )}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: "center", justifyContent: "center" } });
