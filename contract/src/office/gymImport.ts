import { z } from "zod";
import { defineErrors } from "../platform/errors";
import { queryFlag } from "../platform/fields";
import { defineRoute } from "../platform/route";
import { FACILITY_TYPES, locationFieldsSchema } from "../gyms/location";
import { confirmQuery } from "./locations";

export const IMPORT_ENCODINGS = ["utf-8", "shift_jis", "windows-1252"] as const;
export const MOST_IMPORT_BYTES = 2 * 1024 * 1024;
export const MOST_IMPORT_ROWS = 5000;

const importedGymSchema = locationFieldsSchema.extend({
  facilities: z
    .array(z.enum(FACILITY_TYPES))
    .describe("A type named twice is two booths"),
  notes: z
    .array(z.string())
    .describe("What the hours said that a week cannot hold"),
});
export type ImportedGym = z.infer<typeof importedGymSchema>;

const importResultSchema = z.object({
  created: z.int(),
  updated: z.int(),
  bookingsAffected: z
    .int()
    .describe("In a dry run, the bookings that the import would cancel"),
  rows: z.array(importedGymSchema),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const gymFileRoutes = {
  importGyms: defineRoute({
    method: "POST",
    path: "/admin/locations/import",
    access: "staff",
    summary:
      "Create and update gyms, all or nothing, from a file's bytes sent as `text/csv; charset=…`",
    query: confirmQuery.extend({ dryRun: queryFlag.optional() }),
    response: importResultSchema,
  }),
  exportGyms: defineRoute({
    method: "GET",
    path: "/admin/locations/export",
    access: "staff",
    summary: "Every gym as a CSV file that imports again",
  }),
};

export interface FileProblem {
  row: number;
  column: string;
  cause: string;
}

/** `invalid_rows` also lists its first `problems`, each a FileProblem. */
export const gymFileErrors = defineErrors({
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
  too_many_rows: {
    status: 422,
    en: `A file may hold at most ${MOST_IMPORT_ROWS} gyms.`,
    ja: `1つのファイルで取り込めるのは${MOST_IMPORT_ROWS}店舗までです。`,
  },
});
