import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FormScrollView } from "@/platform/shell";
import { GUTTER, themedStyles } from "@/theme";
import { columnStyle } from "./column";
import { Header, type HeaderProps, useIsPushed } from "./Header";
import { OfflineBanner } from "./OfflineBanner";

interface Props extends HeaderProps {
  /** When the data on screen was fetched, for the offline banner. */
  updatedAt?: number;
  testID?: string;
  children: ReactNode;
}

/** Room at the end of a scrolling screen, clear of the home bar. */
export function useEndPadding(): number {
  const { bottom } = useSafeAreaInsets();
  return GUTTER * 1.5 + (useIsPushed() ? bottom : 0);
}

/** The page and its header, for a screen that arranges its own body. */
export function ScreenFrame({ testID, children, ...header }: Omit<Props, "updatedAt">): ReactElement {
  const styles = useStyles();
  return (
    <View role="main" testID={testID} style={styles.page}>
      <Header {...header} />
      {children}
    </View>
  );
}

/** The usual screen: a header, then a column that scrolls and keeps clear of the keyboard. */
export function Screen({ updatedAt, children, ...frame }: Props): ReactElement {
  const paddingBottom = useEndPadding();
  return (
    <ScreenFrame {...frame}>
      <FormScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
        <View style={[columnStyle(frame.width), { paddingBottom }]}>
          <OfflineBanner updatedAt={updatedAt} />
          {children}
        </View>
      </FormScrollView>
    </ScreenFrame>
  );
}

const useStyles = themedStyles((colours) => ({ page: { flex: 1, backgroundColor: colours.page } }));
