import type { ReactElement } from "react";
import type { Option } from "./Chip";
import { RadioRow } from "./RadioRow";
import { RowGroup } from "./RowGroup";
import { Sheet } from "./Sheet";

interface Props<T> {
  title: string;
  options: readonly Option<T>[];
  value: T;
  onChange(value: T): void;
  onClose(): void;
}

/** One choice among many. Choosing closes it. */
export function OptionSheet<T>({ title, options, value, onChange, onClose }: Props<T>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup radioLabel={title}>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            title={option.label}
            detail={option.detail}
            chosen={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
