import { stringify } from "csv-stringify/sync";
import type { CsvFile } from "./endpoint";

/** Excel needs the byte-order mark to read UTF-8, and would run a cell that starts like a formula. */
export function csvFile(name: string, rows: (string | number | null)[][]): CsvFile {
  return {
    name: `${name}.csv`,
    text: stringify(rows, {
      bom: true,
      record_delimiter: "windows",
      quoted_match: /[\r\n]/,
      escape_formulas: true,
      // A negative number is not a formula.
      cast: { number: (value) => ({ value: String(value), escape_formulas: false }) },
    }),
  };
}
