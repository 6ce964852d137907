import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Centre } from "@shared/schemas/centre";
import { STATE_FACTS, STATES } from "@shared/states";
import { Chip } from "@/components/Chip";
import { StateMessage } from "@/components/StateMessage";
import { chooseState } from "../basis";
import { type Filter, FILTERS, type Listing } from "../listing";

interface Props {
  all: Centre[];
  listing: Listing;
  filter: Filter;
  hasPlaces: boolean;
  onShowAll(): void;
}

/** Why no centre is listed, and where to go from there. */
export function NothingListed({
  all,
  listing: { within, searching },
  filter,
  hasPlaces,
  onShowAll,
}: Props): ReactElement {
  if (all.length === 0)
    return (
      <StateMessage
        compact
        icon="location-outline"
        message="No centres yet"
        hint="They will appear here once they are published."
      />
    );

  const none = FILTERS.find(({ value }) => value === filter)?.none;
  const action = filter === "all" ? undefined : { label: "Show all", onPress: onShowAll };
  if (searching) {
    const hint = hasPlaces
      ? "Choose a place above to see the centres nearest to it."
      : "Try another name, suburb or postcode.";
    return (
      <StateMessage compact icon="search" message={`${none} match your search`} hint={hint} action={action} />
    );
  }

  const others = STATES.filter((state) => all.some((centre) => centre.state === state));
  if (within && !others.includes(within)) {
    return (
      <View style={styles.stack}>
        <StateMessage
          compact
          icon="map-outline"
          message={`No centres in ${within} yet`}
          hint="These states have some:"
        />
        <View style={styles.states}>
          {others.map((state) => (
            <Chip
              key={state}
              role="button"
              label={STATE_FACTS[state].name}
              onPress={() => chooseState(state)}
            />
          ))}
        </View>
      </View>
    );
  }
  return (
    <StateMessage
      compact
      icon={filter === "saved" ? "bookmark-outline" : "funnel-outline"}
      message={within ? `${none} in ${within}` : `${none}`}
      hint={filter === "saved" ? "Open a centre and choose Save to keep it here." : undefined}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: 6 },
  states: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});
