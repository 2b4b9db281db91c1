import type {
  Facility,
  GymLocation,
  LocationFields,
} from "@gym/contract/gyms/location";
import { sql } from "kysely";
import type { Db } from "#platform/db/tables";

const FACILITIES = sql<Facility[]>`(
  select coalesce(json_agg(json_build_object(
    'id', id, 'locationId', location_id, 'type', type, 'name', name, 'bookable', bookable, 'slotMinutes', slot_minutes
  ) order by position), '[]')
  from facility where location_id = location.id and not facility.retired
)`;

/** In the order they were made. One statement, so that a gym's version and facilities always agree. */
export function loadLocations(db: Db, ids?: string[]): Promise<GymLocation[]> {
  const query = db
    .selectFrom("location")
    .select([
      "id",
      "code",
      "name",
      "area",
      "address",
      "doorNote",
      "photoIds",
      "retired",
      "lat",
      "lng",
      "timeZone",
      "capacity",
      "openHours",
      "closedDates",
      "simulated",
      "version",
    ])
    .select(FACILITIES.as("facilities"))
    .orderBy("position");
  return (ids ? query.where(sql<boolean>`id = any(${ids})`) : query).execute();
}

const toRow = (fields: LocationFields) => ({
  code: fields.code,
  name: fields.name,
  area: fields.area,
  address: fields.address,
  doorNote: fields.doorNote,
  lat: fields.lat,
  lng: fields.lng,
  timeZone: fields.timeZone,
  capacity: fields.capacity,
  openHours: JSON.stringify(fields.openHours),
  closedDates: JSON.stringify([...new Set(fields.closedDates)].sort()),
});

export async function insertLocation(
  db: Db,
  fields: LocationFields,
  simulated: boolean,
): Promise<string> {
  const row = await db
    .insertInto("location")
    .values({ ...toRow(fields), simulated })
    .returning("id")
    .executeTakeFirstOrThrow();
  return row.id;
}

export async function updateLocation(
  db: Db,
  id: string,
  fields: LocationFields,
): Promise<void> {
  await db
    .updateTable("location")
    .set(toRow(fields))
    .where("id", "=", id)
    .execute();
}

export async function markLocation(
  db: Db,
  id: string,
  marks: Partial<Pick<GymLocation, "photoIds" | "retired">>,
): Promise<void> {
  await db.updateTable("location").set(marks).where("id", "=", id).execute();
}

/** Takes the strongest row lock, which waits for every write that refers to one of the gyms. */
export async function lockLocations(db: Db, ids: string[]): Promise<void> {
  await sql`select from location where id = any(${ids}) order by id for update`.execute(
    db,
  );
}

export async function advanceVersion(db: Db, id: string): Promise<void> {
  await db
    .updateTable("location")
    .set({ version: sql`version + 1` })
    .where("id", "=", id)
    .execute();
}

export async function insertFacility(
  db: Db,
  facility: Omit<Facility, "id">,
): Promise<string> {
  return (
    await db
      .insertInto("facility")
      .values(facility)
      .returning("id")
      .executeTakeFirstOrThrow()
  ).id;
}

export async function updateFacility(
  db: Db,
  id: string,
  changes:
    | Pick<Facility, "name" | "bookable" | "slotMinutes">
    | { bookable: false; retired: true },
): Promise<void> {
  await db.updateTable("facility").set(changes).where("id", "=", id).execute();
}

export async function locationIdOfFacility(
  db: Db,
  id: string,
): Promise<string | undefined> {
  return (
    await db
      .selectFrom("facility")
      .select("locationId")
      .where("id", "=", id)
      .executeTakeFirst()
  )?.locationId;
}
