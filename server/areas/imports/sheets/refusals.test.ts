import fs from "node:fs";
import AdmZip from "adm-zip";
import fc from "fast-check";
import { expect, it } from "vitest";
import { importFixture, previewCentres, previewTimetable } from "@testing/imports";
import { serverForTests } from "@testing/serverInProcess";

const server = serverForTests();
const read = (content) => previewTimetable(server, content, { state: "NSW" });
const csv = importFixture("week.csv").toString();
const xlsx = importFixture("week.xlsx");
const SHEET = "xl/worksheets/sheet1.xml";

function withSheet(edit: (xml: string) => string) {
  const zip = new AdmZip(xlsx);
  zip.updateFile(SHEET, Buffer.from(edit(zip.readAsText(SHEET))));
  return zip.toBuffer();
}

const withRow = (row: string) => withSheet((xml) => xml.replace("</sheetData>", `${row}</sheetData>`));
const swollen = () => withSheet((xml) => xml + " ".repeat(50 * 2 ** 20));

/** The size of a part is 22 bytes before its name in the archive's directory. */
function understated() {
  const bytes = swollen();
  bytes.writeUInt32LE(4000, bytes.lastIndexOf(SHEET) - 22);
  return bytes;
}

function otherArchive() {
  const zip = new AdmZip();
  zip.addFile("word/document.xml", Buffer.from("<document/>"));
  return zip.toBuffer();
}

it.each([
  ["an empty file", () => "", 422, "empty"],
  ["more than 5 MB", () => csv.padEnd(5 * 2 ** 20 + 1), 413, "5 MB"],
  ["a picture", () => fs.readFileSync("assets/icon.png"), 422, "PNG file"],
  ["a PDF", () => "%PDF-1.7\n1 0 obj", 422, "PDF file"],
  ["an .xls", () => Buffer.from("d0cf11e0a1b11ae1".padEnd(1024, "0"), "hex"), 422, "old Excel file"],
  ["a Word file", otherArchive, 422, "not an Excel workbook"],
  ["a web page", () => "<!doctype html><table></table>", 422, "web page"],
  ["binary data", () => Buffer.from([1, 0, 2, 200]), 422, "not a spreadsheet"],
  ["a list of centres", () => importFixture("centres.csv"), 422, "No timetable"],
  ["headings alone", () => csv.split("\n")[0], 422, "no rows below"],
  [
    "an open quotation mark",
    () => csv.replace("2027-04-01", '"2027-04-01'),
    422,
    "Row 4 has a quotation mark",
  ],
  ["too many days", () => csv + `${csv.split("\n")[1]}\n`.repeat(30_000), 422, "30,000 days"],
  ["too many rows", () => `${csv}${"\n".repeat(200_000)}end`, 422, "100,000 rows"],
  ["too many columns", () => `${csv}${",".repeat(300)}end`, 422, "200 columns"],
  ["half a workbook", () => xlsx.subarray(0, xlsx.length / 2), 422, "damaged"],
  ["a workbook that unpacks to 50 MB", swollen, 413, "unpacks to more than"],
  ["one that hides its size", understated, 422, "damaged"],
  [
    "a cell in the far corner",
    () => withRow('<row r="90000"><c r="XFD90000"><v>1</v></c></row>'),
    422,
    "200 columns",
  ],
  ["a row past the end", () => withRow('<row r="999999999"/>'), 422, "100,000 rows"],
])("refuses %s, and names the cause", async (_, content, status, cause) => {
  await expect(read(content())).rejects.toMatchObject({ status, message: expect.stringContaining(cause) });
});

it("refuses a timetable offered as centres", async () => {
  await expect(previewCentres(server, csv)).rejects.toThrow("No centres were found");
});

it("reads a workbook that is only formatted as far as Excel's last cell", async () => {
  const preview = await read(withRow('<row r="1048576"><c r="XFD1048576" s="0"/></row>'));
  expect(preview.items).toHaveLength(7);
});

it("refuses a workbook with any one byte damaged, or reads it as before", async () => {
  const { items } = await read(xlsx);
  await fc.assert(
    fc.asyncProperty(fc.nat(xlsx.length - 1), fc.integer({ min: 1, max: 255 }), async (position, mask) => {
      const damaged = Buffer.from(xlsx);
      damaged[position] ^= mask;
      await read(damaged).then(
        (preview) => expect(preview.items).toEqual(items),
        (error) => expect([413, 422]).toContain(error.status),
      );
    }),
  );
});
