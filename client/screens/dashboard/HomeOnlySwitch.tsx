import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { useHomeState } from "@/stores/settings";
import { themedStyles } from "@/theme";
import { usePreferences } from "./preferences";

/** Narrows the upcoming events to the home state, and is remembered. */
export function HomeOnlySwitch(): ReactElement {
  const styles = useStyles();
  const on = usePreferences((preferences) => preferences.homeEventsOnly);
  return (
    <Touchable
      role="switch"
      aria-checked={on}
      onPress={() => usePreferences.setState({ homeEventsOnly: !on })}
      style={styles.control}
    >
      <View style={[styles.track, on && styles.on]}>
        <View style={styles.thumb} />
      </View>
      <AppText variant="detail" colour={on ? "greenText" : "textMuted"}>
        {useHomeState()} only
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  control: { flexDirection: "row", alignItems: "center", gap: 6 },
  track: { width: 30, padding: 2, borderRadius: 9, backgroundColor: colours.fieldBorder },
  on: { alignItems: "flex-end", backgroundColor: colours.green },
  thumb: { width: 14, height: 14, borderRadius: 7, backgroundColor: colours.onHeader },
}));
