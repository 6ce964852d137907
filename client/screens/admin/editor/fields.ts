import type { MediaKind } from "@shared/media";
import type { Option } from "@/components/Chip";
import type { Notation } from "./notations";

interface Described {
  name: string;
  label: string;
  hint?: string;
  /** May be left blank. */
  optional?: boolean;
  /** Shares a line with its neighbours. */
  short?: boolean;
  /** Part of the item's identity, and so not shown in an edit. */
  onlyNew?: boolean;
}

interface Kinds {
  text: { style?: "paragraph" | "long" | "arabic" | "phone" | "address" };
  typed: { notation: Notation };
  choice: { options: readonly Option<unknown>[]; /** In a sheet, not as chips. */ many?: boolean };
  switch: object;
  point: object;
  file: {
    media: MediaKind;
    /** The field that takes an uploaded recording's length. */ durationField?: string;
  };
}

export type FieldOf<Kind extends keyof Kinds> = Described & { kind: Kind } & Kinds[Kind];

/** All that the editor knows of a field. */
export type Field = { [Kind in keyof Kinds]: FieldOf<Kind> }[keyof Kinds];

export interface Section {
  title: string;
  fields: Field[];
}
