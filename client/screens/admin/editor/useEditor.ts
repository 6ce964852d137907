import { useState } from "react";
import { useWatch } from "react-hook-form";
import { ApiError } from "@shared/apiClient";
import type { State } from "@shared/states";
import { type ApiForm, useApiForm } from "@/hooks/useApiForm";
import { isPublished, readLatest, type Stored } from "@/queries/adminContent";
import type { Resource } from "../resources/resource";
import { changedFields, combine, type Draft, draftSchema, fieldFor, toDraft, type Values } from "./draft";
import type { Field } from "./fields";

export interface TheirChange {
  field: Field;
  content: unknown;
  /** It was changed here too, to something else. */
  clashes: boolean;
}

/** Another admin saved or deleted the item while it was open here. */
export interface Conflict {
  /** "exists" is for a new item whose place is already taken. */
  cause: "saved" | "deleted" | "exists";
  changes: TheirChange[];
  keepMine(): void;
  takeTheirs(): void;
}

interface Editing {
  form: ApiForm<Draft, unknown>;
  /** The stored item that a save would replace. */
  base: Stored | null;
  changed: boolean;
  conflict: Conflict | null;
}

export function useEditor(
  resource: Resource,
  item: Stored | null,
  state: State,
  onSaved: (saved: Stored) => void,
): Editing {
  const { store, schema } = resource;
  const fields = resource.sections.flatMap((section) => section.fields);
  const [base, setBase] = useState(item);
  /** What is stored instead of `base`, once a save has been refused. */
  const [stored, setStored] = useState<{ latest: Stored | null } | null>(null);

  const valuesOf = (from: Stored | null): Values =>
    from ? { ...from, ...resource.toValues?.(from) } : (resource.blank?.(state) ?? {});
  const toBody = (values: Values): Values => ({ ...values, ...resource.toBody?.(values, base === null) });
  const opened = toDraft(fields, valuesOf(base));

  async function refused(error: unknown, body: unknown): Promise<void> {
    if (!(error instanceof ApiError)) throw error;
    const id = base?.id ?? store.idOf?.(body);
    if (id && (error.status === 409 || error.status === 404)) {
      return setStored({ latest: await readLatest(store, id) });
    }
    const blamed = Object.entries(error.fields).map(([part, message]) => [fieldFor(part), message]);
    throw new ApiError(error.status, error.message, Object.fromEntries(blamed));
  }

  const reader = draftSchema(fields, valuesOf(base), toBody, schema);
  const form = useApiForm(reader, opened, (body) =>
    store.save(body, base).then(onSaved, (error: unknown) => refused(error, body)),
  );
  const mine = useWatch({ control: form.control });

  function conflictWith(latest: Stored | null): Conflict {
    const deleted = !isPublished(latest);
    const theirs = toDraft(fields, valuesOf(latest));
    const combined = deleted ? mine : combine(fields, opened, mine, theirs);
    const clashing = changedFields(fields, theirs, combined);
    const goOnWith = (draft: Draft): void => {
      setBase(latest);
      setStored(null);
      form.reset(draft);
    };
    return {
      cause: deleted ? "deleted" : base ? "saved" : "exists",
      changes: changedFields(fields, opened, theirs)
        .filter((field) => !deleted && !field.onlyNew)
        .map((field) => ({ field, content: theirs[field.name], clashes: clashing.includes(field) })),
      keepMine: () => goOnWith(combined),
      takeTheirs: () => goOnWith(theirs),
    };
  }

  // Choosing another day is a way out too.
  const elsewhere = stored && !base && store.idOf?.(reader.safeParse(mine).data ?? {}) !== stored.latest?.id;
  return {
    form,
    base,
    changed: changedFields(fields, opened, mine).length > 0,
    conflict: stored && !elsewhere ? conflictWith(stored.latest) : null,
  };
}
