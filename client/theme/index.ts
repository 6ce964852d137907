import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { type Colours, PALETTES, type Scheme } from "./colours";

export type { ColourName, Colours, Scheme } from "./colours";
export * from "./layout";
export * from "./typography";

export const SchemeContext = createContext<Scheme>("light");

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function useColours(): Colours {
  return PALETTES[useScheme()];
}

/** A style sheet that follows the theme, built once for each scheme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colours: Colours) => T): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  const sheetFor = (scheme: Scheme): T => (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
