import { formatNumber } from "@shared/numbers";
import { IMPORT_LIMITS, type Problem } from "@shared/schemas/importPreview";
import { type HttpError, invalid } from "../../../http/errors";

/** Where a row is, as the admin's spreadsheet shows it. */
export type Place = Omit<Problem, "message">;

/** Every cell is trimmed text. Blank rows are kept, so a row's number is its index plus one. */
export interface Sheet {
  name: string;
  rows: string[][];
}

export function refused(message: string): HttpError {
  return invalid("file", message);
}

export function tooBig(): HttpError {
  const { rows, columns } = IMPORT_LIMITS;
  return refused(
    `This file reaches beyond ${formatNumber(rows)} rows or ${columns} columns. Copy just the table into a new file.`,
  );
}

export function columnLetter(index: number): string {
  return (
    (index < 26 ? "" : columnLetter(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26))
  );
}

export function columnIndex(letters: string): number {
  return [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) - 1;
}

/** "row 12", or "row 12 of March". */
export function placeText({ row, sheet }: Place): string {
  return sheet === undefined ? `row ${row}` : `row ${row} of ${sheet}`;
}

export function shortened(text: string): string {
  return text.length > 60 ? `${text.slice(0, 59)}…` : text;
}

export function quoted(cell: string): string {
  return `"${shortened(cell)}"`;
}

/** "a, b, c and 9 more". */
export function firstFew(texts: string[], most = 5): string {
  const rest = texts.length - most;
  return texts.slice(0, most).join(", ") + (rest > 0 ? ` and ${formatNumber(rest)} more` : "");
}

/** Bytes that were not UTF-8, letters that Excel saved as question marks, or UTF-8 once opened as Windows text. */
const GARBLED = /\ufffd|\?{3}|Ã[\u00a0-\u00bf]|â€|[ØÙ][^ ][ØÙ]/;

export function garbledProblem(label: string, cell: string): string | null {
  if (!GARBLED.test(cell)) return null;
  return `${label} ${quoted(cell)} has characters that cannot be read. Check the cell, then save the file as "CSV UTF-8" or as an Excel workbook.`;
}

/** Why a cell is not what its column should hold. */
export function cellProblem(label: string, cell: string, expected: string): string {
  if (cell === "") return `${label} is empty.`;
  return garbledProblem(label, cell) ?? `${label} ${quoted(cell)} is not ${expected}.`;
}
