import { type ReactElement, type ReactNode, useMemo } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { LazyMap } from "@/components/map";
import type { MapProps } from "@/components/map/types";
import { measureFromMe } from "../basis";
import { type Listing, pointsToFrame } from "../listing";
import { usePaused } from "../usePaused";

interface Props extends Pick<
  MapProps,
  "origin" | "subject" | "chosenId" | "spotlight" | "onChoose" | "onOpen"
> {
  listing: Listing;
  typing: boolean;
  style: StyleProp<ViewStyle>;
  /** Over the map's lower left corner, and there before the map has loaded. */
  children: ReactNode;
}

export function FinderMap({
  listing,
  typing,
  origin = null,
  subject,
  style,
  children,
  ...map
}: Props): ReactElement {
  // During a search the map catches up at each pause, so that a keystroke never waits for it.
  const asked = useMemo(() => ({ listing, subject }), [listing, subject]);
  const shown = usePaused(asked, typing);

  const pins = useMemo(
    () =>
      shown.listing.centres.map(({ id, name, lat, lng }, index) => ({ id, name, lat, lng, rank: index + 1 })),
    [shown.listing],
  );
  const framed = useMemo(() => pointsToFrame(shown.listing, origin), [shown.listing, origin]);

  return (
    <View style={style}>
      <LazyMap
        label="Map of the centres"
        subject={shown.subject}
        onLocate={measureFromMe}
        {...{ pins, framed, origin }}
        {...map}
      />
      <View style={styles.corner}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ corner: { position: "absolute", left: 8, bottom: 8 } });
