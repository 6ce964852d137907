import { type ReactElement, useId } from "react";
import { StyleSheet, View } from "react-native";
import { Defs, Path, Pattern, Rect, Svg } from "@/platform/vector";
import { useColours } from "@/theme";

const TILE = 56;
// An eight-pointed star whose tips meet its neighbours', leaving a cross between each four, and a smaller star within.
const STARS =
  "M28 0 36.2 8.2H47.8V19.8L56 28 47.8 36.2V47.8H36.2L28 56 19.8 47.8H8.2V36.2L0 28 8.2 19.8V8.2H19.8Z" +
  "M28 15 30.7 21.5 37.2 18.8 34.5 25.3 41 28 34.5 30.7 37.2 37.2 30.7 34.5 28 41 25.3 34.5 18.8 37.2 21.5 30.7 15 28 21.5 25.3 18.8 18.8 25.3 21.5Z";

/** Gold star-and-cross tiling that fills its parent. */
export function Lattice({ opacity }: { opacity: number }): ReactElement {
  const id = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { opacity, pointerEvents: "none" }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={TILE} height={TILE} patternUnits="userSpaceOnUse">
            <Path d={STARS} fill="none" stroke={useColours().gold} strokeWidth={1} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
