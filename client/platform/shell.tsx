import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import type { ComponentType, ReactElement, ReactNode } from "react";
import { Appearance, type ScrollViewProps } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAwareScrollView, KeyboardProvider } from "react-native-keyboard-controller";

void preventAutoHideAsync();

export const hideSplash: () => void = hide;

/** Makes what the system draws (keyboard, window, maps) match the chosen appearance. */
export function matchSystemChrome(forced: "light" | "dark" | null, background: string): void {
  Appearance.setColorScheme(forced ?? "unspecified");
  void setBackgroundColorAsync(background);
}

export function DeviceProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the focused field, and its error line, above the keyboard. */
export const FormScrollView: ComponentType<ScrollViewProps> = (props) => (
  <KeyboardAwareScrollView bottomOffset={48} {...props} />
);
