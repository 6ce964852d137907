import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import type { Dashboard } from "@shared/schemas/dashboard";
import type { State } from "@shared/states";
import { EventRow } from "@/components/EventRow";
import { QueryView } from "@/components/QueryView";
import { RowGroup } from "@/components/RowGroup";
import { StateMessage } from "@/components/StateMessage";
import { useMyRegistrations } from "@/queries/registrations";
import { HomeOnlySwitch } from "./HomeOnlySwitch";
import { useHomeNavigation, useOpenItem } from "./navigation";
import { usePreferences } from "./preferences";
import { Section } from "./Section";
import { RowsSkeleton } from "./skeletons";
import { useUnended } from "./useUnended";

interface Props {
  query: UseQueryResult<Dashboard>;
  /** The state that the events are narrowed to, if any. */
  state: State | null;
}

const widen = (): void => usePreferences.setState({ homeEventsOnly: false });

export function UpcomingEvents({ query, state }: Props): ReactElement {
  const navigation = useHomeNavigation();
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
      control={<HomeOnlySwitch />}
      seeAll={{ spokenLabel: "See all events", onPress: () => navigation.navigate("Events") }}
    >
      <QueryView query={query} compact skeleton={<RowsSkeleton count={3} height={104} />}>
        {() =>
          events.length === 0 ? (
            <StateMessage
              compact
              icon="calendar-outline"
              message={state ? `No upcoming events in ${state}` : "No upcoming events"}
              hint={state ? undefined : "New gatherings will appear here."}
              action={state ? { label: "All states", onPress: widen } : undefined}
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
