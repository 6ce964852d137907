import { openSettings } from "expo-linking";
import { type ReactElement, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { InlineMessage } from "@/components/InlineMessage";
import type { LocationStatus } from "@/stores/position";
import { measureFromMe } from "../basis";

const DENIED = "Location permission is off. Allow it to see the nearest centres first.";

const MESSAGES: Partial<Record<LocationStatus, string>> = {
  unasked: "Allow location to see the nearest centres first. It stays on this device.",
  locating: "Finding your location…",
  slow: "Your location has not come through. Choose a suburb, or try again.",
  denied: DENIED,
  blocked: DENIED,
  off: "Location services are off. Turn them on to see the nearest centres first.",
};

const BROWSER_STEPS =
  "In your browser, select the icon beside the address, open this site's settings and set Location to Allow.";

interface Props {
  status: LocationStatus;
  onChooseSuburb(): void;
}

/** Why the list is not by distance, and what to do about it. */
export function LocationNotice({ status, onChooseSuburb }: Props): ReactElement {
  const [showSteps, setShowSteps] = useState(false);
  const refused = status === "denied" || status === "blocked";
  // Only Android can be asked to turn its location services on.
  const needsSettings = refused || (status === "off" && Platform.OS === "ios");
  const canAsk = status === "denied" || (!needsSettings && status !== "locating");
  const steps = showSteps && refused;

  return (
    <InlineMessage
      tone={status === "unasked" || status === "locating" ? "green" : "gold"}
      icon="location-outline"
      text={steps ? BROWSER_STEPS : MESSAGES[status]}
    >
      {status !== "locating" && (
        <View style={styles.buttons}>
          {status !== "denied" && (
            <Button small variant="plain" label="Choose a suburb" onPress={onChooseSuburb} />
          )}
          {(canAsk || steps) && (
            <Button
              small
              variant={needsSettings && !steps ? "plain" : "primary"}
              label={status === "slow" || steps ? "Retry" : "Use my location"}
              onPress={measureFromMe}
            />
          )}
          {needsSettings && !steps && (
            <Button
              small
              label="Settings"
              onPress={() => (Platform.OS === "web" ? setShowSteps(true) : void openSettings())}
            />
          )}
        </View>
      )}
    </InlineMessage>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, justifyContent: "flex-end", gap: 4 },
});
