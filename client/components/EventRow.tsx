import type { ReactElement } from "react";
import { View } from "react-native";
import { eventTiming, fewPlacesText, formatVenueMoment, hasEnded } from "@shared/events";
import { type CommunityEvent, EVENT_TYPE_NAMES, type Registration } from "@shared/schemas/event";
import { formatDay, formatVenueTime } from "@shared/time/format";
import { MINUTE } from "@shared/time/wallClock";
import { useClock } from "@/hooks/useClock";
import { RADIUS, textUnits, themedStyles } from "@/theme";
import { AppText } from "./AppText";
import { Badge } from "./Badge";
import { Touchable } from "./Touchable";

interface Props {
  event: CommunityEvent;
  status?: Registration["status"];
  onPress(): void;
}

/** One event in a list. It has no card of its own. */
export function EventRow({ event, status, onPress }: Props): ReactElement {
  const styles = useStyles();
  const timing = useClock(MINUTE, (now) => (hasEnded(event, now) ? "Ended" : eventTiming(event, now)));
  const places = useClock(MINUTE, (now) => fewPlacesText(event, now));
  const underWay = timing === "Happening now";
  const [weekday, day, month] = formatDay(event.startsAt).split(" ");
  const mine = status === "registered" ? "Registered" : status === "waitlisted" ? "Waitlisted" : null;
  const ink = underWay ? "onGreen" : "greenText";
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={[styles.tile, underWay && styles.tileNow]}>
        <AppText variant="title" colour={ink} style={styles.day}>
          {day}
        </AppText>
        <AppText variant="caption" colour={ink} style={styles.month}>
          {month}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={4} style={styles.title}>
          {event.title}
        </AppText>
        <AppText variant="detail" colour="textMuted">
          {underWay
            ? `Until ${formatVenueMoment(event.endsAt)}`
            : `${weekday} ${formatVenueTime(event.startsAt)}`}
          {" · "}
          {EVENT_TYPE_NAMES[event.type]}
        </AppText>
        <AppText variant="detail" colour="textMuted" numberOfLines={2}>
          {event.state} · {event.venueName}
        </AppText>
        {(timing ?? mine ?? places) && (
          <View style={styles.badges}>
            {timing && <Badge label={timing} tone={underWay ? "green" : "gold"} />}
            {mine && <Badge label={mine} tone={status === "registered" ? "green" : "gold"} />}
            {places && !mine && <Badge label={places} tone="danger" />}
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: "row", alignItems: "flex-start", gap: 12, padding: 14 },
  tile: {
    alignItems: "center",
    minWidth: 54,
    paddingHorizontal: 8,
    paddingVertical: 9,
    borderRadius: RADIUS.tile,
    backgroundColor: colours.greenTint,
  },
  tileNow: { backgroundColor: colours.green },
  day: { lineHeight: textUnits(26) },
  month: { fontWeight: "700", textTransform: "uppercase" },
  text: { flex: 1 },
  title: { lineHeight: textUnits(21) },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 5 },
}));
