import { defineErrors } from "../platform/errors";

export const IMPORT_ENCODINGS = ["utf-8", "shift_jis", "windows-1252"] as const;

export interface FileLimits {
  mostBytes: number;
  mostRows: number;
}

export interface FileProblem {
  row: number;
  column: string;
  cause: string;
}

/** `invalid_rows` also lists its first `problems`, each a FileProblem. */
export const fileErrors = defineErrors({
  invalid_rows: {
    status: 422,
    en: "Row {row}, column {column}: {cause} Nothing was imported.",
    ja: "{row}行目、列 {column}: {cause} 取り込みは行われませんでした。",
  },
  unknown_encoding: {
    status: 422,
    en: "The encoding {encoding} is not known. Use UTF-8, Shift_JIS or Windows-1252.",
    ja: "文字コード {encoding} には対応していません。UTF-8、Shift_JIS、Windows-1252 のいずれかを指定してください。",
  },
  garbled_text: {
    status: 422,
    en: "Row {row} is not readable as {encoding}. Choose the encoding that the file was saved in, or save it as CSV UTF-8.",
    ja: "{row}行目を {encoding} として読み取れません。保存時の文字コードを選ぶか、CSV UTF-8 で保存し直してください。",
  },
  broken_quotes: {
    status: 422,
    en: "Row {row} has a quotation mark that is never closed.",
    ja: "{row}行目に閉じられていない引用符があります。",
  },
  no_header: {
    status: 422,
    en: "No header row was found. It must name these columns: {columns}.",
    ja: "見出し行が見つかりません。次の列が必要です: {columns}",
  },
  no_gyms: {
    status: 422,
    en: "The file has a header but no gyms.",
    ja: "ファイルに店舗の行がありません。",
  },
  no_members: {
    status: 422,
    en: "The file has a header but no members.",
    ja: "ファイルに会員の行がありません。",
  },
  too_many_rows: {
    status: 422,
    en: "A file may hold at most {most} rows. Split it into several.",
    ja: "1つのファイルで取り込めるのは{most}行までです。ファイルを分割してください。",
  },
});
