import type { ReactElement } from "react";
import { View } from "react-native";
import type { Preview } from "@shared/schemas/importPreview";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { GAP, themedStyles } from "@/theme";
import { Paged } from "./Paged";
import { Section } from "./parts";
import type { Subject } from "./subjects";

interface Props<Item> {
  subject: Subject<Item>;
  item: Item;
  before: Item | null;
}

function ChangeRow<Item>({ subject, item, before }: Props<Item>): ReactElement {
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

/** What would be overwritten comes first, since that is what a mistake would cost. */
export function ChangeList<Item>({
  subject,
  preview: { items, changes },
}: {
  subject: Subject<Item>;
  preview: Preview<Item>;
}): ReactElement | null {
  if (changes.length === 0) return null;
  return (
    <Section title="Changed and added">
      <Paged
        what={`${subject.noun}s`}
        list={[...changes.filter(({ before }) => before), ...changes.filter(({ before }) => !before)]}
        size={31}
        render={({ index, before }) => (
          <ChangeRow key={index} subject={subject} item={items[index] as Item} before={before} />
        )}
      />
    </Section>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { gap: 4, paddingTop: GAP, borderTopWidth: 1, borderTopColor: colours.divider },
  head: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: GAP },
  title: { flexShrink: 1 },
  values: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  value: { maxWidth: "100%", paddingRight: 6 },
}));
