import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { isInAustralia, pointProblem } from "@shared/geo/australia";
import type { Point } from "@shared/geo/point";
import { readPoint, roundPoint } from "@shared/geo/readPoint";
import { LIMITS } from "@shared/limits";
import { hasMap } from "@/platform/maps";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { LazyMap } from "./map";
import { Sheet } from "./Sheet";
import { TextField } from "./TextField";

interface Props {
  label: string;
  value: Point | null;
  /** Null while the text holds no point. */
  onChange(point: Point | null): void;
  error?: string;
}

function written(point: Point | null): string {
  return point ? `${point.lat}, ${point.lng}` : "";
}

function PinSheet({ label, value, onChange, onClose }: Props & { onClose(): void }): ReactElement {
  const [framed] = useState(value && isInAustralia(value) ? [value] : []);
  const [point, setPoint] = useState(framed[0]);
  return (
    <Sheet title={label} onClose={onClose}>
      <View style={styles.map}>
        <LazyMap
          label="Map. With a keyboard, Enter puts the pin at its middle"
          pins={point ? [{ ...point, id: "pin", name: `Pin at ${written(point)}` }] : []}
          chosenId="pin"
          framed={framed}
          onPressPoint={(pressed) => setPoint(roundPoint(pressed))}
        />
      </View>
      <AppText role="status" variant="detail" colour="textMuted">
        {point
          ? `Pin at ${written(point)}. Directions lead to this very spot, so zoom in to check it.`
          : "Zoom in, then press the map to place the pin."}
      </AppText>
      <Button
        label="Use this pin"
        disabled={!point}
        onPress={() => {
          onClose();
          if (point) onChange(point);
        }}
      />
    </Sheet>
  );
}

/** A place, given as pasted coordinates, a maps link or a pin on the map. */
export function PointField({ label, value, onChange, error }: Props): ReactElement {
  const [typed, setTyped] = useState({ text: "", means: "" });
  const [pinning, setPinning] = useState(false);
  const [editing, setEditing] = useState(false);
  // What was typed stays for as long as it is what the form holds.
  const text = typed.means === written(value) ? typed.text : written(value);
  const reading = text.trim() ? readPoint(text) : null;
  const problem = reading && ("problem" in reading ? reading.problem : pointProblem(reading.point));

  function type(next: string): void {
    const read = readPoint(next);
    const point = "point" in read ? read.point : null;
    setTyped({ text: next, means: written(point) });
    onChange(point);
  }

  return (
    <View style={styles.field}>
      <TextField
        label={label}
        value={text}
        onChangeText={type}
        onFocus={() => setEditing(true)}
        onBlur={() => setEditing(false)}
        placeholder="-33.87, 151.21"
        maxLength={LIMITS.link}
        autoCapitalize="none"
        autoCorrect={false}
        hint={
          value && text !== written(value) ? `Read as ${written(value)}` : "Paste coordinates or a maps link."
        }
        error={editing && !error ? undefined : (problem ?? error)}
      />
      {hasMap() && (
        <Button
          small
          variant="secondary"
          icon="map-outline"
          label="Choose on the map"
          style={styles.button}
          onPress={() => setPinning(true)}
        />
      )}
      {pinning && <PinSheet {...{ label, value, onChange }} onClose={() => setPinning(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  button: { alignSelf: "flex-start" },
  map: { height: 380 },
});
