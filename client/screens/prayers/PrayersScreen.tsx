import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { PermissionNote } from "@/components/PermissionNote";
import { PickerChip } from "@/components/PickerChip";
import { QueryView } from "@/components/QueryView";
import { ReminderNote } from "@/components/ReminderNote";
import { Screen } from "@/components/Screen";
import { STATE_OPTIONS } from "@/components/stateOptions";
import { refreshStale } from "@/queries/refreshStale";
import { timetableQuery, useTimetable } from "@/queries/timetable";
import { useNotificationSettings } from "@/stores/notifications";
import { useHomeState, useStateInUse, visitState } from "@/stores/settings";
import { PrayerDays } from "./PrayerDays";

export function PrayersScreen(): ReactElement {
  const homeState = useHomeState();
  const state = useStateInUse();
  const query = useTimetable(state);
  const anyReminder = useNotificationSettings(({ prayerReminders }) =>
    Object.values(prayerReminders).includes(true),
  );
  useFocusEffect(useCallback(() => refreshStale(timetableQuery(state).queryKey), [state]));
  return (
    <Screen title="Prayer times" updatedAt={query.dataUpdatedAt}>
      <View style={styles.states}>
        <PickerChip label="State" options={STATE_OPTIONS} value={state} onChange={visitState} />
        {state !== homeState && (
          <Button label={`Back to ${homeState}`} variant="plain" small onPress={() => visitState(null)} />
        )}
      </View>
      {anyReminder && <PermissionNote />}
      <QueryView query={query}>{(timetable) => <PrayerDays timetable={timetable} />}</QueryView>
      <ReminderNote />
    </Screen>
  );
}

const styles = StyleSheet.create({
  states: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
});
