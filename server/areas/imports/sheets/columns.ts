import { type Layout, NO_COLUMN } from "@shared/schemas/importPreview";
import { plainText } from "@shared/typed/plainText";
import { invalid } from "../../../http/errors";
import { columnIndex, columnLetter, quoted, shortened } from "./sheet";

export interface Column {
  heading: string;
  /** The first few filled cells below it. */
  samples: string[];
}

/** Of two columns for one field the higher rank is read. The admin is told if the other is less than 1 below. */
export type Match<F> = readonly [field: F, rank: number];

/** The column index of each field that has one. */
export type Mapping<F extends string> = Partial<Record<F, number>>;

/** What one import knows about its tables. */
export interface TableKind<F extends string> {
  labels: Record<F, string>;
  /** The message for a file that holds no such table. */
  notFound: string;
  /** `words` is the heading as `headingWords` gives it. There are no samples while a header is being sought. */
  match(words: string, samples: string[]): Match<F> | undefined;
  /** The fields that must still be given a column. */
  missing(mapping: Mapping<F>): F[];
  /** Whether a row is plainly a record, whatever its columns are called. */
  isRecord(cells: string[]): boolean;
  /** The headings of a header that takes two rows, or null if these two are not one. */
  joinHeadings?(upper: string[], lower: string[]): string[] | null;
}

/** "asr_mithl1" and "ʿAsr (Mithl 1)" both read "asr mithl 1". */
export function headingWords(heading: string): string {
  const spaced = heading
    .slice(0, 100)
    .normalize("NFKD")
    .replace(/[\p{M}'`‘’ʿʾ\ufffd]/gu, "")
    .replace(/([a-z])([A-Z\d])/g, "$1 $2");
  return plainText(spaced)
    .replace(/[^\p{L}\d]+/gu, " ")
    .trim();
}

export function columnText(columns: Column[], index: number): string {
  const heading = columns[index]?.heading;
  return `column ${columnLetter(index)}${heading ? ` ${quoted(heading)}` : ""}`;
}

function chosenColumns<F extends string>(
  kind: TableKind<F>,
  columns: Column[],
  choice: string | undefined,
): Map<F, number | undefined> {
  return new Map(
    (choice?.split(",") ?? []).map((pair) => {
      const [field = "", letters = ""] = pair.split(":");
      if (!Object.hasOwn(kind.labels, field)) throw invalid("columns", `There is no field called ${field}.`);
      const index = letters === NO_COLUMN ? undefined : columnIndex(letters);
      if (index !== undefined && !columns[index])
        throw invalid("columns", `The file has no column ${letters}.`);
      return [field as F, index];
    }),
  );
}

function bestColumns<F extends string>(
  kind: TableKind<F>,
  columns: Column[],
  chosen: Map<F, number | undefined>,
): { mapping: Mapping<F>; doubts: string[] } {
  const taken = new Set(chosen.values());
  const matches = columns.flatMap(({ heading, samples }, index) => {
    const match = taken.has(index) ? undefined : kind.match(headingWords(heading), samples);
    // An empty column gives way to a filled one of the same name.
    return match ? [{ field: match[0], rank: match[1] - (samples.length > 0 ? 0 : 10), index }] : [];
  });
  const mapping: Mapping<F> = {};
  const doubts: string[] = [];
  for (const field of Object.keys(kind.labels) as F[]) {
    const [best, next] = matches.filter((match) => match.field === field).sort((a, b) => b.rank - a.rank);
    mapping[field] = chosen.has(field) ? chosen.get(field) : best?.index;
    if (!chosen.has(field) && best && next && best.rank - next.rank < 1)
      doubts.push(
        `${kind.labels[field]} was read from ${columnText(columns, best.index)}, but ${columnText(columns, next.index)} could be meant.`,
      );
  }
  return { mapping, doubts };
}

/** Which column holds what: as the admin chose, and otherwise by the headings. */
export function mapColumns<F extends string>(
  kind: TableKind<F>,
  columns: Column[],
  choice: string | undefined,
): { mapping: Mapping<F>; doubts: string[] } {
  return bestColumns(kind, columns, chosenColumns(kind, columns, choice));
}

/** A later header may move its columns about, so the first one's choices are followed by their headings. */
export function mapLaterColumns<F extends string>(
  kind: TableKind<F>,
  columns: Column[],
  first: { columns: Column[]; mapping: Mapping<F> },
): { mapping: Mapping<F>; doubts: string[] } {
  const headings = columns.map(({ heading }) => heading.toLowerCase());
  const firstHeadings = first.columns.map(({ heading }) => heading.toLowerCase());
  if (headings.join("\n").trimEnd() === firstHeadings.join("\n").trimEnd())
    return { mapping: first.mapping, doubts: [] };

  const followed = new Map<F, number>();
  for (const [field, index] of Object.entries(first.mapping) as [F, number | undefined][]) {
    const heading = index === undefined ? undefined : firstHeadings[index];
    if (!heading || !headings.includes(heading)) continue;
    followed.set(field, headings[index ?? 0] === heading ? (index ?? 0) : headings.indexOf(heading));
  }
  return bestColumns(kind, columns, followed);
}

export function layoutOf(sheets: string[], columns: Column[], mapping: Mapping<string>): Layout {
  return {
    sheets,
    columns: columns
      .map(({ heading, samples }, index) => ({
        letter: columnLetter(index),
        heading: shortened(heading),
        sample: shortened(samples[0] ?? ""),
      }))
      .filter(({ heading, sample }) => heading || sample),
    mapping: Object.fromEntries(
      Object.entries(mapping).flatMap(([field, index]) =>
        index === undefined ? [] : [[field, columnLetter(index)]],
      ),
    ),
  };
}
