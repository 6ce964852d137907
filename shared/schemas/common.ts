import { z } from "zod/v3";
import { pointProblem } from "../geo/australia";
import type { Point } from "../geo/point";
import { LIMITS } from "../limits";
import { STATES } from "../states";

export const id = z.string().uuid("This is not a valid id").toLowerCase();
export const byId = z.object({ id });

export function choice<const T extends string>(values: readonly [T, ...T[]]): z.ZodEnum<[T, ...T[]]> {
  return z.enum<T, [T, ...T[]]>([...values], { message: `Choose one of: ${values.join(", ")}` });
}

export const state = choice(STATES);

/** Half of a surrogate pair, which UTF-8 cannot hold. */
const HALF_CHARACTER = /[\uD800-\uDFFF]/u;

/** Trimmed text that may be empty. Length counts code points, so an emoji is one character. */
export function anyText(max: number): z.ZodType<string> {
  return z
    .string({ required_error: "Fill this in", invalid_type_error: "This must be text" })
    .describe(`At most ${max} characters`)
    .trim()
    .refine((value) => value.length <= max || [...value].length <= max, `Use at most ${max} characters`)
    .refine((value) => !value.includes("\0"), "Remove the NUL character")
    .refine((value) => !HALF_CHARACTER.test(value), "Remove the broken character");
}

export function text(max: number): z.ZodType<string> {
  return anyText(max).refine((value) => value !== "", "Fill this in");
}

/** A field that may be left out, null or blank; all three are stored as null. */
export function optional<S extends z.ZodTypeAny>(
  schema: S,
): z.ZodType<z.output<S> | null, z.ZodTypeDef, z.input<S> | null | undefined> {
  return z.preprocess(
    (value) => (value === undefined || (typeof value === "string" && value.trim() === "") ? null : value),
    schema.nullable(),
  );
}

export function amount(min: number, max: number): z.ZodNumber {
  return z
    .number({ required_error: "Fill this in", invalid_type_error: "Enter a number" })
    .min(min, `Enter ${min} or more`)
    .max(max, `Enter ${max} or less`);
}

export function wholeNumber(min: number, max: number): z.ZodNumber {
  return amount(min, max).int("Enter a whole number");
}

/** A whole number that arrives as text, in an address or a setting. */
export function numeral(min: number, max: number): z.ZodPipeline<z.ZodNumber, z.ZodNumber> {
  return z.coerce.number({ invalid_type_error: "Enter a number" }).pipe(wholeNumber(min, max));
}

/** Both ranges are wide, so that a swapped pair reaches `inAustralia` and has its cause named. */
export const coordinates = { lat: amount(-180, 180), lng: amount(-180, 180) };

export function inAustralia(point: Point, context: z.RefinementCtx): void {
  const message = pointProblem(point);
  if (message) context.addIssue({ code: "custom", path: ["lat"], message });
}

const YEARS = /^(19|20|21)\d\d-/;
const YEARS_MESSAGE = "Use a year from 1900 to 2199";

export const date = z.string().date("Enter a real date, such as 2027-04-03").regex(YEARS, YEARS_MESSAGE);
export const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Enter a 24-hour time, such as 13:15");

/** ISO 8601, with an offset or, for a wall-clock time, without. */
export const dateTime = z
  .string({ required_error: "Fill this in" })
  .datetime({ offset: true, local: true, message: "Enter a real date and time, such as 2027-04-03T18:30" })
  .regex(YEARS, YEARS_MESSAGE)
  .refine((value) => !Number.isNaN(Date.parse(value)), "Enter a real UTC offset, such as +10:00");

export function hasOffset(iso: string): boolean {
  return /(Z|[+-]\d\d:?\d\d)$/.test(iso);
}

export const instant = dateTime.refine(hasOffset, "End the time with Z or an offset, such as +10:00");

/** In replies: the server hands over a Date, and the app reads its ISO text. */
export const timestamp = z.union([z.string(), z.date().transform((value) => value.toISOString())]);

const OWN_MEDIA = /^\/media(\/[\w-]+(\.\w+)?)+$/;

export const link = text(LIMITS.link).refine(
  (value) =>
    OWN_MEDIA.test(value) ||
    (/^https:\/\/[^\s/]\S*$/i.test(value) && z.string().url().safeParse(value).success),
  "Upload a file, or give an address that starts with https://",
);

/** An edit that carries the version it started from is refused if someone else has saved since. */
export const version = wholeNumber(0, 2 ** 31 - 1).optional();

export const pageQuery = z.object({
  cursor: z.string().max(2000).optional(),
  limit: numeral(1, LIMITS.page).default(LIMITS.defaultPage),
});
export const searchQuery = pageQuery.extend({ q: anyText(LIMITS.line).optional() });

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export function page<S extends z.ZodTypeAny>(
  item: S,
): z.ZodObject<{ items: z.ZodArray<S>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const errorReply = z.object({ message: z.string(), fields: z.record(z.string()).optional() });
