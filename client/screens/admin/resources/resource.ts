import type { ReactNode } from "react";
import type { z } from "zod/v3";
import type { State } from "@shared/states";
import type { IconName } from "@/components/Icon";
import { STATE_OPTIONS } from "@/components/stateOptions";
import type { Tone } from "@/components/tones";
import type { Store, Stored } from "@/queries/adminContent";
import type { Values } from "../editor/draft";
import type { Field, Section } from "../editor/fields";

export interface Tag {
  label: string;
  tone?: Tone;
}

export interface Place {
  first: boolean;
  last: boolean;
  searching: boolean;
}

/** One kind of content, as the console's list and editor see it. */
export interface Resource<Item extends Stored = Stored, Body = unknown> {
  title: string;
  /** On the console's home. */
  summary: string;
  icon: IconName;
  /** One of them, as in "New event". */
  noun: string;
  store: Store<Item, Body>;
  /** How the list is narrowed. A fixed set has nothing to narrow, and nothing can be added to it. */
  listing: "searched" | "dated" | "fixed";
  importer?: "ImportTimetable" | "ImportCentres";

  name(item: Item): string;
  detail(item: Item): string;
  tags?(item: Item, now: number): (Tag | false)[];
  actions?(item: Item, place: Place): ReactNode;

  sections: Section[];
  schema: z.ZodType<Body, z.ZodTypeDef, unknown>;
  /** What a new one starts with. */
  blank?(state: State): Values;
  /** Where the fields differ from the item's own. */
  toValues?(item: Item): Values;
  /** Where the request differs from the fields. */
  toBody?(values: Values, isNew: boolean): Values;
  /** What deleting it does, and who is told. */
  deletion?(item: Item): string;
}

export const NOBODY_NOTIFIED = "Nobody is notified.";

export const STATE_FIELD: Field = { kind: "choice", name: "state", label: "State", options: STATE_OPTIONS };

export const FEATURED_FIELD: Field = {
  kind: "switch",
  name: "featured",
  label: "Featured",
  hint: "Shown in the dashboard's carousel",
};

export function optionsOf(names: Record<string, string>): { value: string; label: string }[] {
  return Object.entries(names).map(([value, label]) => ({ value, label }));
}
