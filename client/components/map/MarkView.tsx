import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { formatNumber } from "@shared/numbers";
import { font, TOUCH, useColours, useScheme } from "@/theme";
import { MAP_COLOURS } from "@/theme/mapColours";
import { Icon } from "../Icon";
import type { Mark, Origin } from "./types";

/** The box of a mark, whose point is at the middle of its bottom edge. */
export const MARK_BOX = { width: 64, height: TOUCH };
export const ORIGIN_BOX = 22;

/** A numbered pin, or a pale one with a count for a group. The chosen one is gold. */
export function MarkView({ mark: { pin, count, chosen } }: { mark: Mark }): ReactElement {
  const colours = useColours();
  const { pinEdge, shadow } = MAP_COLOURS[useScheme()];
  const fill = colours[chosen ? "gold" : pin ? "green" : "card"];
  const ink = chosen ? "onGold" : pin ? "onGreen" : "greenText";
  const edge = pin ? pinEdge : colours.green;
  return (
    <View style={styles.box}>
      <View style={[styles.tail, { backgroundColor: pin ? fill : edge }]} />
      <View
        style={[
          styles.head,
          !pin && styles.group,
          { backgroundColor: fill, borderColor: edge, boxShadow: `0 1px 3px ${shadow}` },
        ]}
      >
        {!pin && <Icon name="layers" size={12} colour={ink} />}
        {pin && !pin.rank ? (
          <View style={[styles.eye, { backgroundColor: colours[ink] }]} />
        ) : (
          <Text allowFontScaling={false} style={[styles.number, { color: colours[ink] }]}>
            {formatNumber(pin?.rank ?? count)}
          </Text>
        )}
      </View>
    </View>
  );
}

/** A blue dot for the device, and a blue ring for a chosen place. */
export function OriginView({ origin }: { origin: Origin }): ReactElement {
  const { me, meHalo, pinEdge } = MAP_COLOURS[useScheme()];
  const [backgroundColor, borderColor] = origin.accuracyKm === undefined ? [pinEdge, me] : [me, pinEdge];
  return (
    <View style={[styles.halo, { backgroundColor: meHalo }]}>
      <View style={[styles.dot, { backgroundColor, borderColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { ...MARK_BOX, alignItems: "center", justifyContent: "flex-end", paddingBottom: 6 },
  head: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    minWidth: 30,
    height: 30,
    paddingHorizontal: 4,
    borderRadius: 15,
    borderWidth: 2,
  },
  group: { borderRadius: 10, paddingHorizontal: 5 },
  tail: { position: "absolute", bottom: 2, width: 11, height: 11, transform: [{ rotate: "45deg" }] },
  // In points: a pin does not grow with the reader's text, and its row says the same.
  number: { ...font(13, "700"), fontSize: 13, lineHeight: 20 },
  eye: { width: 9, height: 9, borderRadius: 5 },
  halo: {
    width: ORIGIN_BOX,
    height: ORIGIN_BOX,
    borderRadius: ORIGIN_BOX / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 3 },
});
