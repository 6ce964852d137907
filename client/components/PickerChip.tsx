import { type ReactElement, useState } from "react";
import { Chip, type Option } from "./Chip";
import { OptionSheet } from "./OptionSheet";

interface Props<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange(value: T): void;
}

/** A chip that shows the current choice, and opens the others in a sheet. */
export function PickerChip<T>({ label, ...choice }: Props<T>): ReactElement {
  const [open, setOpen] = useState(false);
  const shown = choice.options.find((option) => option.value === choice.value)?.label ?? "Choose";
  return (
    <>
      <Chip
        role="button"
        label={shown}
        spokenLabel={`${label}: ${shown}`}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && <OptionSheet title={label} {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}
