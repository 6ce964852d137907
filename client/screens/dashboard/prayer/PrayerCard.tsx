import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Timetable } from "@shared/schemas/prayerDay";
import { formatDay } from "@shared/time/format";
import { todayIn } from "@shared/time/nextPrayer";
import { dateAt, isFriday, MINUTE } from "@shared/time/wallClock";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { useClock } from "@/hooks/useClock";
import { useNextPrayer, useToday } from "@/hooks/useNextPrayer";
import { useStateInUse } from "@/stores/settings";
import { GUTTER, textUnits } from "@/theme";
import { useHomeNavigation } from "../navigation";
import { PrayerSkeleton } from "../skeletons";
import { FridayRow } from "./FridayRow";
import { dialSize, NextPrayerFace } from "./NextPrayerFace";
import { Sky } from "./Sky";

type Query = Pick<UseQueryResult<Timetable>, "data" | "error" | "refetch">;

interface AbsenceProps {
  message: string;
  hint?: string;
  action: { label: string; onPress(): void };
}

function Absence({ message, hint, action }: AbsenceProps): ReactElement {
  return (
    <View style={styles.absence}>
      <Sky prayer="isha" size={72} />
      <View>
        <AppText variant="strong" centred>
          {message}
        </AppText>
        {hint && (
          <AppText variant="detail" colour="textMuted" centred>
            {hint}
          </AppText>
        )}
      </View>
      <Button {...action} variant="plain" small />
    </View>
  );
}

function Times({ timetable, retry }: { timetable: Timetable; retry: AbsenceProps["action"] }): ReactElement {
  const navigation = useHomeNavigation();
  const next = useNextPrayer(timetable);
  const today = useToday(timetable);
  return (
    <>
      {next.kind === "next" ? (
        <NextPrayerFace next={next} today={today} />
      ) : next.kind === "unpublished" ? (
        <Absence
          message="Timetable not yet published"
          hint={`${timetable.state} has no times for ${formatDay(next.date)} yet.`}
          action={{ label: "See other days", onPress: () => navigation.navigate("Prayers") }}
        />
      ) : (
        <Absence
          message="Times not saved on this device"
          hint={`Connect to get those for ${formatDay(next.date)}.`}
          action={retry}
        />
      )}
    </>
  );
}

export function PrayerCard({ data, error, refetch }: Query): ReactElement {
  // Until the state's offsets have come, Canberra's winter time is a close enough guess to hold the row's place.
  const friday = useClock(MINUTE, (now) => isFriday(data ? todayIn(data, now) : dateAt(now, 600)));
  const state = useStateInUse();
  const dial = dialSize(useWindowDimensions().width);
  const retry = { label: "Retry", onPress: () => void refetch() };
  return (
    <Card testID="next-prayer" style={styles.card}>
      <AppText variant="caption" colour="goldText" heading={2} style={styles.eyebrow}>
        Next prayer · {state}
      </AppText>
      <View style={styles.body}>
        {data ? (
          <Times timetable={data} retry={retry} />
        ) : error ? (
          <Absence message="Prayer times could not be loaded" hint={error.message} action={retry} />
        ) : (
          <PrayerSkeleton dial={dial} />
        )}
      </View>
      {friday && (data || !error) && <FridayRow />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 8, borderRadius: 22 },
  eyebrow: { fontWeight: "700", letterSpacing: 1, textTransform: "uppercase" },
  // Every form of the card is this high, so nothing below it moves as one gives way to another.
  body: { minHeight: textUnits(204) },
  absence: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 6 },
});
