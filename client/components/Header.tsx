import { useNavigation, useRoute } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER, RADIUS, themedStyles, TOUCH, type Width, WIDTHS } from "@/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

export interface HeaderProps {
  title: string;
  /** One icon button, of the "header" variant. */
  action?: ReactNode;
  width?: Width;
}

/** Whether this screen was pushed over the tabs, and so has a way back and no tab bar beneath it. */
export function useIsPushed(): boolean {
  const { key } = useRoute();
  const state = useNavigation().getState();
  return state?.type === "stack" && state.routes[0]?.key !== key;
}

export function Header({ title, action, width = "column" }: HeaderProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isPushed = useIsPushed();
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={[styles.row, { maxWidth: WIDTHS[width] }]}>
        <View style={styles.side}>
          {isPushed && (
            <IconButton
              icon="chevron-back"
              label="Back"
              variant="header"
              onPress={() => navigation.goBack()}
            />
          )}
        </View>
        <AppText variant="title" colour="onHeader" heading={1} centred numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <View style={styles.side}>{action}</View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  header: {
    alignItems: "center",
    backgroundColor: colours.header,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
  row: {
    width: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  side: { minWidth: TOUCH, minHeight: TOUCH },
  title: { flex: 1, minWidth: 0 },
}));
