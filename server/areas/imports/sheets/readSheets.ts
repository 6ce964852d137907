import { fileTypeFromBuffer } from "file-type";
import { refused, type Sheet } from "./sheet";

/** Typed by content, since a name often lies. `likeness` scores a row, and is 0 for one that is no part of the table. */
export async function readSheets(bytes: Buffer, likeness: (cells: string[]) => number): Promise<Sheet[]> {
  const start = bytes.toString("latin1", 0, 4);
  if (start === "PK\x03\x04") return (await import("./workbook")).readWorkbook(bytes);

  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  if (type?.ext === "cfb")
    throw refused(
      "This is an old Excel file (.xls), or one with a password. Save it as .xlsx or CSV, without a password.",
    );
  // Some signatures are so short that text matches them: UTF-16's mark reads as MP3, and "BM" as a bitmap.
  if (type && /^(pdf|png|jpg|gif|webp|heic|gz|7z|rar)$/.test(type.ext))
    throw refused(
      `This is a ${type.ext.toUpperCase()} file, not a spreadsheet. Choose a CSV, TSV or .xlsx file.`,
    );
  return [(await import("./delimited")).readDelimited(bytes, likeness)];
}
