import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import Papa from "papaparse";
import { IMPORT_LIMITS } from "@shared/schemas/importPreview";
import { unescapedCell } from "../../../http/csv";
import { refused, type Sheet, tooBig } from "./sheet";

/** A space stands for columns lined up with spaces, as copied from a PDF. */
const SEPARATORS = [",", "\t", ";", "|", " "];
const OPENING_CHARACTERS = 50_000;

function parse(text: string, separator: string): Papa.ParseResult<string[]> {
  const options = { newline: "\n", preview: IMPORT_LIMITS.rows + 1 } as const;
  if (separator !== " ") return Papa.parse(text, { ...options, delimiter: separator });
  const tabbed = text
    .replace(/ +/g, " ")
    .replace(/^ /gm, "")
    .replace(/ (?![ap]\.?m\b)/gi, "\t");
  return Papa.parse(tabbed, { ...options, delimiter: "\t" });
}

function cellText(raw: string): string {
  // Quotes after a space, which Papa leaves in place, and ="0412", which keeps a leading zero in Excel.
  const wrapped = /^(?: +|=)"(.*)" *$/.exec(raw)?.[1];
  return unescapedCell((wrapped?.replaceAll('""', '"') ?? raw).trim());
}

/**
 * The separator is the one under which a row looks most like the table that is expected. Papa's own guess reads
 * only ten lines, which a few title rows mislead.
 */
function separatorOf(text: string, likeness: (cells: string[]) => number): string {
  const opening = text.trimStart().slice(0, OPENING_CHARACTERS);
  const scores = SEPARATORS.map((separator) => {
    const rows = parse(opening, separator).data.filter((cells) => cells.length <= IMPORT_LIMITS.columns);
    return Math.max(0, ...rows.slice(0, 200).map((cells) => likeness(cells.map(cellText))));
  });
  // Splitting at spaces finds words in any file, so it is tried only when no other separator shows a table.
  const best = Math.max(...scores.slice(0, -1)) || Math.max(...scores);
  return SEPARATORS[scores.indexOf(best)] ?? ",";
}

export function readDelimited(bytes: Buffer, likeness: (cells: string[]) => number): Sheet {
  const text = legacyHookDecode(bytes)
    .replace(/\r\n?/g, "\n")
    // Excel obeys this line and does not show it.
    .replace(/^"?sep=."?\n/i, "")
    .trimEnd();
  if (text.includes("\0"))
    throw refused(
      'This file is damaged, or is not a spreadsheet. Save it as "CSV UTF-8" or as an Excel workbook.',
    );
  if (/^\s*(<[!?a-z]|\{\\rtf|\[?\s?\{\s*")/i.test(text.slice(0, 200)))
    throw refused(
      "This is a web page or a document, not a spreadsheet. Copy its table into a spreadsheet first.",
    );

  const { data, errors } = parse(text, separatorOf(text, likeness));
  if (data.length > IMPORT_LIMITS.rows) throw tooBig();
  // A stray quotation mark swallows the rows after it, so none of them can be trusted.
  if (errors[0])
    throw refused(
      `Row ${(errors[0].row ?? 0) + 1} has a quotation mark (") that is not closed or is out of place.`,
    );
  if (data.some((cells) => cells.slice(IMPORT_LIMITS.columns).some(Boolean))) throw tooBig();
  return { name: "", rows: data.map((cells) => cells.slice(0, IMPORT_LIMITS.columns).map(cellText)) };
}
