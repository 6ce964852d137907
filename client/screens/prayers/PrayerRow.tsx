import type { ReactElement } from "react";
import { View } from "react-native";
import { PRAYER_NAMES } from "@shared/prayers";
import { formatClock } from "@shared/time/format";
import { isJumuah, type PrayerMoment } from "@shared/time/nextPrayer";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { setReminder, useNotificationSettings } from "@/stores/notifications";
import { RADIUS, themedStyles } from "@/theme";

interface Props {
  moment: PrayerMoment;
  standing: "past" | "next" | "later";
  onFindFriday(): void;
}

export function PrayerRow({ moment: { prayer, day }, standing, onFindFriday }: Props): ReactElement {
  const styles = useStyles();
  const reminded = useNotificationSettings(({ prayerReminders }) => prayerReminders[prayer] ?? false);
  const { name, english } = PRAYER_NAMES[prayer];
  const isNext = standing === "next";
  const jumuah = isJumuah({ prayer, day });
  const ink = isNext ? "onGreen" : standing === "past" ? "textMuted" : "text";
  const accent = isNext ? "onGreen" : "greenText";
  return (
    <View
      testID="prayer-row"
      role="listitem"
      aria-current={isNext}
      style={[styles.row, isNext && styles.next]}
    >
      <View style={styles.line}>
        <View accessible style={styles.facts}>
          <View style={styles.names}>
            <AppText variant="strong" colour={ink}>
              {name}
            </AppText>
            <AppText variant="detail" colour={isNext ? ink : "textMuted"}>
              {[english, jumuah && "Jumu'ah", isNext && "Next"].filter(Boolean).join(" · ")}
            </AppText>
          </View>
          <AppText variant="section" colour={ink} style={styles.time}>
            {formatClock(day[prayer])}
          </AppText>
        </View>
        <Touchable
          role="switch"
          aria-checked={reminded}
          aria-label={`${name} reminder`}
          onPress={() => setReminder(prayer, !reminded)}
          style={styles.bell}
        >
          <Icon
            name={reminded ? "notifications" : "notifications-off-outline"}
            size={21}
            colour={isNext || reminded ? accent : "textMuted"}
          />
        </Touchable>
      </View>
      {jumuah && (
        <Touchable role="link" onPress={onFindFriday} style={styles.link}>
          <AppText variant="label" colour={accent} style={styles.names}>
            Friday prayer times at the centres
          </AppText>
          <Icon name="chevron-forward" size={16} colour={accent} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { borderRadius: RADIUS.tile, backgroundColor: colours.card, paddingLeft: 16, paddingRight: 6 },
  next: { backgroundColor: colours.green },
  line: { flexDirection: "row", alignItems: "center", gap: 6, minHeight: 54, paddingVertical: 5 },
  facts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
  },
  names: { flexShrink: 1 },
  time: { fontVariant: ["tabular-nums"] },
  bell: { alignItems: "center", justifyContent: "center" },
  link: { flexDirection: "row", alignItems: "center", gap: 4, marginTop: -8 },
}));
