import { fileErrors } from "@gym/contract/office/files";
import { stringify } from "csv-stringify/sync";
import { CsvError, parse } from "csv-parse";
import iconv from "iconv-lite";
import { isUtf8 } from "node:buffer";
import { pipeline } from "node:stream/promises";
import { ApiError } from "../http/apiError";
import { pacer } from "./pace";
import type { Upload } from "./upload";

export interface SheetRow {
  row: number;
  cells: string[];
}

export interface Sheet {
  /** The header's row number, and its cells, with known columns spelt as the layout spells them. */
  headerRow: number;
  header: string[];
  rows: SheetRow[];
}

export interface Layout<Column extends string = string> {
  columns: readonly Column[];
  optional?: Column[];
  mostRows: number;
}

const DELIMITERS = [",", ";", "\t"];
const MOST_LINES_ABOVE_HEADER = 20;
const MOST_BYTES_ABOVE_ROWS = 32 * 1024;
// No spreadsheet holds more, even counting the empty ones.
const MOST_RECORDS = 2 ** 20;
// Small, since the parser is slow on rows of uneven length.
const PARSED_AT_ONCE = 512;
const DECODED_AT_ONCE = 32 * 1024;
// Undecodable bytes, control codes, and the marks that kana leave when read as Windows-1252.
const GARBLED = /\uFFFD|(?![\t\r\n])\p{Cc}|[ƒ‚][^\n]?[ƒ‚]/u;
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

async function* piecesOf(bytes: Buffer, size: number) {
  const pace = pacer();
  for (let from = 0; from < bytes.length; from += size) {
    yield bytes.subarray(from, from + size);
    await pace();
  }
}

async function toUtf8({ bytes, encoding }: Upload): Promise<Buffer> {
  if (!iconv.encodingExists(encoding))
    throw new ApiError(fileErrors.unknown_encoding, { values: { encoding } });
  // UTF-8 read as a single-byte encoding raises no error, yet is nonsense.
  const misnamed = !/^utf-?8$/i.test(encoding) && isUtf8(bytes);
  const decoder = iconv.getDecoder(encoding);
  const pieces: Buffer[] = [];
  let row = 1;
  function keep(text: string): void {
    const garbledAt = text.search(misnamed ? /\P{ASCII}/u : GARBLED);
    const clean = garbledAt < 0 ? text : text.slice(0, garbledAt);
    row += clean.split("\n").length - 1;
    if (garbledAt >= 0)
      throw new ApiError(fileErrors.garbled_text, {
        values: { encoding, row },
      });
    pieces.push(Buffer.from(text));
  }
  for await (const piece of piecesOf(bytes, DECODED_AT_ONCE))
    keep(decoder.write(piece));
  keep(decoder.end() ?? "");
  return Buffer.concat(pieces);
}

const plainName = (cell: string) =>
  cell
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^a-z]/g, "");

function columnFinder({ columns }: Layout) {
  const byName = new Map(columns.map((column) => [plainName(column), column]));
  return (cell: string) => byName.get(plainName(cell));
}

/** The line and separator under which most columns are named. */
function findHeader(text: Buffer, layout: Layout) {
  const columnOf = columnFinder(layout);
  const lines = text
    .toString("utf8", 0, MOST_BYTES_ABOVE_ROWS)
    .split(/(?<=\n|\r(?!\n))/, MOST_LINES_ABOVE_HEADER);
  const candidates = lines.flatMap((line, index) =>
    DELIMITERS.map((delimiter) => ({
      row: index + 1,
      offset: Buffer.byteLength(lines.slice(0, index).join("")),
      delimiter,
      named: new Set(line.split(delimiter, 1000).filter(columnOf)).size,
    })),
  );
  const [best] = candidates.sort((a, b) => b.named - a.named);
  if (best && best.named > 2) return best;
  const needed = layout.columns.filter(
    (column) => !layout.optional?.includes(column),
  );
  throw new ApiError(fileErrors.no_header, {
    values: { columns: needed.join(", ") },
  });
}

/**
 * A quotation mark inside a cell is harmless, but one that opens a cell and is never closed swallows what follows, up
 * to some later mark. The parser then leaves the opening mark in the cell, or the cell holds a whole row.
 */
function hasSwallowed(
  cell: string,
  raw: string,
  delimiter: string,
  width: number,
): boolean {
  const hasLineBreak = /[\r\n]/.test(cell);
  if (hasLineBreak && cell.split(delimiter, width).length === width)
    return true;
  return (
    cell.startsWith('"') &&
    (hasLineBreak || cell.includes(delimiter)) &&
    !raw.includes(`"${cell.replaceAll('"', '""')}"`)
  );
}

const unescapeFormula = (cell: string) =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;

/** Reads a CSV file as spreadsheets save it, a little at a time, so that other requests are not held up. */
export async function readSheet(
  upload: Upload,
  layout: Layout,
): Promise<Sheet> {
  const text = await toUtf8(upload);
  const { row: headerRow, offset, delimiter } = findHeader(text, layout);
  const kept: SheetRow[] = [];
  const rowAfter = (records: number) =>
    headerRow + records + parser.info.empty_lines;
  const brokenQuotes = (row: number) =>
    new ApiError(fileErrors.broken_quotes, { values: { row } });

  function keep({ record, raw }: { record: string[]; raw: string }): null {
    const row = rowAfter(parser.info.records - 1);
    const width = (kept[0]?.cells ?? record).length;
    if (record.some((cell) => hasSwallowed(cell, raw, delimiter, width)))
      throw brokenQuotes(row);
    const cells = record.map((cell) => unescapeFormula(cell.trim()));
    if (cells.some(Boolean)) kept.push({ row, cells });
    if (kept.length > layout.mostRows + 1 || parser.info.records > MOST_RECORDS)
      throw new ApiError(fileErrors.too_many_rows, {
        values: { most: layout.mostRows.toLocaleString("en") },
      });
    return null;
  }

  const parser = parse({
    delimiter,
    record_delimiter: ["\r\n", "\n", "\r"],
    ltrim: true,
    raw: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    // The library's types overlook that `raw` changes what a record is.
    on_record: keep as never,
  });
  try {
    await pipeline(
      piecesOf(text.subarray(offset), PARSED_AT_ONCE),
      parser.resume(),
    );
  } catch (error) {
    throw error instanceof CsvError
      ? brokenQuotes(rowAfter(parser.info.records))
      : error;
  }
  const columnOf = columnFinder(layout);
  const header = kept.shift()?.cells.map((cell) => columnOf(cell) ?? cell);
  return { headerRow, header: header ?? [], rows: kept };
}

/** A leading apostrophe keeps text from running as a formula; `readSheet` takes it off again. */
export function writeSheet<Column extends string>(
  columns: readonly Column[],
  rows: Record<Column, string | number>[],
): string {
  const cast = {
    string: (cell: string) => (FORMULA.test(cell) ? `'${cell}` : cell),
  };
  return stringify(rows, {
    header: true,
    columns: [...columns],
    bom: true,
    record_delimiter: "windows",
    quoted_string: true,
    cast,
  });
}
