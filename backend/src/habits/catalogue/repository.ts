import type {
  MachineFields,
  ProgramFields,
  ProgramItem,
} from "@gym/contract/office/catalogue";
import { sql } from "kysely";
import type { Db } from "#platform/db/tables";

const MACHINE = [
  "id",
  "version",
  "name",
  "place",
  "muscles",
  "videoUrl",
  "tips",
] as const;

export const listMachines = (db: Db) =>
  db.selectFrom("machine").select(MACHINE).orderBy("position").execute();

export const insertMachine = (db: Db, fields: MachineFields) =>
  db
    .insertInto("machine")
    .values(fields)
    .returning(MACHINE)
    .executeTakeFirstOrThrow();

export const updateMachine = (
  db: Db,
  id: string,
  changes: Partial<MachineFields>,
) =>
  db
    .updateTable("machine")
    .set({ ...changes, id })
    .where("id", "=", id)
    .returning(MACHINE)
    .executeTakeFirstOrThrow();

const ITEMS = sql<ProgramItem[]>`(
  select json_agg(
    json_build_object(
      'machineId', machine_id, 'exercise', exercise,
      'sets', sets, 'reps', reps, 'weightKg', weight_kg, 'minutes', minutes
    ) order by item.position
  )
  from program_item item where program_id = program.id
)`.as("items");

const programs = (db: Db) =>
  db
    .selectFrom("program")
    .select(["id", "version", "goal", "title", "summary", ITEMS]);

export const listPrograms = (db: Db) =>
  programs(db).orderBy("position").execute();

export const readProgram = (db: Db, id: string) =>
  programs(db).where("id", "=", id).executeTakeFirstOrThrow();

async function replaceItems(tx: Db, programId: string, items: ProgramItem[]) {
  await tx
    .deleteFrom("programItem")
    .where("programId", "=", programId)
    .execute();
  await tx
    .insertInto("programItem")
    .values(items.map((item, position) => ({ ...item, programId, position })))
    .execute();
}

export async function insertProgram(
  tx: Db,
  { items, ...fields }: ProgramFields,
): Promise<string> {
  const { id } = await tx
    .insertInto("program")
    .values(fields)
    .returning("id")
    .executeTakeFirstOrThrow();
  await replaceItems(tx, id, items);
  return id;
}

export async function updateProgram(
  tx: Db,
  id: string,
  { items, ...changes }: Partial<ProgramFields>,
) {
  await tx
    .updateTable("program")
    .set({ ...changes, id })
    .where("id", "=", id)
    .execute();
  if (items) await replaceItems(tx, id, items);
}
