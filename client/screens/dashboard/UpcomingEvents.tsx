import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import type { Dashboard } from "@shared/schemas/dashboard";
import type { State } from "@shared/states";
import { Chip } from "@/components/Chip";
import { EventRow } from "@/components/EventRow";
import { Skeleton } from "@/components/Loading";
import { QueryView } from "@/components/QueryView";
import { RowGroup } from "@/components/RowGroup";
import { StateMessage } from "@/components/StateMessage";
import { useMyRegistrations } from "@/queries/registrations";
import { useHomeState } from "@/stores/settings";
import { textUnits } from "@/theme";
import { useHomeNavigation, useOpenItem } from "./navigation";
import { usePreferences } from "./preferences";
import { Section } from "./Section";
import { useUnended } from "./useUnended";

interface Props {
  query: UseQueryResult<Dashboard>;
  /** The state that the events are narrowed to, if any. */
  state: State | null;
}

const narrow = (homeEventsOnly: boolean): void => usePreferences.setState({ homeEventsOnly });

export function UpcomingEvents({ query, state }: Props): ReactElement {
  const navigation = useHomeNavigation();
  const home = useHomeState();
  const registrations = useMyRegistrations();
  const events = useUnended(query.data?.upcoming ?? [], query.refetch);
  const [myNext] = useUnended(registrations.data?.map(({ event }) => event) ?? []);
  const openListed = useOpenItem(query.dataUpdatedAt);
  const openMine = useOpenItem(registrations.dataUpdatedAt);
  const statuses = new Map(registrations.data?.map(({ eventId, status }) => [eventId, status]));
  return (
    <Section
      title="Upcoming events"
      testID="upcoming-events"
      control={<Chip label={`${home} only`} chosen={state !== null} onPress={() => narrow(state === null)} />}
      seeAll={{ spokenLabel: "See all events", onPress: () => navigation.navigate("Events") }}
    >
      <QueryView query={query} compact skeleton={<Skeleton height={textUnits(290)} />}>
        {() =>
          events.length === 0 ? (
            <StateMessage
              compact
              icon="calendar-outline"
              message={state ? `No upcoming events in ${state}` : "No upcoming events"}
              hint={state ? undefined : "New gatherings will appear here."}
              action={state ? { label: "All states", onPress: () => narrow(false) } : undefined}
            />
          ) : (
            <RowGroup>
              {events.map((event) => (
                <EventRow
                  key={event.id}
                  event={event}
                  status={statuses.get(event.id)}
                  onPress={() => openListed({ kind: "event", ...event })}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
      {myNext && !query.isPending && !events.some(({ id }) => id === myNext.id) && (
        <RowGroup label="Your next event">
          <EventRow
            event={myNext}
            status={statuses.get(myNext.id)}
            onPress={() => openMine({ kind: "event", ...myNext })}
          />
        </RowGroup>
      )}
    </Section>
  );
}
