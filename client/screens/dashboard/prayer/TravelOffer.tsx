import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { STATE_FACTS } from "@shared/states";
import { Button } from "@/components/Button";
import { InlineMessage } from "@/components/InlineMessage";
import { useStateHere } from "@/hooks/useStateHere";
import { useStateInUse, visitState } from "@/stores/settings";
import { usePreferences } from "../preferences";

/** Offers the times of the state that the member is in. A refusal holds until they have left it. */
export function TravelOffer(): ReactElement | null {
  const here = useStateHere();
  const shown = useStateInUse();
  const declined = usePreferences((preferences) => preferences.declinedState);
  useEffect(() => {
    if (here && declined && here !== declined) usePreferences.setState({ declinedState: null });
  }, [here, declined]);
  if (!here || here === shown || here === declined) return null;
  return (
    <InlineMessage tone="gold" icon="navigate-outline" text={`You seem to be in ${STATE_FACTS[here].name}.`}>
      <View style={styles.buttons}>
        <Button
          label="Not now"
          variant="plain"
          small
          onPress={() => usePreferences.setState({ declinedState: here })}
        />
        <Button label={`Show ${here} times`} small onPress={() => visitState(here)} />
      </View>
    </InlineMessage>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, justifyContent: "flex-end", gap: 4 },
});
