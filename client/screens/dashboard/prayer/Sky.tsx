import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import type { Prayer } from "@shared/prayers";
import { Circle, G, Path, Svg } from "@/platform/vector";
import { SCENERY, SKIES } from "@/theme/scenery";

// Drawn on a square of 100.
const MOSQUE =
  "M0 100V86H19V62l-1.5-1v-2l2-1V53L21.5 46l2 7v5l2 1v2L24 62V81H29V78a5.5 5.5 0 0 1 8-5V72c-4-8 4-13 12.4-18.5V48h1.2v5.5C59 59 67 64 63 72v1a5.5 5.5 0 0 1 8 5v3H76V62l-1.5-1v-2l2-1V53L78.5 46l2 7v5l2 1v2L81 62V86H100V100Z";
const WINDOWS =
  "M46.5 92V85q0-3 3.5-5 3.5 2 3.5 5v7ZM38 90V86q0-2 2-3 2 1 2 3v4ZM58 90V86q0-2 2-3 2 1 2 3v4Z";
const CRESCENT = "M62 15a11 11 0 1 0 11 16A9.5 9.5 0 0 1 62 15Z";
const STARS = [
  [24, 28, 1],
  [37, 15, 1.2],
  [42, 33, 0.8],
  [13, 44, 0.8],
  [84, 36, 1],
  [66, 45, 0.7],
];

/** Where the sun stands at each time: x, y and radius. It rises on the left. */
const SUNS: Partial<Record<Prayer, [number, number, number]>> = {
  sunrise: [32, 62, 11],
  dhuhr: [50, 23, 9],
  asr: [68, 37, 9],
  maghrib: [68, 63, 11],
};

/** A round picture of a mosque under the sky of a prayer's hour. */
export function Sky({ prayer, size }: { prayer: Prayer; size: number }): ReactElement {
  const { sky, sun } = SKIES[prayer];
  const [x, y, radius] = SUNS[prayer] ?? [];
  return (
    <LinearGradient
      aria-hidden
      colors={sky}
      locations={[0, 0.55, 0.85]}
      style={{ width: size, height: size, borderRadius: size / 2, overflow: "hidden" }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <G fill={sun}>
          {radius
            ? [1, 1.5, 2.1].map((glow) => (
                <Circle key={glow} cx={x} cy={y} r={radius * glow} opacity={glow === 1 ? 1 : 0.22} />
              ))
            : STARS.map(([cx, cy, r]) => <Circle key={cx} cx={cx} cy={cy} r={r} opacity={0.85} />)}
          {prayer === "isha" && <Path d={CRESCENT} />}
        </G>
        <Path d={MOSQUE} fill={SCENERY.skyline} />
        <Path d={WINDOWS} fill={SCENERY.lamp} />
      </Svg>
    </LinearGradient>
  );
}
