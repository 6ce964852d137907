import { z } from "zod/v3";
import type { Point } from "@shared/geo/point";
import type { Field } from "./fields";
import type { Reading } from "./notations";

/** What each field means: a number, an ISO date, a point. */
export type Values = Record<string, unknown>;
/** What each control holds: for most, the text as it was typed. */
export type Draft = Record<string, unknown>;

function held(field: Field, value: unknown): unknown {
  if (field.kind === "switch") return value ?? false;
  if (field.kind === "choice" || field.kind === "point") return value ?? null;
  if (value === null || value === undefined) return "";
  return field.kind === "typed" ? field.notation.write(value) : value;
}

export function toDraft(fields: Field[], values: Values): Draft {
  return Object.fromEntries(fields.map((field) => [field.name, held(field, values[field.name])]));
}

export function changedFields(fields: Field[], before: Draft, after: Draft): Field[] {
  return fields.filter(({ name }) => JSON.stringify(before[name]) !== JSON.stringify(after[name]));
}

/** The other admin's draft, with each field that was changed here laid over it. */
export function combine(fields: Field[], base: Draft, mine: Draft, theirs: Draft): Draft {
  const changes = changedFields(fields, base, mine).map(({ name }) => [name, mine[name]]);
  return { ...theirs, ...Object.fromEntries(changes) };
}

/** A control's content in words. */
export function describe(field: Field, content: unknown): string {
  if (field.kind === "switch") return content ? "On" : "Off";
  if (field.kind === "choice")
    return field.options.find(({ value }) => value === content)?.label ?? "(blank)";
  if (!content) return "(blank)";
  return field.kind === "point" ? `${(content as Point).lat}, ${(content as Point).lng}` : String(content);
}

function read(field: Field, content: unknown): Reading<unknown> {
  if (field.kind === "text") return { value: content };
  if (content === null || (typeof content === "string" && content.trim() === "")) {
    if (field.optional) return { value: null };
    if (field.kind === "file") return { problem: "Upload a file, or give its address" };
    return { problem: field.kind === "choice" ? "Choose one" : "Fill this in" };
  }
  return field.kind === "typed" ? field.notation.read(content as string) : { value: content };
}

/** The field that answers for a part of the request. */
export function fieldFor(part: string): string {
  return part === "lat" || part === "lng" ? "point" : part;
}

/** Reads a draft into a request's body, and checks that with the server's own schema. */
export function draftSchema<Body>(
  fields: Field[],
  opened: Values,
  toBody: (values: Values) => unknown,
  schema: z.ZodType<Body, z.ZodTypeDef, unknown>,
): z.ZodType<Body, z.ZodTypeDef, Draft> {
  const untouched = toDraft(fields, opened);
  return z.record(z.unknown()).transform((draft, context) => {
    const values: Values = {};
    const problems: Record<string, string> = {};
    for (const field of fields) {
      const { name } = field;
      // A field that was left alone keeps its exact value, seconds included.
      const kept = Boolean(draft[name]) && draft[name] === untouched[name];
      const reading = kept ? { value: opened[name] } : read(field, draft[name]);
      // Unread text goes on as it is, which stops the schema from reasoning across fields.
      values[name] = reading.problem ? draft[name] : reading.value;
      if (reading.problem) problems[name] = reading.problem;
    }
    const result = schema.safeParse(toBody({ ...values, ...(values.point as Point | null) }));
    for (const { path, message } of result.error?.issues ?? [])
      problems[fieldFor(String(path[0]))] ??= message;
    for (const [name, message] of Object.entries(problems))
      context.addIssue({ code: "custom", path: [name], message });
    return result.success ? result.data : z.NEVER;
  });
}
