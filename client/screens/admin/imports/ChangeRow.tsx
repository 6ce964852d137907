import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { GAP, themedStyles } from "@/theme";
import type { Subject } from "./subjects";

interface Props<Item> {
  subject: Subject<Item>;
  item: Item;
  before: Item | null;
}

export function ChangeRow<Item>({ subject, item, before }: Props<Item>): ReactElement {
  const styles = useStyles();
  const earlier = before && subject.values(before);
  const title = subject.title(item);
  const was = (old: string | undefined, now: string): ReactElement | null =>
    old === undefined || old === now ? null : (
      <AppText variant="caption" colour="goldText">
        was {old}
      </AppText>
    );
  return (
    <View testID="import-change" style={styles.row}>
      <View style={styles.head}>
        <AppText variant="strong" style={styles.title}>
          {title}
        </AppText>
        <Badge label={before ? "Changed" : "Added"} tone={before ? "gold" : "green"} />
      </View>
      {before && was(subject.title(before), title)}
      <View style={styles.values}>
        {subject.values(item).map(([label, value], index) => (
          <View key={label} style={[styles.value, { minWidth: subject.valueWidth }]}>
            <AppText variant="caption" colour="textMuted">
              {label}
            </AppText>
            <AppText variant="detail">{value}</AppText>
            {was(earlier?.[index]?.[1], value)}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { gap: 4, paddingTop: GAP, borderTopWidth: 1, borderTopColor: colours.divider },
  head: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: GAP },
  title: { flexShrink: 1 },
  values: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  value: { maxWidth: "100%", paddingRight: 6 },
}));
