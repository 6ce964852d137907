import type { ReactElement } from "react";
import { View } from "react-native";
import { type Prayer, PRAYER_NAMES, PRAYERS } from "@shared/prayers";
import { formatClock } from "@shared/time/format";
import { isJumuah, type NextPrayer } from "@shared/time/nextPrayer";
import { AppText } from "@/components/AppText";
import { RADIUS, textUnits, themedStyles } from "@/theme";

// In halves, so that large text breaks them into two even rows.
const HALVES = [PRAYERS.slice(0, 3), PRAYERS.slice(3)];

function Time({ prayer, next }: { prayer: Prayer; next: NextPrayer }): ReactElement {
  const styles = useStyles();
  const isNext = prayer === next.prayer;
  const isPast = PRAYERS.indexOf(prayer) < PRAYERS.indexOf(next.prayer);
  const name = isJumuah({ prayer, day: next.day }) ? "Jumu'ah" : PRAYER_NAMES[prayer].name;
  const time = formatClock(next.day[prayer]);
  return (
    <View
      accessible
      role="group"
      aria-label={`${name} ${time}${isNext ? ", next" : ""}`}
      style={[styles.time, isNext && styles.next]}
    >
      <AppText variant="caption" colour={isNext ? "onGreen" : "textMuted"}>
        {name}
      </AppText>
      <AppText
        variant={isPast ? "body" : "strong"}
        colour={isNext ? "onGreen" : isPast ? "textMuted" : "text"}
        style={styles.clock}
      >
        {time.split(" ")[0]}
      </AppText>
    </View>
  );
}

/** The six times of the day on which the next prayer falls. */
export function DayTimes({ next }: { next: NextPrayer }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.day}>
      {HALVES.map((half) => (
        <View key={half[0]} style={styles.half}>
          {half.map((prayer) => (
            <Time key={prayer} prayer={prayer} next={next} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  day: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginHorizontal: -8,
    paddingTop: 8,
    borderTopWidth: 1,
    borderTopColor: colours.divider,
  },
  half: { flexDirection: "row", flexGrow: 1 },
  time: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: 2,
    paddingVertical: 6,
    borderRadius: RADIUS.chip,
  },
  next: { backgroundColor: colours.green },
  clock: { fontVariant: ["tabular-nums"], lineHeight: textUnits(20) },
}));
