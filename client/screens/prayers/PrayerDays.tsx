import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Timetable } from "@shared/schemas/prayerDay";
import { formatDay, formatFullDay, zoneLabel } from "@shared/time/format";
import { formatHijri } from "@shared/time/hijri";
import { missingDay, momentsOn } from "@shared/time/nextPrayer";
import { addDays, daysBetween, MINUTE } from "@shared/time/wallClock";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { DateArrows } from "@/components/DateArrows";
import { InlineMessage } from "@/components/InlineMessage";
import { Spinner } from "@/components/Loading";
import { StateMessage } from "@/components/StateMessage";
import { useNow } from "@/hooks/useClock";
import { useNextPrayer, useToday } from "@/hooks/useNextPrayer";
import { useOrganisation } from "@/queries/organisation";
import { usePrayerMonth } from "@/queries/prayerMonths";
import { PrayerRow } from "./PrayerRow";

const NEAR_DAYS: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

/** One day's times. Left alone, it is the day of the next prayer, which after Isha is tomorrow. */
export function PrayerDays({ timetable }: { timetable: Timetable }): ReactElement {
  const navigation = useNavigation();
  const now = useNow(MINUTE);
  const today = useToday(timetable);
  const next = useNextPrayer(timetable);
  const hijriOffset = useOrganisation().data?.hijriOffsetDays;
  const [picked, setPicked] = useState<string | null>(null);
  const usualDate = next.kind === "next" ? next.day.date : today;
  const date = picked ?? usualDate;

  const isBeyond = missingDay(timetable, date).kind === "unknown";
  const month = usePrayerMonth(timetable.state, date, isBeyond);
  const source = isBeyond ? month.data : timetable;
  const moments = source ? momentsOn(source, date) : [];
  const near = NEAR_DAYS[daysBetween(today, date)];

  function step(by: number): void {
    const target = addDays(date, by);
    setPicked(target === usualDate ? null : target);
  }

  return (
    <>
      <Card flush>
        <DateArrows
          title={near ? `${near}, ${formatDay(date)}` : formatFullDay(date)}
          detail={formatHijri(date, hijriOffset)}
          unit="day"
          onStep={step}
        />
      </Card>
      {moments[0] ? (
        <>
          <View role="list" style={styles.rows}>
            {moments.map((moment) => (
              <PrayerRow
                key={moment.prayer}
                moment={moment}
                standing={
                  next.kind === "next" && next.at === moment.at ? "next" : moment.at <= now ? "past" : "later"
                }
                onFindFriday={() =>
                  navigation.navigate("Tabs", { screen: "Centres", params: { show: "friday" } })
                }
              />
            ))}
          </View>
          <AppText variant="detail" colour="textMuted" style={styles.note}>
            Times are in {zoneLabel(moments[0].offsetMinutes)}. Tap a bell for a daily reminder.
          </AppText>
          {date === today && next.kind === "unpublished" && (
            <InlineMessage tone="gold" text="Timetable not yet published for tomorrow." />
          )}
        </>
      ) : source ? (
        <StateMessage
          icon="moon-outline"
          message="Timetable not yet published"
          hint={`${timetable.state} has no times for this day so far.`}
        />
      ) : month.error ? (
        <StateMessage
          icon="cloud-offline-outline"
          tone="gold"
          message="This day is not saved on your device"
          hint={month.error.message}
          action={{ label: "Retry", onPress: () => void month.refetch() }}
        />
      ) : (
        <Spinner />
      )}
      {date !== usualDate && date !== today && (
        <Button
          label={`Back to ${usualDate === today ? "today" : "the next prayer"}`}
          variant="plain"
          onPress={() => setPicked(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ rows: { gap: 6 }, note: { marginHorizontal: 4 } });
