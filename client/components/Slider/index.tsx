import NativeSlider from "@react-native-community/slider";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { TOUCH, useColours } from "@/theme";
import type { SliderProps } from "./types";

export function Slider({ label, valueText, value, min, max, onChange }: SliderProps): ReactElement {
  const colours = useColours();
  // Held during a drag, so that a value that moves by itself does not pull the thumb from under the finger.
  const [held, setHeld] = useState<number | null>(null);
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={held ?? value}
      minimumValue={min}
      maximumValue={max}
      step={1}
      tapToSeek
      onSlidingStart={() => setHeld(value)}
      // A screen reader changes the value without a drag.
      onValueChange={(next) => held === null && onChange(next)}
      onSlidingComplete={(next) => {
        setHeld(null);
        onChange(next);
      }}
      minimumTrackTintColor={colours.green}
      maximumTrackTintColor={colours.fieldBorder}
      thumbTintColor={colours.green}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH } });
