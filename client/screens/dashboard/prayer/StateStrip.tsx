import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { STATES } from "@shared/states";
import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { useStateInUse, visitState } from "@/stores/settings";
import { GUTTER, textUnits, themedStyles, TOUCH } from "@/theme";

/** Where one line is too short, the strip breaks into two even ones. */
const HALVES = [STATES.slice(0, 4), STATES.slice(4)];
const FITS_FROM = STATES.length * TOUCH + 2 * GUTTER;

/** One tap shows a state's times. The home state stays as it is. */
export function StateStrip(): ReactElement {
  const styles = useStyles();
  const shown = useStateInUse();
  const { width, fontScale } = useWindowDimensions();
  const cell = { width: textUnits(TOUCH * fontScale) };
  return (
    <View style={[styles.strip, width < FITS_FROM && styles.intoGutter]}>
      {HALVES.map((states) => (
        <View key={states[0]} style={styles.half}>
          {states.map((state) => (
            <Touchable
              key={state}
              aria-label={state === shown ? `${state} times, shown` : `${state} times`}
              onPress={() => visitState(state)}
              style={[styles.target, cell]}
            >
              <View style={[styles.pill, cell, state === shown && styles.shown]}>
                <AppText variant="label" colour={state === shown ? "onGold" : "onHeaderMuted"}>
                  {state}
                </AppText>
              </View>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { flexDirection: "row", flexWrap: "wrap", marginTop: -6, marginBottom: -8 },
  intoGutter: { marginHorizontal: -12 },
  half: { flexDirection: "row", flexGrow: 1, maxWidth: "100%" },
  target: { flexGrow: 1, flexShrink: 1, alignItems: "center", justifyContent: "center", paddingVertical: 6 },
  pill: { alignItems: "center", maxWidth: "100%", paddingVertical: 3, borderRadius: 100 },
  shown: { backgroundColor: colours.gold },
}));
