import {
  phrase,
  type Wording,
  type WordingValues,
} from "@gym/contract/platform/language";
import {
  FACILITY_TYPES,
  locationFieldsSchema,
  type FacilityType,
  type GymLocation,
} from "@gym/contract/gyms/location";
import { everyDay, type OpenHours } from "@gym/contract/gyms/openHours";
import { fileErrors } from "@gym/contract/office/files";
import {
  GYM_COLUMNS,
  GYM_FILE,
  OPTIONAL_GYM_COLUMNS,
  type GymColumn,
  type ImportedGym,
} from "@gym/contract/office/gymImport";
import { CellError, checked } from "#platform/files/cellError";
import { parseDateList } from "#platform/files/dates";
import { RowReader, type ReadCell } from "#platform/files/rowReader";
import type { Upload } from "#platform/files/upload";
import { ApiError } from "#platform/http/apiError";
import { foldCode, gymFinder } from "./gymCodes";
import { formatHours, parseHours } from "./hoursNotation";

const { shape } = locationFieldsSchema;
const MOST_BOOTHS = 50;

const WORDS = {
  repeatedCode: {
    en: "Row {row} has the same code.",
    ja: "{row}行目と同じコードです。",
  },
  otherSpelling: {
    en: "“{text}” was taken for the gym {code}, which keeps that code.",
    ja: "「{text}」は店舗 {code} として扱います。店舗コードは変わりません。",
  },
  alwaysClosed: {
    en: "These hours leave the gym closed on every day of the week.",
    ja: "この営業時間では、すべての曜日が休業になります。",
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

type Note = (wording: Wording, values?: WordingValues) => void;

function readHours(
  cell: string,
  gym: GymLocation | undefined,
  note: Note,
): OpenHours {
  const { openHours, notes } = parseHours(cell);
  for (const { wording, text } of notes) note(wording, { text });
  if (!openHours) {
    note(gym ? WORDS.hoursKept : WORDS.noHours);
    return gym?.openHours ?? everyDay("closed");
  }
  if (Object.values(openHours).every((day) => day === "closed"))
    note(WORDS.alwaysClosed);
  return checked(shape.openHours, openHours);
}

/** A column that the file lacks leaves the gym's value as it is. */
const readFields = (
  read: ReadCell<GymColumn>,
  gym: GymLocation | undefined,
  note: Note,
) => ({
  name: read("name", (cell) => checked(shape.name, cell)),
  area: read("area", (cell) => checked(shape.area, cell)),
  address:
    read("address", (cell) => checked(shape.address, cell)) ??
    gym?.address ??
    "",
  doorNote:
    read("door_note", (cell) => checked(shape.doorNote, cell)) ??
    gym?.doorNote ??
    "",
  lat: read("lat", (cell) => checked(shape.lat, parseNumber(cell))),
  lng: read("lng", (cell) => checked(shape.lng, parseNumber(cell))),
  timeZone: read("time_zone", (cell) =>
    checked(shape.timeZone, cell.normalize("NFKC")),
  ),
  capacity: read("capacity", (cell) =>
    checked(shape.capacity, parseCapacity(cell)),
  ),
  openHours: read("hours", (cell) => readHours(cell, gym, note)),
  closedDates: read("closed_dates", (cell) =>
    checked(shape.closedDates, parseDateList(cell)),
  ),
  facilities: read("facilities", parseFacilities),
});

/** The file's gyms. A row that means one of `gyms` carries that gym's own spelling of its code. */
export async function readGyms(
  upload: Upload,
  gyms: readonly GymLocation[],
): Promise<ImportedGym[]> {
  const reader = await RowReader.open(upload, {
    ...GYM_FILE,
    columns: GYM_COLUMNS,
    optional: OPTIONAL_GYM_COLUMNS,
  });
  const findGym = gymFinder(gyms, reader.cellsIn("code"));
  const rowsByGym = new Map<string, number>();
  const rows = await reader.map((read, row) => {
    const notes: string[] = [];
    const note: Note = (wording, values) =>
      notes.push(phrase(wording, upload.language, values));
    const named = read("code", (cell) => {
      const text = checked(shape.code, cell);
      const gym = findGym(text);
      const key = gym?.id ?? foldCode(text);
      const earlier = rowsByGym.get(key);
      if (earlier) throw new CellError(WORDS.repeatedCode, { row: earlier });
      rowsByGym.set(key, row);
      const code = gym?.code ?? text;
      if (code !== text) note(WORDS.otherSpelling, { text, code });
      return { code, gym };
    });
    return { code: named?.code, ...readFields(read, named?.gym, note), notes };
  });
  if (rows.length === 0) throw new ApiError(fileErrors.no_gyms);
  return rows as ImportedGym[];
}

export const cellsOf = (
  gym: Omit<ImportedGym, "notes">,
): Record<GymColumn, string | number> => ({
  code: gym.code,
  name: gym.name,
  area: gym.area,
  address: gym.address,
  door_note: gym.doorNote,
  lat: gym.lat,
  lng: gym.lng,
  time_zone: gym.timeZone,
  capacity: gym.capacity,
  hours: formatHours(gym.openHours),
  closed_dates: gym.closedDates.join(" "),
  facilities: gym.facilities.join(" "),
});
