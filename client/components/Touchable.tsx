import type { KeyboardEvent, ReactElement, ReactNode } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { tick } from "@/platform/haptics";
import { TOUCH } from "@/theme";

interface Props extends Omit<PressableProps, "style" | "role" | "onPress" | "children"> {
  role?: "button" | "link" | "radio" | "checkbox" | "switch" | "tab";
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Everything tappable: a role, a thumb's height, pressed feedback, and a haptic on choices. */
export function Touchable({ role = "button", onPress, style, disabled, ...rest }: Props): ReactElement {
  const isChoice = role !== "button" && role !== "link";
  const press = (): void => {
    if (isChoice) tick();
    onPress();
  };
  // React Native for Web presses only buttons with the space bar, and leaves Enter on a link to an href.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (disabled || event.key !== (isChoice ? " " : "Enter")) return;
    event.preventDefault();
    press();
  };
  return (
    <Pressable
      role={role}
      onPress={press}
      disabled={disabled}
      {...(Platform.OS === "web" && role !== "button" && { onKeyDown })}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
