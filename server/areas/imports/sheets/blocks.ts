import { type Column, headingWords, type TableKind } from "./columns";
import type { Sheet } from "./sheet";

const LEAST_KNOWN_HEADINGS = 3;
const SAMPLES = 5;

/** A header and the rows below it, as far as the next header. The rows above a sheet's first have no header. */
export interface Block {
  sheet: string;
  header?: { row: number; headings: string[] };
  rows: { row: number; cells: string[] }[];
}

/** How many fields a row names, or 0 if that is too few for a header. */
export function headerScore(kind: TableKind<string>, cells: string[]): number {
  const worded = cells.filter((cell) => /\p{L}{3}/u.test(cell) && !/\d[:.]\d\d/.test(cell));
  if (worded.length < LEAST_KNOWN_HEADINGS) return 0;
  const fields = new Set(worded.flatMap((cell) => kind.match(headingWords(cell), [])?.[0] ?? []));
  return fields.size < LEAST_KNOWN_HEADINGS || kind.isRecord(cells) ? 0 : fields.size;
}

export function blocksOf(kind: TableKind<string>, { name, rows }: Sheet): Block[] {
  let block: Block = { sheet: name, rows: [] };
  const blocks = [block];
  for (let index = 0; index < rows.length; index++) {
    const cells = rows[index] ?? [];
    if (!cells.some(Boolean)) continue;
    if (headerScore(kind, cells) === 0) {
      block.rows.push({ row: index + 1, cells });
      continue;
    }
    const row = index + 1;
    const withAbove = block.rows.at(-1)?.row === index && kind.joinHeadings?.(rows[index - 1] ?? [], cells);
    const withBelow = !withAbove && kind.joinHeadings?.(cells, rows[index + 1] ?? []);
    if (withAbove) block.rows.pop();
    if (withBelow) index++;
    blocks.push(
      (block = { sheet: name, header: { row, headings: withAbove || withBelow || cells }, rows: [] }),
    );
  }
  return blocks;
}

/** A table whose headings are unknown or absent, so that the admin can still say which column is which. */
export function unnamedBlock(kind: TableKind<string>, { name, rows }: Sheet): Block {
  const first = rows.findIndex((cells) => kind.isRecord(cells));
  const numbered = rows.map((cells, index) => ({ row: index + 1, cells }));
  const width = rows.reduce((widest, cells) => Math.max(widest, cells.length), 0);
  const above = rows[first - 1] ?? [];
  const hasHeader = above.filter(Boolean).length >= LEAST_KNOWN_HEADINGS && !/\d[:.]\d\d/.test(above.join());
  const headings = Array.from({ length: width }, (_, index) => (hasHeader && above[index]) || "");
  const filled = ({ cells }: { cells: string[] }): boolean => cells.some(Boolean);
  return {
    sheet: name,
    header: { row: hasHeader ? first : first + 1, headings },
    rows: numbered.slice(hasHeader ? first : 0).filter(filled),
  };
}

export function columnsOf(kind: TableKind<string>, { header, rows }: Block): Column[] {
  const opening = rows.slice(0, 50);
  const records = opening.filter(({ cells }) => kind.isRecord(cells));
  return (header?.headings ?? []).map((heading, index) => ({
    heading,
    samples: (records.length > 0 ? records : opening)
      .flatMap(({ cells }) => cells[index] || [])
      .slice(0, SAMPLES),
  }));
}
