import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { NowPlayingBar } from "@/screens/podcasts/NowPlayingBar";
import { themedStyles, WIDTHS } from "@/theme";
import type { TabParams } from "./types";

const ICONS: Record<keyof TabParams, IconName> = {
  Home: "home-outline",
  Events: "calendar-outline",
  Prayers: "moon-outline",
  Centres: "location-outline",
  More: "ellipsis-horizontal",
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="navigation" aria-label="Main" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <NowPlayingBar />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const active = index === state.index;
          const colour = active ? "tabActive" : "tabInactive";
          const open = (): void => {
            // Screens listen for this to scroll back to their top.
            navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
            if (!active) navigation.navigate(name);
          };
          return (
            <Touchable key={key} role="tab" aria-selected={active} onPress={open} style={styles.tab}>
              <Icon name={ICONS[name as keyof TabParams]} size={22} colour={colour} />
              <AppText variant="tab" colour={colour} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { alignItems: "center", backgroundColor: colours.tabBar },
  tabs: { flexDirection: "row", width: "100%", maxWidth: WIDTHS.column },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: 10, paddingBottom: 7 },
}));
