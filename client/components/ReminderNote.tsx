import type { ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import { useStateInUse } from "@/stores/settings";
import { AppText } from "./AppText";

const CAVEAT = Platform.select({
  web: "In a browser, they appear only while the app is open.",
  android: "Android may show them late unless you allow this app “Alarms & reminders” in Settings.",
  default: "Open the app about once a week to keep them coming.",
});

export function ReminderNote(): ReactElement {
  return (
    <AppText variant="detail" colour="textMuted" style={styles.note}>
      Reminders follow the times for {useStateInUse()}. {CAVEAT}
    </AppText>
  );
}

const styles = StyleSheet.create({ note: { marginHorizontal: 4 } });
