import type { ReactElement } from "react";
import { View } from "react-native";
import { themedStyles } from "@/theme";
import { RowBody, type RowContent, rowStyles } from "./ListRow";
import { Touchable } from "./Touchable";

interface Props extends RowContent {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so the track is only drawn: a real one would be a control inside a control. */
export function SwitchRow({ value, onChange, ...content }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)} style={rowStyles.row}>
      <RowBody {...content} />
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: 14,
    backgroundColor: colours.fieldBorder,
    alignItems: "flex-start",
  },
  on: { backgroundColor: colours.green, alignItems: "flex-end" },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colours.onHeader },
}));
