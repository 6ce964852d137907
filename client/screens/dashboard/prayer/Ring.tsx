import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SECOND } from "@shared/time/wallClock";
import { useClock } from "@/hooks/useClock";
import { Circle, G, Svg } from "@/platform/vector";
import { useColours } from "@/theme";

// Drawn on a square of 100.
const RADIUS = 45.5;
const ROUND = { cx: 50, cy: 50, r: RADIUS, fill: "none", strokeWidth: 4 };
const LENGTH = 2 * Math.PI * RADIUS;

interface Props {
  since: number;
  until: number;
}

/** The share of the wait that has passed. It fills its parent, and redraws only on each half degree. */
export function Ring({ since, until }: Props): ReactElement {
  const colours = useColours();
  const degrees = useClock(SECOND, (now) => {
    const share = Math.min(1, Math.max(0, (now - since) / (until - since)));
    return Math.floor(share * 720) / 2;
  });
  return (
    <View aria-hidden testID="prayer-ring" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Circle {...ROUND} stroke={colours.divider} />
        <Circle
          {...ROUND}
          stroke={colours.green}
          strokeLinecap="round"
          strokeDasharray={`${(LENGTH * degrees) / 360} ${LENGTH}`}
          transform="rotate(-90 50 50)"
        />
        <G transform={`rotate(${degrees} 50 50)`}>
          <Circle
            cx={50}
            cy={50 - RADIUS}
            r={3.8}
            fill={colours.gold}
            stroke={colours.card}
            strokeWidth={1.4}
          />
        </G>
      </Svg>
    </View>
  );
}
