import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import type { Timetable } from "@shared/schemas/prayerDay";
import { formatDay } from "@shared/time/format";
import { formatHijri } from "@shared/time/hijri";
import { todayIn } from "@shared/time/nextPrayer";
import { MINUTE } from "@shared/time/wallClock";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { columnStyle } from "@/components/column";
import { IconButton } from "@/components/IconButton";
import { useClock } from "@/hooks/useClock";
import { useUnreadNoticeCount } from "@/queries/notices";
import { useOrganisation } from "@/queries/organisation";
import { useUser } from "@/stores/session";
import { GUTTER, RADIUS, textUnits, themedStyles, useColours } from "@/theme";
import { SCENERY } from "@/theme/scenery";
import { Lattice } from "./Lattice";
import { useHomeNavigation } from "./navigation";

/** How far the prayer card reaches up over the header. */
export const OVERLAP = 56;

interface Props {
  /** Gives the date in the state whose times are shown. */
  timetable: Timetable | undefined;
  refreshing: boolean;
  onRefresh(): void;
  /** What goes between the dates and the prayer card. */
  children: ReactNode;
}

function Dates({ timetable }: Pick<Props, "timetable">): ReactElement {
  const styles = useStyles();
  const today = useClock(MINUTE, (now) => (timetable ? todayIn(timetable, now) : null));
  const organisation = useOrganisation().data;
  // Without the organisation's offset the Hijri date could be a day out, so it waits.
  const hijri = today && organisation && formatHijri(today, organisation.hijriOffsetDays);
  return (
    <AppText variant="detail" colour="onHeaderMuted" style={styles.dates}>
      {today && formatDay(today)}
      {hijri && " · "}
      {hijri && (
        <AppText variant="label" style={styles.hijri}>
          {hijri}
        </AppText>
      )}
    </AppText>
  );
}

function Bell(): ReactElement {
  const styles = useStyles();
  const navigation = useHomeNavigation();
  const unread = useUnreadNoticeCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={unread > 0 ? `Notices, ${unread} unread` : "Notices"}
      variant="header"
      onPress={() => navigation.navigate("Notices")}
    >
      {unread > 0 && (
        <View style={styles.count}>
          <AppText variant="tab" colour="onGold" maxFontSizeMultiplier={1.3}>
            {unread > 9 ? "9+" : unread}
          </AppText>
        </View>
      )}
    </IconButton>
  );
}

export function Greeting({ timetable, refreshing, onRefresh, children }: Props): ReactElement {
  const styles = useStyles();
  const { header, headerEnd } = useColours();
  const navigation = useHomeNavigation();
  const user = useUser();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.header}>
      <LinearGradient colors={[header, headerEnd]} style={StyleSheet.absoluteFill} />
      <Lattice opacity={0.2} />
      <LinearGradient colors={[header, `${header}00`]} style={StyleSheet.absoluteFill} />
      <View style={styles.column}>
        <View style={styles.row}>
          <View style={[styles.words, { flexBasis: textUnits(130 * fontScale) }]}>
            <AppText variant="title" colour="onHeader" heading={1} numberOfLines={3} style={styles.greeting}>
              <AppText colour="onHeaderMuted">Assalamu alaikum,{"\n"}</AppText>
              {user?.displayName ?? "Welcome"}
            </AppText>
          </View>
          <View style={styles.actions}>
            {user ? (
              <Bell />
            ) : (
              <Button label="Sign in" variant="gold" small onPress={() => navigation.navigate("SignIn")} />
            )}
            {Platform.OS === "web" && (
              <IconButton
                icon="refresh"
                label="Refresh"
                variant="header"
                busy={refreshing}
                onPress={onRefresh}
              />
            )}
          </View>
        </View>
        <Dates timetable={timetable} />
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  header: {
    overflow: "hidden",
    backgroundColor: colours.header,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
  column: { ...columnStyle(), paddingTop: 14, paddingBottom: OVERLAP + 12, gap: 8 },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  words: { flexGrow: 1, flexShrink: 1, paddingLeft: GUTTER / 4 },
  greeting: { lineHeight: textUnits(26) },
  actions: { flexDirection: "row", alignItems: "center", gap: 8 },
  dates: { minHeight: textUnits(20), marginTop: -6, paddingLeft: GUTTER / 4 },
  hijri: { color: SCENERY.goldOnDark },
  count: {
    position: "absolute",
    top: -2,
    right: -2,
    minWidth: 18,
    alignItems: "center",
    paddingHorizontal: 4,
    borderRadius: 10,
    backgroundColor: colours.gold,
  },
}));
