import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { EVENT_TYPE_NAMES, EVENT_TYPES, type EventType } from "@shared/schemas/event";
import type { State } from "@shared/states";
import { formatFullDay } from "@shared/time/format";
import { formatMonth, monthSpan, monthStart } from "@shared/time/months";
import { todayIn } from "@shared/time/nextPrayer";
import { dateAt, MINUTE } from "@shared/time/wallClock";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import type { Option } from "@/components/Chip";
import { EventRow } from "@/components/EventRow";
import { ListScreen } from "@/components/ListScreen";
import { PickerChip } from "@/components/PickerChip";
import { STATE_OPTIONS } from "@/components/stateOptions";
import { useClock } from "@/hooks/useClock";
import type { ScreenProps } from "@/navigation/types";
import { refreshStaleEvents, useEventsBetween, useUpcomingEvents } from "@/queries/events";
import { rememberItem } from "@/queries/items";
import { refreshPlaces, useMyRegistrations } from "@/queries/registrations";
import { useTimetable } from "@/queries/timetable";
import { useStateInUse } from "@/stores/settings";
import { TOUCH } from "@/theme";
import { eventsOn } from "./eventDays";
import { MonthCalendar } from "./MonthCalendar";

const TYPES: Option<EventType | undefined>[] = [
  { value: undefined, label: "All types" },
  ...EVENT_TYPES.map((value) => ({ value, label: EVENT_TYPE_NAMES[value] })),
];
const PLACES: Option<State | undefined>[] = [{ value: undefined, label: "All states" }, ...STATE_OPTIONS];

/** Stands in until the state's own offsets have arrived. */
const EASTERN_OFFSET = 600;

export function EventsScreen({ navigation }: ScreenProps<"Events">): ReactElement {
  const timetable = useTimetable(useStateInUse()).data;
  const today = useClock(MINUTE, (now) =>
    timetable ? todayIn(timetable, now) : dateAt(now, EASTERN_OFFSET),
  );
  const [type, setType] = useState<EventType>();
  const [state, setState] = useState<State>();
  // With nothing picked on the calendar, the list is everything still to come.
  const [picked, setPicked] = useState<{ month: string; day: string | null } | null>(null);
  const { from, to } = monthSpan(picked?.month ?? today);
  const day = picked?.day ?? null;

  const upcoming = useUpcomingEvents({ type, state });
  const inMonth = useEventsBetween(from, to, { type, state });
  const mine = useMyRegistrations().data;
  useFocusEffect(refreshStaleEvents);

  // Offline the month may be missing. The upcoming list then marks what it can, but never proves a day empty.
  const known = inMonth.data ?? upcoming.data ?? [];
  const onDay = day ? eventsOn(known, day) : [];
  const source = inMonth.data === undefined && onDay.length > 0 ? upcoming : inMonth;
  const listed = picked
    ? { ...inMonth, dataUpdatedAt: source.dataUpdatedAt, data: day ? source.data && onDay : source.data }
    : upcoming;
  const period = picked && (day ? `on ${formatFullDay(day)}` : `in ${formatMonth(from)}`);

  return (
    <ListScreen
      title="Events"
      query={{ ...listed, refetch: refreshPlaces }}
      empty={{
        icon: "calendar-outline",
        message: period ? `No events ${period}` : "No upcoming events",
        hint: (type ?? state) ? "Try another type or state." : undefined,
        compact: true,
      }}
      renderItem={(event) => (
        <Card flush>
          <EventRow
            event={event}
            status={mine?.find(({ eventId }) => eventId === event.id)?.status}
            onPress={() => {
              rememberItem("event", event, listed.dataUpdatedAt);
              navigation.navigate("Event", { id: event.id });
            }}
          />
        </Card>
      )}
    >
      <View style={styles.line}>
        <PickerChip label="Type" options={TYPES} value={type} onChange={setType} />
        <PickerChip label="State" options={PLACES} value={state} onChange={setState} />
      </View>
      <MonthCalendar
        month={from}
        today={today}
        chosen={day}
        events={known}
        onStep={(by) => setPicked({ month: monthStart(from, by), day: null })}
        onChoose={(date) =>
          setPicked(date === null && from === monthStart(today) ? null : { month: from, day: date })
        }
      />
      <View style={styles.line}>
        <AppText variant="section" heading={2} style={styles.heading}>
          {picked ? (day ? formatFullDay(day) : `All of ${formatMonth(from)}`) : "Upcoming"}
        </AppText>
        {picked && <Button label="Show upcoming" variant="plain" small onPress={() => setPicked(null)} />}
      </View>
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: 8,
    minHeight: TOUCH,
  },
  heading: { flexGrow: 1, flexShrink: 1, marginLeft: 4 },
});
