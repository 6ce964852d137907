import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { eventTiming, hasEnded, placesLeftText } from "@shared/events";
import { formatCount, formatNumber } from "@shared/numbers";
import { type CommunityEvent, EVENT_TYPE_NAMES } from "@shared/schemas/event";
import { STATE_FACTS } from "@shared/states";
import { formatFullDay, formatVenueTime } from "@shared/time/format";
import { MINUTE } from "@shared/time/wallClock";
import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { useClock } from "@/hooks/useClock";
import type { ScreenProps } from "@/navigation/types";
import { openDirections } from "@/platform/directions";
import { useEvent } from "@/queries/items";
import { useViewCount } from "@/queries/views";
import { RegistrationPanel } from "./RegistrationPanel";

function formatMoment(iso: string): string {
  return `${formatFullDay(iso)}, ${formatVenueTime(iso)}`;
}

function placesDetail({ capacity, registeredCount, waitlistCount }: CommunityEvent): string {
  const taken =
    capacity === null
      ? `${formatNumber(registeredCount)} going`
      : `Room for ${formatCount(capacity, "person", "people")}`;
  return waitlistCount > 0 ? `${taken} · ${formatNumber(waitlistCount)} waiting` : taken;
}

function EventDetail({ event }: { event: CommunityEvent }): ReactElement {
  const timing = useClock(MINUTE, (now) => (hasEnded(event, now) ? "Ended" : eventTiming(event, now)));
  return (
    <>
      <Card highlighted>
        <View style={styles.badges}>
          <Badge label={EVENT_TYPE_NAMES[event.type]} />
          {timing && <Badge label={timing} tone="gold" />}
        </View>
        <AppText variant="title" heading={2}>
          {event.title}
        </AppText>
      </Card>
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={formatMoment(event.startsAt)}
          detail={`Until ${formatMoment(event.endsAt)}`}
        />
        <ListRow icon="location-outline" title={event.venueName} detail={STATE_FACTS[event.state].name} />
        <ListRow
          icon="people-outline"
          title={placesLeftText(event) ?? "No limit on places"}
          detail={placesDetail(event)}
        />
      </RowGroup>
      <RegistrationPanel event={event} />
      <Button
        label="Directions"
        icon="navigate-outline"
        variant="secondary"
        onPress={() => void openDirections(event)}
      />
      {event.description ? (
        <Card>
          <AppText variant="reading" selectable>
            {event.description}
          </AppText>
        </Card>
      ) : null}
    </>
  );
}

export function EventScreen({ route }: ScreenProps<"Event">): ReactElement {
  const query = useEvent(route.params.id);
  useViewCount("event", route.params.id);
  return (
    <Screen title="Event" updatedAt={query.dataUpdatedAt}>
      <QueryView query={query}>{(event) => <EventDetail event={event} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: "row", flexWrap: "wrap", gap: 6 } });
