import type { ReactElement } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import type { NextPrayer } from "@shared/time/nextPrayer";
import { nextPrayerWords } from "@shared/time/prayerWords";
import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { textUnits } from "@/theme";
import { useHomeNavigation } from "../navigation";
import { Countdown } from "./Countdown";
import { DayTimes } from "./DayTimes";
import { Ring } from "./Ring";
import { Sky } from "./Sky";

interface Props {
  next: NextPrayer;
  today: string;
}

const ROOMY_FROM = 600;

export function dialSize(windowWidth: number): number {
  return windowWidth < 350 ? 88 : windowWidth < 380 ? 116 : 136;
}

export function NextPrayerFace({ next, today }: Props): ReactElement {
  const navigation = useHomeNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { name, note, time } = nextPrayerWords(next, today);
  const dial = dialSize(width);
  const roomy = width >= ROOMY_FROM * fontScale;
  const open = (): void => navigation.navigate("Prayers");
  return (
    // A finger may land anywhere. Keyboards and screen readers get the name alone as the button, since it holds still.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={open}
      style={({ pressed }) => [styles.face, pressed && styles.pressed]}
    >
      <View style={styles.top}>
        <View style={[styles.words, roomy && styles.abreast, { flexBasis: textUnits(156 * fontScale) }]}>
          <Touchable accessibilityHint="Opens prayer times" onPress={open}>
            <View style={styles.name}>
              <AppText variant="display">{name}</AppText>
              <AppText variant="caption" colour="textMuted">
                {note}
              </AppText>
            </View>
            <AppText variant="section" colour="greenText" style={styles.time}>
              {time}
            </AppText>
          </Touchable>
          <View style={{ width: textUnits(200 * fontScale), maxWidth: "100%" }}>
            <Countdown until={next.at} />
          </View>
        </View>
        <View style={[styles.dial, { width: dial, height: dial }]}>
          <Sky prayer={next.prayer} size={Math.round(dial * 0.4) * 2} />
          <Ring since={next.since} until={next.at} />
        </View>
      </View>
      <DayTimes next={next} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  face: { flexGrow: 1, justifyContent: "space-between", gap: 8 },
  pressed: { opacity: 0.7 },
  top: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: 12,
    rowGap: 8,
  },
  words: { flexGrow: 1, flexShrink: 1, gap: 8 },
  abreast: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingRight: 24,
  },
  name: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
  time: { lineHeight: textUnits(24), fontVariant: ["tabular-nums"] },
  dial: { alignItems: "center", justifyContent: "center" },
});
