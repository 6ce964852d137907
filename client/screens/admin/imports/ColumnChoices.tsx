import type { ReactElement } from "react";
import { type Layout, NO_COLUMN } from "@shared/schemas/importPreview";
import { Choice, Section, Wrapping } from "./parts";

interface Props {
  fields: Record<string, string>;
  layout: Layout;
  /** The choices so far, as the server takes them: "asr:H,month:none". */
  chosen: string | undefined;
  onChange(chosen: string): void;
}

export function ColumnChoices({ fields, layout, chosen, onChange }: Props): ReactElement {
  const options = [
    ...layout.columns.map(({ letter, heading, sample }) => ({
      value: letter,
      label: heading ? `${letter} · ${heading}` : `Column ${letter}`,
      detail: sample,
    })),
    { value: NO_COLUMN, label: "No column" },
  ];

  function choose(field: string, letter: string): void {
    // A column is read as one thing, so it is taken from any field that it was chosen for before.
    const others = (chosen?.split(",") ?? []).filter(
      (pair) => !pair.startsWith(`${field}:`) && (letter === NO_COLUMN || !pair.endsWith(`:${letter}`)),
    );
    onChange([...others, `${field}:${letter}`].join(","));
  }

  return (
    <Section title="Columns">
      <Wrapping>
        {Object.entries(fields).map(([field, label]) => (
          <Choice
            key={field}
            label={`${label} column`}
            options={options}
            value={layout.mapping[field] ?? NO_COLUMN}
            onChange={(letter) => choose(field, letter)}
          />
        ))}
      </Wrapping>
    </Section>
  );
}
