import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { formatCount } from "@shared/numbers";
import type { Centre } from "@shared/schemas/centre";
import { type State, STATE_FACTS, STATES } from "@shared/states";
import { AppText } from "@/components/AppText";
import type { Option } from "@/components/Chip";
import { Icon } from "@/components/Icon";
import { OptionSheet } from "@/components/OptionSheet";
import { Touchable } from "@/components/Touchable";
import { type Basis, chooseState, measureFromMe } from "../basis";
import type { Listing } from "../listing";

interface Props {
  /** Undefined until loaded. */
  all?: Centre[];
  listing: Listing;
  basis: Basis;
  onChooseSuburb(): void;
  /** At the end of the line. */
  children?: ReactNode;
}

type Way = "location" | "place" | State;

function waysToList(all: Centre[]): Option<Way>[] {
  return [
    { value: "location", label: "From my location", detail: "Nearest first" },
    { value: "place", label: "From a suburb or postcode", detail: "Nearest first" },
    ...STATES.map((state) => ({
      value: state,
      label: `${state}, A to Z`,
      detail: `${STATE_FACTS[state].name} · ${formatCount(all.filter((centre) => centre.state === state).length, "centre")}`,
    })),
  ];
}

/** How many are listed and in what order, with the way to change the order or the state. */
export function Summary({ all, listing, basis, onChooseSuburb, children }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const order = basis.origin ? basis.fromWhere : `${listing.within ?? "All states"}, A to Z`;

  function choose(way: Way): void {
    if (way === "location") measureFromMe();
    // One sheet must have gone before the next opens: iOS would not show it, and a browser would take its focus.
    else if (way === "place") setTimeout(onChooseSuburb, 100);
    else chooseState(way);
  }

  return (
    <View style={[styles.line, children ? styles.roomy : null]}>
      <View style={styles.words}>
        <AppText role="status" aria-live="polite" variant="label" colour="textMuted">
          {all && `${formatCount(listing.centres.length, "centre")} · `}
        </AppText>
        <Touchable
          aria-label={`${order}. Change state or suburb`}
          onPress={() => setOpen(true)}
          style={styles.picker}
        >
          <AppText variant="label" colour="greenText" style={styles.order}>
            {order}
          </AppText>
          <Icon name="chevron-down" size={14} colour="greenText" />
        </Touchable>
      </View>
      {children}
      {open && (
        <OptionSheet
          title="List centres"
          options={waysToList(all ?? [])}
          value={basis.origin && basis.by !== "state" ? basis.by : basis.state}
          onChange={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 8 },
  roomy: { marginVertical: 6 },
  words: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", paddingLeft: 4 },
  picker: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: 4 },
  order: { flexShrink: 1 },
});
