import { useIsFocused, useScrollToTop } from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";
import { Platform, RefreshControl, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ApiError } from "@shared/apiClient";
import { columnStyle } from "@/components/column";
import { deferred } from "@/components/deferred";
import { InlineMessage } from "@/components/InlineMessage";
import { OfflineBanner } from "@/components/OfflineBanner";
import { useOffline } from "@/lib/connectivity";
import { refreshAll, useDashboard } from "@/queries/dashboard";
import { useTimetable } from "@/queries/timetable";
import { useUser } from "@/stores/session";
import { useHomeState, useStateInUse } from "@/stores/settings";
import { GUTTER, themedStyles, useColours } from "@/theme";
import { AdminNotes } from "./AdminNotes";
import { Featured } from "./featured/Featured";
import { Greeting, OVERLAP } from "./Greeting";
import { PopularUpdates } from "./PopularUpdates";
import { PrayerCard } from "./prayer/PrayerCard";
import { StateStrip } from "./prayer/StateStrip";
import { Travelling } from "./prayer/Travelling";
import { usePreferences } from "./preferences";
import { Shortcuts } from "./Shortcuts";
import { UpcomingEvents } from "./UpcomingEvents";
import { useAfterFirstPaint } from "./useAfterFirstPaint";

// An extra, so neither its wait nor its failure is drawn.
const TravelOffer = deferred(async () => (await import("./prayer/TravelOffer")).TravelOffer, {
  frame: () => <></>,
});

export function DashboardScreen(): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const inView = useIsFocused();
  const offline = useOffline();
  const isAdmin = useUser()?.role === "admin";
  const home = useHomeState();
  const eventsState = usePreferences((preferences) => preferences.homeEventsOnly) ? home : null;
  const timetable = useTimetable(useStateInUse());
  const national = useDashboard(null, inView);
  const events = useDashboard(eventsState, inView);
  const settled = timetable.isFetched || timetable.data !== undefined;

  const shown = [timetable, national, events].filter(({ data }) => data !== undefined);
  const oldest = shown.length > 0 ? Math.min(...shown.map(({ dataUpdatedAt }) => dataUpdatedAt)) : undefined;
  const refused = !offline && shown.some(({ error }) => error instanceof ApiError);

  const [refreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void refreshAll().finally(() => setRefreshing(false));
  };
  const scroll = useRef<ScrollView>(null);
  useScrollToTop(scroll);

  const painted = useAfterFirstPaint();
  const sections = (
    <>
      <UpcomingEvents query={events} state={eventsState} />
      <Featured query={national} settled={settled} />
      <PopularUpdates query={national} />
    </>
  );

  return (
    <View role="main" style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={styles.backdrop} />
      <ScrollView
        ref={scroll}
        testID="dashboard"
        contentContainerStyle={styles.page}
        refreshControl={
          Platform.OS === "web" ? undefined : (
            <RefreshControl
              refreshing={refreshing}
              onRefresh={refresh}
              tintColor={colours.onHeader}
              colors={[colours.green]}
            />
          )
        }
      >
        <Greeting timetable={timetable.data} refreshing={refreshing} onRefresh={refresh}>
          <StateStrip />
          <Travelling />
        </Greeting>
        <View style={styles.column}>
          <PrayerCard data={timetable.data} error={timetable.error} refetch={timetable.refetch} />
          {painted && settled && <TravelOffer />}
          <Shortcuts />
          {painted && (isAdmin ? <AdminNotes>{sections}</AdminNotes> : sections)}
        </View>
      </ScrollView>
      {(offline || refused) && (
        <View style={styles.foot}>
          <OfflineBanner updatedAt={oldest} />
          <InlineMessage text={refused ? "Couldn't refresh just now, so this may be out of date." : null} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.page },
  // Green behind the status bar, and behind the gap that a pull opens.
  backdrop: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    height: "50%",
    backgroundColor: colours.header,
  },
  page: { flexGrow: 1, backgroundColor: colours.page },
  column: { ...columnStyle(), marginTop: -OVERLAP, paddingTop: 0, paddingBottom: GUTTER * 1.5 },
  // Below the page and not in it, so that nothing moves under a thumb as reception comes and goes.
  foot: { ...columnStyle(), paddingVertical: 6 },
}));
