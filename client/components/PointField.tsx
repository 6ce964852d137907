import { type ReactElement, useState } from "react";
import { pointProblem } from "@shared/geo/australia";
import type { Point } from "@shared/geo/point";
import { readPoint } from "@shared/geo/readPoint";
import { LIMITS } from "@shared/limits";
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

/** A place, given as pasted coordinates or a maps link. */
export function PointField({ label, value, onChange, error }: Props): ReactElement {
  const [typed, setTyped] = useState({ text: "", means: "" });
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
  );
}
