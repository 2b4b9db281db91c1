import type { Db } from "#platform/db/tables";

export async function hasPrizeInStock(db: Db): Promise<boolean> {
  const prize = await db
    .selectFrom("prize")
    .select("id")
    .where("isPrize", "=", true)
    .where("stock", ">", 0)
    .executeTakeFirst();
  return prize !== undefined;
}

export async function emailOfStaff(db: Db, id: string): Promise<string> {
  const { email } = await db
    .selectFrom("staffUser")
    .select("email")
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  return email;
}
