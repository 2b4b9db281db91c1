import { issueMessage } from "@gym/contract/platform/fieldMessages";
import { phrase, type Language } from "@gym/contract/platform/language";
import {
  FACILITY_TYPES,
  locationFieldsSchema,
  type FacilityType,
  type GymLocation,
} from "@gym/contract/gyms/location";
import { everyDay } from "@gym/contract/gyms/openHours";
import {
  gymFileErrors,
  type FileProblem,
  type ImportedGym,
} from "@gym/contract/office/gymImport";
import type { z } from "zod";
import { ApiError } from "#platform/http/apiError";
import { CellError } from "./cellError";
import { parseDateList } from "./dateList";
import { formatHours, parseHours } from "./hoursNotation";
import { COLUMNS, type Column, type Sheet } from "./sheet";

const MOST_PROBLEMS = 20;
const MOST_CELL_LENGTH = 12_000;
const MOST_BOOTHS = 50;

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
  repeatedCode: {
    en: "Row {row} has the same code.",
    ja: "{row}行目と同じコードです。",
  },
  notANumber: {
    en: "“{text}” is not a number.",
    ja: "「{text}」は数値ではありません。",
  },
  notWhole: {
    en: "“{text}” is not clearly a whole number. Write digits alone.",
    ja: "「{text}」を整数として判別できません。数字のみで入力してください。",
  },
  unknownFacility: {
    en: `“{text}” is not a facility. Use: ${FACILITY_TYPES.join(" ")}.`,
    ja: `「{text}」は設備名ではありません。使える名前: ${FACILITY_TYPES.join(" ")}`,
  },
  tooManyBooths: {
    en: `A gym may list at most ${MOST_BOOTHS} booths.`,
    ja: `1店舗のブースは${MOST_BOOTHS}個までです。`,
  },
  hoursKept: {
    en: "No weekly hours were given, so the gym keeps its present ones.",
    ja: "毎週の営業時間がないため、現在の営業時間のままです。",
  },
  noHours: {
    en: "No weekly hours were given, so the gym is closed until they are set.",
    ja: "毎週の営業時間がないため、設定されるまで休業になります。",
  },
};

/** No number here needs thousands, so a comma is the decimal mark. */
function parseNumber(text: string): number {
  const plain = text.normalize("NFKC").replace("−", "-").replace(",", ".");
  if (!/^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i.test(plain))
    throw new CellError(WORDS.notANumber, { text });
  return Number(plain);
}

function parseCapacity(text: string): number {
  const number = parseNumber(text);
  // 1.000 is a thousand to some and one to others.
  if (!Number.isInteger(number) || /[.,]\d{3}$/.test(text.normalize("NFKC")))
    throw new CellError(WORDS.notWhole, { text });
  return number;
}

function parseFacilities(cell: string): FacilityType[] {
  const names =
    cell
      .normalize("NFKC")
      .toLowerCase()
      .match(/[^\s,;|]+/g) ?? [];
  const unknown = names.find(
    (name) => !FACILITY_TYPES.includes(name as FacilityType),
  );
  if (unknown) throw new CellError(WORDS.unknownFacility, { text: unknown });
  if (names.length > MOST_BOOTHS) throw new CellError(WORDS.tooManyBooths);
  return FACILITY_TYPES.flatMap((type) =>
    type === "machines"
      ? [type]
      : names.filter((name) => name === type).map(() => type),
  );
}

/** Turns a sheet's rows into gyms, or refuses it with each problem's row, column and cause. */
export class GymRowReader {
  private readonly problems: FileProblem[] = [];
  private readonly rowsByCode = new Map<string, number>();

  constructor(
    private readonly sheet: Sheet,
    private readonly gymsByCode: Map<string, GymLocation>,
    private readonly language: Language,
  ) {}

  read(): ImportedGym[] {
    const { header, headerRow, rows } = this.sheet;
    for (const column of COLUMNS) {
      const count = header.filter((name) => name === column).length;
      if (count !== 1)
        this.report(
          headerRow,
          column,
          (count === 0 ? WORDS.missingColumn : WORDS.repeatedColumn)[
            this.language
          ],
        );
    }
    this.refuseIfWrong();
    if (rows.length === 0) throw new ApiError(gymFileErrors.no_gyms);
    const gyms = rows.map(({ row, cells }) => this.readRow(row, cells));
    this.refuseIfWrong();
    return gyms as ImportedGym[];
  }

  private readRow(row: number, cells: string[]): Partial<ImportedGym> {
    const { header } = this.sheet;
    const { shape } = locationFieldsSchema;
    const stray = cells.findIndex(
      (cell, position) => cell && position >= header.length,
    );
    if (stray >= 0)
      this.report(row, String(stray + 1), WORDS.strayCell[this.language]);

    const read = <Value>(column: Column, parse: (cell: string) => Value) =>
      this.readCell(row, column, cells[header.indexOf(column)] ?? "", parse);
    const code = read("code", (cell) =>
      this.unique(this.check(shape.code, cell), row),
    );
    const fields = {
      code,
      name: read("name", (cell) => this.check(shape.name, cell)),
      area: read("area", (cell) => this.check(shape.area, cell)),
      lat: read("lat", (cell) => this.check(shape.lat, parseNumber(cell))),
      lng: read("lng", (cell) => this.check(shape.lng, parseNumber(cell))),
      timeZone: read("time_zone", (cell) =>
        this.check(shape.timeZone, cell.normalize("NFKC")),
      ),
      capacity: read("capacity", (cell) =>
        this.check(shape.capacity, parseCapacity(cell)),
      ),
      closedDates: read("closed_dates", (cell) =>
        this.check(shape.closedDates, parseDateList(cell)),
      ),
      facilities: read("facilities", parseFacilities),
    };
    return {
      ...fields,
      ...read("hours", (cell) =>
        this.readHours(cell, this.gymsByCode.get(code ?? "")),
      ),
    };
  }

  private readHours(
    cell: string,
    existing: GymLocation | undefined,
  ): Pick<ImportedGym, "openHours" | "notes"> {
    const hours = parseHours(cell);
    const notes = hours.notes.map(({ wording, text }) =>
      phrase(wording, this.language, { text }),
    );
    if (hours.openHours)
      return {
        openHours: this.check(
          locationFieldsSchema.shape.openHours,
          hours.openHours,
        ),
        notes,
      };
    return {
      openHours: existing?.openHours ?? everyDay("closed"),
      notes: [
        ...notes,
        (existing ? WORDS.hoursKept : WORDS.noHours)[this.language],
      ],
    };
  }

  private readCell<Value>(
    row: number,
    column: Column,
    cell: string,
    parse: (cell: string) => Value,
  ): Value | undefined {
    try {
      if (cell.length > MOST_CELL_LENGTH) throw new CellError(WORDS.tooLong);
      return parse(cell);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      this.report(
        row,
        column,
        phrase(error.wording, this.language, error.values),
      );
      return undefined;
    }
  }

  private check<Value>(rule: z.ZodType<Value>, value: unknown): Value {
    const result = rule.safeParse(value);
    if (result.success) return result.data;
    const say = (language: Language) =>
      result.error.issues
        .slice(0, 1)
        .map((issue) => issueMessage(issue, language))
        .join();
    throw new CellError({ en: say("en"), ja: say("ja") });
  }

  private unique(code: string, row: number): string {
    const earlier = this.rowsByCode.get(code);
    if (earlier) throw new CellError(WORDS.repeatedCode, { row: earlier });
    this.rowsByCode.set(code, row);
    return code;
  }

  private report(row: number, column: string, cause: string): void {
    if (this.problems.push({ row, column, cause }) >= MOST_PROBLEMS)
      this.refuseIfWrong();
  }

  private refuseIfWrong(): void {
    const [first] = this.problems;
    if (first)
      throw new ApiError(gymFileErrors.invalid_rows, {
        values: { ...first },
        facts: { problems: this.problems },
      });
  }
}

/** A gym's cells, other than its facilities. */
export const cellsOf = (gym: Omit<ImportedGym, "facilities" | "notes">) => ({
  code: gym.code,
  name: gym.name,
  area: gym.area,
  lat: gym.lat,
  lng: gym.lng,
  time_zone: gym.timeZone,
  capacity: gym.capacity,
  hours: formatHours(gym.openHours),
  closed_dates: gym.closedDates.join(" "),
});
