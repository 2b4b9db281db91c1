import {
  gymFileErrors,
  MOST_IMPORT_ROWS,
} from "@gym/contract/office/gymImport";
import { stringify } from "csv-stringify/sync";
import { CsvError, parse } from "csv-parse/sync";
import iconv from "iconv-lite";
import { isUtf8 } from "node:buffer";
import { ApiError } from "#platform/http/apiError";

export const COLUMNS = [
  "code",
  "name",
  "area",
  "lat",
  "lng",
  "time_zone",
  "capacity",
  "hours",
  "closed_dates",
  "facilities",
] as const;
export type Column = (typeof COLUMNS)[number];

export interface Sheet {
  /** The header's row number, and its cells as `COLUMNS` would spell them. */
  headerRow: number;
  header: string[];
  rows: { row: number; cells: string[] }[];
}

const DELIMITERS = [",", ";", "\t"];
const MOST_LINES_ABOVE_HEADER = 20;
// Undecodable bytes, control codes, and the marks that kana leave when read as Windows-1252.
const GARBLED = /\uFFFD|(?![\t\r\n])\p{Cc}|[ƒ‚][^\n]?[ƒ‚]/u;
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

function decode(bytes: Buffer, encoding: string): string {
  if (!iconv.encodingExists(encoding))
    throw new ApiError(gymFileErrors.unknown_encoding, {
      values: { encoding },
    });
  const text = iconv.decode(bytes, encoding);
  // UTF-8 read as a single-byte encoding raises no error, yet is nonsense.
  const misnamed = !/^utf-?8$/i.test(encoding) && isUtf8(bytes);
  const garbledAt = text.search(misnamed ? /\P{ASCII}/u : GARBLED);
  if (garbledAt < 0) return text;
  throw new ApiError(gymFileErrors.garbled_text, {
    values: { encoding, row: text.slice(0, garbledAt).split("\n").length },
  });
}

const plainName = (cell: string) =>
  cell
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^a-z]/g, "");
const columnOf = (cell: string) =>
  COLUMNS.find((column) => plainName(column) === plainName(cell));

/** The line and separator under which most columns are named. */
function findHeader(lines: string[]) {
  const candidates = lines
    .slice(0, MOST_LINES_ABOVE_HEADER)
    .flatMap((line, index) =>
      DELIMITERS.map((delimiter) => ({
        index,
        delimiter,
        named: new Set(line.split(delimiter, 1000).filter(columnOf)).size,
      })),
    );
  const [best] = candidates.sort((a, b) => b.named - a.named);
  if (best && best.named > 2) return best;
  throw new ApiError(gymFileErrors.no_header, {
    values: { columns: COLUMNS.join(", ") },
  });
}

function parseRecords(
  text: string,
  delimiter: string,
  headerRow: number,
): Sheet["rows"] {
  const rows: Sheet["rows"] = [];
  let row = headerRow - 1;
  function keep(cells: string[]): null {
    row += 1;
    if (cells.some((cell) => cell.trim())) rows.push({ row, cells });
    if (rows.length > MOST_IMPORT_ROWS + 1)
      throw new ApiError(gymFileErrors.too_many_rows);
    return null;
  }
  try {
    parse(text, {
      delimiter,
      record_delimiter: ["\r\n", "\n", "\r"],
      ltrim: true,
      relax_column_count: true,
      relax_quotes: true,
      on_record: keep,
    });
  } catch (error) {
    throw error instanceof CsvError
      ? new ApiError(gymFileErrors.broken_quotes, { values: { row: row + 1 } })
      : error;
  }
  return rows;
}

const unescapeFormula = (cell: string) =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;

export function readSheet(bytes: Buffer, encoding: string): Sheet {
  // Lines keep their endings, since one inside quotes is part of a cell.
  const lines = decode(bytes, encoding).split(/(?<=\n|\r(?!\n))/);
  const { index, delimiter } = findHeader(lines);
  const [header, ...rows] = parseRecords(
    lines.slice(index).join(""),
    delimiter,
    index + 1,
  );
  return {
    headerRow: index + 1,
    header: header?.cells.map((cell) => columnOf(cell) ?? cell.trim()) ?? [],
    rows: rows.map(({ row, cells }) => ({
      row,
      cells: cells.map((cell) => unescapeFormula(cell.trim())),
    })),
  };
}

/** A leading apostrophe keeps text from running as a formula; `readSheet` takes it off again. */
export function writeSheet(rows: Record<Column, string | number>[]): string {
  const cast = {
    string: (cell: string) => (FORMULA.test(cell) ? `'${cell}` : cell),
  };
  return stringify(rows, {
    header: true,
    columns: [...COLUMNS],
    bom: true,
    record_delimiter: "windows",
    quoted_string: true,
    cast,
  });
}
