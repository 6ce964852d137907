import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { type PressableProps, StyleSheet, View } from "react-native";
import { eventTiming, formatVenueMoment } from "@shared/events";
import type { FeaturedItem } from "@shared/schemas/dashboard";
import { EVENT_TYPE_NAMES } from "@shared/schemas/event";
import { formatAge } from "@shared/time/format";
import { MINUTE } from "@shared/time/wallClock";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Picture } from "@/components/Picture";
import { Touchable } from "@/components/Touchable";
import { useClock } from "@/hooks/useClock";
import { RADIUS, textUnits, themedStyles } from "@/theme";
import { CARD_GROUNDS, SCENERY } from "@/theme/scenery";
import { Lattice } from "../Lattice";
import { CARD_HEIGHT } from "./track";

interface Props extends Pick<PressableProps, "onFocus" | "aria-hidden"> {
  item: FeaturedItem;
  index: number;
  width: number;
  onPress(): void;
}

function describe(item: FeaturedItem, now: number): string {
  if (item.kind === "news") return formatAge(Date.parse(item.publishedAt), now);
  const when =
    eventTiming(item, now) === "Happening now" ? "Happening now" : formatVenueMoment(item.startsAt);
  return `${when} · ${item.state}`;
}

function Ornament({ index }: { index: number }): ReactElement {
  return (
    <LinearGradient
      colors={CARD_GROUNDS[index % CARD_GROUNDS.length] ?? CARD_GROUNDS[0]}
      start={{ x: 1, y: 0 }}
      end={{ x: 0, y: 1 }}
      style={StyleSheet.absoluteFill}
    >
      <Lattice opacity={0.5} />
    </LinearGradient>
  );
}

export function FeaturedCard({ item, index, width, ...press }: Props): ReactElement {
  const styles = useStyles();
  const detail = useClock(MINUTE, (now) => describe(item, now));
  const ornament = <Ornament index={index} />;
  return (
    <Touchable {...press} style={[styles.card, { width }]}>
      <View style={[StyleSheet.absoluteFill, styles.ground]}>
        {item.kind === "news" && item.imageUrl ? (
          <Picture url={item.imageUrl} size="card" style={StyleSheet.absoluteFill} fallback={ornament} />
        ) : (
          ornament
        )}
      </View>
      <View style={styles.kind}>
        <Icon name={item.kind === "news" ? "newspaper" : "calendar"} size={13} colour="onGold" />
        <AppText variant="caption" colour="onGold" style={styles.kindName}>
          {item.kind === "news" ? "News" : item.type === "other" ? "Event" : EVENT_TYPE_NAMES[item.type]}
        </AppText>
      </View>
      <LinearGradient colors={SCENERY.shade} locations={[0, 0.4, 1]} style={styles.words}>
        <AppText variant="section" colour="onHeader" numberOfLines={3} style={styles.title}>
          {item.title}
        </AppText>
        <AppText variant="detail" style={styles.detail}>
          {detail}
        </AppText>
      </LinearGradient>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    minHeight: CARD_HEIGHT,
    justifyContent: "space-between",
    overflow: "hidden",
    borderRadius: RADIUS.card,
    backgroundColor: colours.header,
  },
  // Or a mouse would drag the picture out of its card.
  ground: { pointerEvents: "none" },
  kind: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: 5,
    maxWidth: "88%",
    marginTop: 14,
    marginLeft: 14,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: 9,
    backgroundColor: colours.gold,
  },
  kindName: { flexShrink: 1, fontWeight: "700" },
  words: { gap: 2, paddingTop: textUnits(52), paddingHorizontal: 14, paddingBottom: 12 },
  title: { lineHeight: textUnits(24) },
  detail: { color: SCENERY.goldOnDark },
}));
