import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Timetable } from "@shared/schemas/prayerDay";
import { formatDay } from "@shared/time/format";
import { isFriday } from "@shared/time/wallClock";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Skeleton } from "@/components/Loading";
import { useNextPrayer, useToday } from "@/hooks/useNextPrayer";
import { GUTTER, RADIUS, textUnits } from "@/theme";
import { useHomeNavigation } from "../navigation";
import { FridayRow } from "./FridayRow";
import { NextPrayerFace } from "./NextPrayerFace";
import { Sky } from "./Sky";
import { StatePicker } from "./StatePicker";

type Query = Pick<UseQueryResult<Timetable>, "data" | "error" | "refetch">;

interface AbsenceProps {
  message: string;
  hint?: string;
  action: { label: string; onPress(): void };
}

/** Every form of the card is this high, so nothing below it moves as one gives way to another. */
function Body({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.body}>{children}</View>;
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
      <Body>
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
      </Body>
      {isFriday(today) && <FridayRow />}
    </>
  );
}

export function PrayerCard({ data, error, refetch }: Query): ReactElement {
  const retry = { label: "Retry", onPress: () => void refetch() };
  return (
    <Card testID="next-prayer" style={styles.card}>
      <View style={styles.head}>
        <AppText variant="caption" colour="goldText" heading={2} style={styles.eyebrow}>
          Next prayer
        </AppText>
        <StatePicker />
      </View>
      {data ? (
        <Times timetable={data} retry={retry} />
      ) : (
        <Body>
          {error ? (
            <Absence message="Prayer times could not be loaded" hint={error.message} action={retry} />
          ) : (
            <Skeleton height={textUnits(HEIGHT)} radius={RADIUS.chip} />
          )}
        </Body>
      )}
    </Card>
  );
}

const HEIGHT = 204;

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 8, borderRadius: 22 },
  head: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
  eyebrow: { fontWeight: "700", letterSpacing: 1, textTransform: "uppercase" },
  body: { minHeight: textUnits(HEIGHT) },
  absence: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 6 },
});
