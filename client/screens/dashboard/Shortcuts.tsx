import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/AppText";
import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { Touchable } from "@/components/Touchable";
import { RADIUS, textUnits, themedStyles } from "@/theme";
import { type HomeNavigation, useHomeNavigation } from "./navigation";

interface Shortcut {
  label: string;
  icon: IconName;
  open(navigation: HomeNavigation): void;
}

// In pairs, so that large text breaks them into two even rows.
const PAIRS: Shortcut[][] = [
  [
    { label: "Nearest", icon: "navigate-outline", open: (to) => to.navigate("Centres", { show: "nearest" }) },
    { label: "Pledges", icon: "ribbon-outline", open: (to) => to.navigate("Pledges") },
  ],
  [
    { label: "Podcasts", icon: "headset-outline", open: (to) => to.navigate("Podcasts") },
    { label: "Live TV", icon: "tv-outline", open: (to) => to.navigate("Live") },
  ],
];

export function Shortcuts(): ReactElement {
  const styles = useStyles();
  const navigation = useHomeNavigation();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.all}>
      {PAIRS.map((pair, row) => (
        <View key={row} style={[styles.pair, { flexBasis: textUnits(130 * fontScale) }]}>
          {pair.map(({ label, icon, open }, index) => (
            <Touchable key={label} onPress={() => open(navigation)} style={styles.tile}>
              <IconTile name={icon} tone={index === 0 ? "green" : "gold"} />
              <AppText variant="label" centred>
                {label}
              </AppText>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  all: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  pair: { flexDirection: "row", flexGrow: 1, flexShrink: 1, gap: 8 },
  tile: {
    flex: 1,
    alignItems: "center",
    gap: 4,
    paddingTop: 11,
    paddingBottom: 8,
    borderRadius: RADIUS.card,
    backgroundColor: colours.card,
  },
}));
