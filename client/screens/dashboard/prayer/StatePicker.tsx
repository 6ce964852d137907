import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { OptionSheet } from "@/components/OptionSheet";
import { STATE_OPTIONS } from "@/components/stateOptions";
import { Touchable } from "@/components/Touchable";
import { useHomeState, useStateInUse, visitState } from "@/stores/settings";
import { themedStyles } from "@/theme";

/** Shows another state's times for a while. The home state stays as it is. */
export function StatePicker(): ReactElement {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const home = useHomeState();
  const state = useStateInUse();
  const ink = state === home ? "greenText" : "goldText";
  return (
    <>
      <Touchable
        aria-label={`Prayer times for ${state}. Choose another state`}
        onPress={() => setOpen(true)}
        style={styles.target}
      >
        <View style={[styles.pill, state !== home && styles.away]}>
          <Icon name={state === home ? "location" : "airplane"} size={14} colour={ink} />
          <AppText variant="label" colour={ink}>
            {state}
          </AppText>
          <Icon name="chevron-down" size={14} colour={ink} />
        </View>
      </Touchable>
      {open && (
        <OptionSheet
          title="Show times for"
          options={STATE_OPTIONS.map((option) =>
            option.value === home ? { ...option, detail: `${option.detail} · home` } : option,
          )}
          value={state}
          onChange={visitState}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  target: { justifyContent: "center" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 100,
    backgroundColor: colours.greenTint,
  },
  away: { backgroundColor: colours.goldTint },
}));
