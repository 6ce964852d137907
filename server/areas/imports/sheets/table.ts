import type { Findings, SheetChoices } from "@shared/schemas/importPreview";
import { invalid } from "../../../http/errors";
import { type Block, blocksOf, columnsOf, headerScore, unnamedBlock } from "./blocks";
import { columnText, layoutOf, mapColumns, mapLaterColumns, type Mapping, type TableKind } from "./columns";
import { readSheets } from "./readSheets";
import { firstFew, type Place, placeText, quoted, refused, type Sheet } from "./sheet";

const MOST_HEADERS = 2000;
const MOST_CAPTIONS = 250;
const OPENING_ROWS = 200;

export interface TableRow<F extends string> {
  place: Place;
  /** A field that has no column is absent, which is not the same as an empty cell. */
  values: Partial<Record<F, string>>;
  /** The sheet's name, then the titles and headings seen since the record before. */
  captions: string[];
}

export interface Table<F extends string> {
  header: Place;
  rows: TableRow<F>[];
  /** Begun here, for the import to add to. */
  findings: Findings;
}

function likeness(kind: TableKind<string>, cells: string[]): number {
  return headerScore(kind, cells) || Number(kind.isRecord(cells));
}

function hasRecord(kind: TableKind<string>, { rows }: Block): boolean {
  return rows.some(({ cells }) => kind.isRecord(cells));
}

/** Only a sheet's opening is searched, so that a large file of something else is refused quickly. */
function opensWithTable(kind: TableKind<string>, { rows }: Sheet): boolean {
  const opening = rows.filter((cells) => cells.some(Boolean)).slice(0, OPENING_ROWS);
  return opening.some((cells) => likeness(kind, cells) > 0);
}

function findBlocks(kind: TableKind<string>, sheets: Sheet[]): Block[] {
  const tables = sheets.filter((sheet) => opensWithTable(kind, sheet));
  if (tables.length === 0) throw refused(kind.notFound);
  const blocks = tables.flatMap((sheet) => blocksOf(kind, sheet));
  if (blocks.length > MOST_HEADERS) throw refused(`This file has more than ${MOST_HEADERS} header rows.`);
  return blocks.some(({ header }) => header) ? blocks : tables.map((sheet) => unnamedBlock(kind, sheet));
}

function valuesOf<F extends string>(mapping: Mapping<F>, cells: string[]): Partial<Record<F, string>> {
  const values: Partial<Record<F, string>> = {};
  for (const field in mapping) {
    const index = mapping[field];
    if (index !== undefined) values[field] = cells[index] ?? "";
  }
  return values;
}

function noColumn<F extends string>(kind: TableKind<F>, mapping: Mapping<F>): string | null {
  const labels = kind.missing(mapping).map((field) => kind.labels[field]);
  return labels.length === 0 ? null : `No column was found for ${labels.join(", ")}.`;
}

/**
 * Finds the table in a file. Every filled row ends up as a record, a problem, or in the note of rows passed over.
 * `isEntry` says whether a row below a header was meant as a record, however badly it is filled in.
 */
export async function readTable<F extends string>(
  bytes: Buffer,
  kind: TableKind<F>,
  choices: SheetChoices,
  isEntry: (values: Partial<Record<F, string>>) => boolean,
): Promise<Table<F>> {
  const sheets = await readSheets(bytes, (cells) => likeness(kind, cells));
  const wanted = sheets.filter(({ name }) => name === (choices.sheet ?? name));
  if (wanted.length === 0) throw invalid("sheet", `This file has no sheet called ${choices.sheet}.`);
  const blocks = findBlocks(kind, wanted);
  const headed = blocks.filter(({ header, rows }) => header && rows.length > 0);
  const first = headed.find((block) => hasRecord(kind, block)) ?? headed[0];
  if (!first?.header) throw refused("This file has headings, but no rows below them.");

  const columns = columnsOf(kind, first);
  const { mapping, doubts } = mapColumns(kind, columns, choices.columns);
  const names = sheets.length > 1 ? sheets.map(({ name }) => name) : [];
  const read = new Set(blocks.map(({ sheet }) => sheet));
  const placeOf = (sheet: string, row: number): Place => (read.size > 1 ? { row, sheet } : { row });
  const findings: Findings = {
    problems: [],
    warnings: doubts,
    notes: [],
    needs: [],
    layout: layoutOf(names, columns, mapping),
  };
  const table: Table<F> = { header: placeOf(first.sheet, first.header.row), rows: [], findings };

  const lacking = noColumn(kind, mapping);
  if (lacking) {
    findings.needs.push("columns");
    findings.problems.push({
      ...table.header,
      message: `${lacking} Choose the columns, or add them to the file.`,
    });
    return table;
  }

  const passedOver: Place[] = [];
  let captions: string[] = [];
  blocks.forEach((block, index) => {
    const headings = block.header?.headings;
    if (block.sheet !== blocks[index - 1]?.sheet) captions = [block.sheet];
    captions.push(...(headings ?? []));
    const own = headings && mapLaterColumns(kind, columnsOf(kind, block), { columns, mapping });
    findings.warnings.push(...(own?.doubts.filter((doubt) => !findings.warnings.includes(doubt)) ?? []));
    const unreadable = own ? noColumn(kind, own.mapping) : "There is no header above this row.";

    for (const { row, cells } of block.rows) {
      const place = placeOf(block.sheet, row);
      const values = valuesOf(own?.mapping ?? {}, cells);
      const stray = cells.slice(headings?.length).find(Boolean);
      const filled = cells.filter(Boolean);
      // A record written with another separator lands in one cell.
      const unsplit = filled.length === 1 && kind.isRecord(filled.join().split(/[,;|\t]/));
      if (!unsplit && !isEntry(values) && !kind.isRecord(cells)) {
        passedOver.push(place);
        if (captions.length < MOST_CAPTIONS) captions.push(filled.join(" "));
      } else if (unreadable) findings.problems.push({ ...place, message: unreadable });
      else if (unsplit)
        findings.problems.push({ ...place, message: "This row is all in one cell. Check its separators." });
      else if (stray)
        findings.problems.push({
          ...place,
          message: `This row has more cells than the header, from ${quoted(stray)}. Look for an extra separator.`,
        });
      else {
        table.rows.push({ place, values, captions });
        captions = [];
      }
    }
  });
  if (table.rows.length + findings.problems.length === 0) throw refused(kind.notFound);

  const used = new Set(Object.values(mapping));
  const unused = columns.flatMap(({ samples }, index) =>
    used.has(index) || samples.length === 0 ? [] : columnText(columns, index),
  );
  if (names.length > 0) findings.notes.push(`Sheets read: ${firstFew([...read], 12)}.`);
  const unread = wanted.map(({ name }) => name).filter((name) => !read.has(name));
  if (unread.length > 0) findings.notes.push(`Sheets with no such table: ${firstFew(unread, 12)}.`);
  if (unused.length > 0) findings.notes.push(`Not used: ${firstFew(unused, 12)}.`);
  if (passedOver.length > 0)
    findings.notes.push(`Passed over as titles or notes: ${firstFew(passedOver.map(placeText), 12)}.`);
  return table;
}
