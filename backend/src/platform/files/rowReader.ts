import { fileErrors, type FileProblem } from "@gym/contract/office/files";
import {
  phrase,
  type Language,
  type Wording,
  type WordingValues,
} from "@gym/contract/platform/language";
import { ApiError } from "../http/apiError";
import { CellError } from "./cellError";
import { pacer } from "./pace";
import { readSheet, type Layout, type Sheet } from "./sheet";
import type { Upload } from "./upload";

const MOST_PROBLEMS = 20;
const MOST_CELL_LENGTH = 12_000;

const WORDS = {
  missingColumn: {
    en: "The header lacks this column.",
    ja: "見出しにこの列がありません。",
  },
  repeatedColumn: {
    en: "The header names this column twice.",
    ja: "見出しにこの列が2つあります。",
  },
  strayCell: {
    en: "This cell has no header. Put quotation marks round a value that holds the separator.",
    ja: "このセルには見出しがありません。区切り文字を含む値は引用符で囲んでください。",
  },
  tooLong: { en: "This cell is too long.", ja: "セルの内容が長すぎます。" },
};

/** Parses one cell of the row. It gives undefined for a cell that is refused, or a column that the file lacks. */
export type ReadCell<Column> = <Value>(
  column: Column,
  parse: (cell: string) => Value,
) => Value | undefined;

/** Turns a file's rows into records, or refuses it with each problem's row, column and cause. */
export class RowReader<Column extends string> {
  private readonly problems: FileProblem[] = [];

  private constructor(
    private readonly sheet: Sheet,
    readonly language: Language,
  ) {}

  static async open<Column extends string>(
    upload: Upload,
    layout: Layout<Column>,
  ): Promise<RowReader<Column>> {
    const sheet = await readSheet(upload, layout);
    const reader = new RowReader<Column>(sheet, upload.language);
    for (const column of layout.columns) {
      const count = sheet.header.filter((name) => name === column).length;
      if (count > 1)
        reader.report(sheet.headerRow, column, WORDS.repeatedColumn);
      if (count === 0 && !layout.optional?.includes(column))
        reader.report(sheet.headerRow, column, WORDS.missingColumn);
    }
    reader.refuseIfWrong();
    return reader;
  }

  cellsIn(column: Column): string[] {
    const position = this.sheet.header.indexOf(column);
    return this.sheet.rows.map(({ cells }) => cells[position] ?? "");
  }

  /** Returns only if every cell that `readRow` asked for could be read. */
  async map<Item>(
    readRow: (read: ReadCell<Column>, row: number) => Item,
  ): Promise<Item[]> {
    const { header, rows } = this.sheet;
    const pace = pacer();
    const items: Item[] = [];
    for (const { row, cells } of rows) {
      const stray = cells.findIndex(
        (cell, position) => cell && position >= header.length,
      );
      if (stray >= 0) this.report(row, String(stray + 1), WORDS.strayCell);
      items.push(readRow(this.cellReader(row, cells), row));
      await pace();
    }
    this.refuseIfWrong();
    return items;
  }

  report(
    row: number,
    column: string,
    wording: Wording,
    values?: WordingValues,
  ): void {
    const cause = phrase(wording, this.language, values);
    if (this.problems.push({ row, column, cause }) >= MOST_PROBLEMS)
      this.refuseIfWrong();
  }

  refuseIfWrong(): void {
    const [first] = this.problems;
    if (first)
      throw new ApiError(fileErrors.invalid_rows, {
        values: { ...first },
        facts: { problems: this.problems },
      });
  }

  private cellReader(row: number, cells: string[]): ReadCell<Column> {
    return (column, parse) => {
      const position = this.sheet.header.indexOf(column);
      if (position < 0) return undefined;
      const cell = cells[position] ?? "";
      try {
        if (cell.length > MOST_CELL_LENGTH) throw new CellError(WORDS.tooLong);
        return parse(cell);
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        this.report(row, column, error.wording, error.values);
        return undefined;
      }
    };
  }
}
