import {
  BOOKABLE_TYPES,
  type BookableType,
  type GymLocation,
  type LocationFields,
} from "@gym/contract/gyms/location";
import {
  GYM_COLUMNS,
  type GymChange,
  type GymColumn,
  type ImportedGym,
} from "@gym/contract/office/gymImport";
import { cellsOf } from "./gymRows";

/** What importing one row would do. */
export interface Plan {
  row: ImportedGym;
  /** Missing for a new gym. */
  gym?: GymLocation;
  differences: GymChange["fields"];
  /** Only the fields that differ, so that someone's edit of another field meanwhile is kept. */
  changes: Partial<LocationFields>;
  newBooths: { type: BookableType; name: string }[];
}

const FIELDS = {
  code: "code",
  name: "name",
  area: "area",
  address: "address",
  door_note: "doorNote",
  lat: "lat",
  lng: "lng",
  time_zone: "timeZone",
  capacity: "capacity",
  hours: "openHours",
  closed_dates: "closedDates",
} satisfies Record<Exclude<GymColumn, "facilities">, keyof LocationFields>;

const typesAt = (gym?: GymLocation) =>
  gym?.facilities.map(({ type }) => type) ?? [];

export const cellsOfGym = (gym: GymLocation) =>
  cellsOf({ ...gym, facilities: typesAt(gym) });

const boothName = (_type: string, n: number) =>
  `Booth ${n < 26 ? String.fromCharCode("A".charCodeAt(0) + n) : n + 1}`;

/** The booths that a row lists beyond those that the gym has. A file never removes one. */
const missingBooths = ({ facilities }: ImportedGym, gym?: GymLocation) =>
  BOOKABLE_TYPES.flatMap((type) => {
    const made = typesAt(gym).filter((other) => other === type).length;
    const names = facilities.filter((listed) => listed === type).map(boothName);
    return names.slice(made).map((name) => ({ type, name }));
  });

export function planFor(row: ImportedGym, gym?: GymLocation): Plan {
  const newBooths = missingBooths(row, gym);
  if (!gym) return { row, differences: [], changes: {}, newBooths };
  const facilities = [...typesAt(gym), ...newBooths.map(({ type }) => type)];
  const [before, after] = [cellsOfGym(gym), cellsOf({ ...row, facilities })];
  const columns = GYM_COLUMNS.filter((name) => before[name] !== after[name]);
  const fields = columns.flatMap((name) =>
    name === "facilities" ? [] : FIELDS[name],
  );
  return {
    row,
    gym,
    newBooths,
    differences: columns.map((column) => ({
      column,
      from: String(before[column]),
      to: String(after[column]),
    })),
    changes: Object.fromEntries(fields.map((field) => [field, row[field]])),
  };
}
