import AdmZip from "adm-zip";
import readXlsxFile from "read-excel-file/universal";
import { IMPORT_LIMITS } from "@shared/schemas/importPreview";
import { HttpError } from "../../../http/errors";
import { columnIndex, refused, type Sheet, tooBig } from "./sheet";

/** The reader fills in every gap, so one cell in a far corner would cost gigabytes. */
const MOST_CELLS = 4_000_000;
const MOST_PARTS = 1000;

/** How many cells the reader would make of a sheet's XML. Rows that are only formatted count once each. */
function cellCount(xml: string): number {
  let [lastRow, rows, columns] = [0, 0, 0];
  for (const [, letters, digits, rest] of xml.matchAll(/\sr\s?=\s?["']([A-Za-z]*)(\d+)["']([^<>]{0,200})/g)) {
    lastRow = Math.max(lastRow, Number(digits));
    if (!letters || rest?.endsWith("/")) continue;
    rows = Math.max(rows, Number(digits));
    columns = Math.max(columns, columnIndex(letters) + 1);
  }
  return lastRow + rows * columns;
}

/** The reader checks neither sizes nor checksums, and would pass on digits that damage had changed. */
function checkArchive(bytes: Buffer): void {
  const zip = new AdmZip(bytes);
  if (zip.getEntryCount() > MOST_PARTS) throw tooBig();
  const parts = zip.getEntries().filter(({ entryName }) => /\.(xml|rels)$/.test(entryName));
  if (!parts.some(({ entryName }) => /workbook\d*\.xml$/.test(entryName)))
    throw refused("This file is not an Excel workbook. Save the table as .xlsx or CSV.");
  // adm-zip stops unpacking a part at its declared size, so these sizes can be relied on.
  if (parts.reduce((sum, part) => sum + part.header.size, 0) > IMPORT_LIMITS.unpackedBytes)
    throw new HttpError(
      413,
      `This workbook unpacks to more than ${IMPORT_LIMITS.unpackedBytes / 2 ** 20} MB. Copy just the table into a new file.`,
    );
  if (parts.reduce((sum, part) => sum + cellCount(part.getData().toString("latin1")), 0) > MOST_CELLS)
    throw tooBig();
}

/** A cell as it would be typed. Excel keeps a time as a fraction of a day in 1899 or 1904, often a hair short. */
function cellText(cell: unknown): string {
  if (!(cell instanceof Date)) return String(cell ?? "");
  const rounded = new Date(Math.round(cell.getTime() / 1000) * 1000);
  if (Number.isNaN(rounded.getTime())) return "####";
  const [date = "", time = ""] = rounded.toISOString().split("T");
  // No leading zero, since 1:15 typed for the afternoon is stored as the morning's.
  const clock = time.slice(0, 5).replace(/^0/, "");
  if (rounded.getUTCFullYear() <= 1904) return clock;
  return clock === "0:00" ? date : `${date} ${clock}`;
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    checkArchive(bytes);
    const sheets = await readXlsxFile(new Blob([new Uint8Array(bytes)]));
    return sheets.map(({ sheet, data }) => {
      if (data.length > IMPORT_LIMITS.rows || (data[0]?.length ?? 0) > IMPORT_LIMITS.columns) throw tooBig();
      return { name: sheet, rows: data.map((cells) => cells.map(cellText)) };
    });
  } catch (error) {
    if (error instanceof HttpError) throw error;
    throw refused("This workbook is damaged or incomplete. Open it in Excel and save it again.");
  }
}
