import type { ComponentType, ReactNode } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

// The gesture and keyboard libraries are left out here: they would double the first download.

export function hideSplash(): void {
  document.getElementById("splash")?.remove();
}

export function matchSystemChrome(forced: "light" | "dark" | null, background: string): void {
  document.documentElement.style.colorScheme = forced ?? "light dark";
  document.body.style.backgroundColor = background;
}

export function DeviceProviders({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export const FormScrollView: ComponentType<ScrollViewProps> = ScrollView;
