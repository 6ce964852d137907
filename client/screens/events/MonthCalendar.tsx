import type { ReactElement } from "react";
import { View } from "react-native";
import { formatCount } from "@shared/numbers";
import type { CommunityEvent } from "@shared/schemas/event";
import { formatDay } from "@shared/time/format";
import { formatMonth, monthWeeks } from "@shared/time/months";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { DateArrows } from "@/components/DateArrows";
import { Touchable } from "@/components/Touchable";
import { RADIUS, themedStyles } from "@/theme";
import { eventsOn } from "./eventDays";

interface Props {
  month: string;
  today: string;
  chosen: string | null;
  events: CommunityEvent[];
  onStep(by: -1 | 1): void;
  onChoose(date: string | null): void;
}

export function MonthCalendar({ month, today, chosen, events, onStep, onChoose }: Props): ReactElement {
  const styles = useStyles();

  function renderDay(date: string | null, index: number): ReactElement {
    if (date === null) return <View key={index} style={styles.cell} />;
    const count = eventsOn(events, date).length;
    const isChosen = date === chosen;
    const spoken = [formatDay(date), date === today && "today", count > 0 && formatCount(count, "event")];
    return (
      <Touchable
        key={date}
        role="checkbox"
        aria-checked={isChosen}
        aria-label={spoken.filter(Boolean).join(", ")}
        onPress={() => onChoose(isChosen ? null : date)}
        style={[styles.cell, date === today && styles.today, isChosen && styles.chosen]}
      >
        <AppText
          variant={count > 0 ? "label" : "detail"}
          colour={isChosen ? "onGreen" : date < today ? "textMuted" : "text"}
          maxFontSizeMultiplier={2}
          numberOfLines={1}
        >
          {Number(date.slice(8))}
        </AppText>
        <View style={[styles.dot, count > 0 && (isChosen ? styles.dotOnChosen : styles.dotShown)]} />
      </Touchable>
    );
  }

  return (
    <Card flush style={styles.card}>
      <DateArrows title={formatMonth(month)} unit="month" onStep={onStep} />
      <View aria-hidden style={styles.week}>
        {[..."MTWTFSS"].map((initial, index) => (
          <AppText key={index} variant="caption" colour="textMuted" centred style={styles.weekday}>
            {initial}
          </AppText>
        ))}
      </View>
      {monthWeeks(month).map((week, index) => (
        <View key={index} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { paddingBottom: 8 },
  week: { flexDirection: "row", paddingHorizontal: 4 },
  weekday: { flex: 1 },
  // Seven must share the narrowest screen, so a day may be a little narrower than a thumb.
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: "transparent",
  },
  today: { borderColor: colours.green },
  chosen: { backgroundColor: colours.green },
  dot: { width: 6, height: 6, borderRadius: 3 },
  dotShown: { backgroundColor: colours.green },
  dotOnChosen: { backgroundColor: colours.onGreen },
}));
