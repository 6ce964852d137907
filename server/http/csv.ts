import { stringify } from "csv-stringify/sync";
import type { CsvFile } from "./endpoint";

/** Apostrophes before a character that csv-stringify takes for the start of a formula. */
const ESCAPED = /^'+[-=+@\t\r\uff1d\uff0b\uff0d\uff20]/;

/** Excel needs the byte-order mark to read UTF-8, and would run a cell that starts like a formula. */
export function csvFile(name: string, rows: (string | number | null)[][]): CsvFile {
  return {
    name: `${name}.csv`,
    text: stringify(rows, {
      bom: true,
      record_delimiter: "windows",
      quoted_match: /[\r\n]/,
      escape_formulas: true,
      // Text that already looks escaped gets one more apostrophe, so that it too reads back as it was.
      cast: { string: (value) => (ESCAPED.test(value) ? `'${value}` : value) },
    }),
  };
}

/** A cell of one of our own files, without the apostrophe that kept it from being run. */
export function unescapedCell(cell: string): string {
  return ESCAPED.test(cell) ? cell.slice(1) : cell;
}
