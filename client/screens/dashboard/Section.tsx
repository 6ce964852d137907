import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { TOUCH } from "@/theme";

interface Props {
  title: string;
  testID: string;
  /** Beside "See all". */
  control?: ReactNode;
  seeAll?: { spokenLabel: string; onPress(): void };
  children: ReactNode;
}

export function Section({ title, testID, control, seeAll, children }: Props): ReactElement {
  return (
    <View testID={testID}>
      <View style={styles.head}>
        <AppText variant="section" heading={2} style={styles.title}>
          {title}
        </AppText>
        <View style={styles.controls}>
          {control}
          {seeAll && (
            <Touchable aria-label={seeAll.spokenLabel} onPress={seeAll.onPress} style={styles.link}>
              <AppText variant="label" colour="greenText">
                See all
              </AppText>
            </Touchable>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: 8,
    minHeight: TOUCH,
    paddingHorizontal: 4,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  controls: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, alignItems: "center", columnGap: 12 },
  link: { justifyContent: "center", alignItems: "flex-end" },
});
