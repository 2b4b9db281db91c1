import { sql, type RawBuilder } from "kysely";
import type { Db } from "#platform/db/tables";

/** The members whom the search indexes hold. */
const findable = (db: Db) =>
  db
    .selectFrom("member")
    .select("member.id")
    .where(sql<boolean>`member.deleted_at is null and not member.simulated`);

const idsOf = (rows: { id: string }[]) => rows.map((row) => row.id);

export async function newestIds(db: Db, most: number): Promise<string[]> {
  return idsOf(
    await findable(db)
      .orderBy("createdAt", "desc")
      .orderBy("id", "desc")
      .limit(most)
      .execute(),
  );
}

export interface Search {
  name: string;
  email: string;
  phone: string | null;
}

/** Likelier matches come first. Each way of matching reads one range of one index. */
export async function matchingIds(
  db: Db,
  { name, email, phone }: Search,
  most: number,
): Promise<string[]> {
  const starting = (key: RawBuilder<unknown>, start: RawBuilder<unknown>) =>
    findable(db)
      .where(
        sql<boolean>`${start} <> '' and ${key} collate "C" between ${start} and ${start} || chr(1114111)`,
      )
      .orderBy(sql`${key} collate "C"`)
      .orderBy("id");
  const typed = sql`name_key(${name})`;
  const turned = sql`turned_name_key(${name})`;
  const ways = [
    findable(db).where("phone", "=", phone),
    starting(sql`name_key(name)`, typed),
    starting(sql`turned_name_key(name)`, typed),
    starting(sql`email`, sql`${email}::text`),
    starting(sql`name_key(name)`, turned),
    starting(sql`turned_name_key(name)`, turned),
    starting(sql`reverse(name_key(name))`, sql`reverse(${typed})`),
  ];
  const ids = new Set<string>();
  for (const way of ways) {
    if (ids.size >= most) break;
    for (const { id } of await way.limit(most).execute()) ids.add(id);
  }
  return [...ids];
}

const isReentrySince = (since: Date) =>
  sql<boolean>`visit.closed_by = 'reentry' and visit.exit_at > ${since}`;

/** Those with the most come first. */
export async function idsWithReentries(
  db: Db,
  since: Date,
  least: number,
): Promise<string[]> {
  const suspects = db
    .selectFrom("visit")
    .select(["memberId", sql<number>`count(*)`.as("reentries")])
    .where(isReentrySince(since))
    .groupBy("memberId")
    .having(sql`count(*)`, ">=", least);
  return idsOf(
    await findable(db)
      .innerJoin(suspects.as("suspect"), "suspect.memberId", "member.id")
      .orderBy("suspect.reentries", "desc")
      .orderBy("member.id")
      .execute(),
  );
}

/** All that staff may see of these members, in the order asked for. */
export function readMembers(db: Db, ids: string[], reentriesSince: Date) {
  return db
    .selectFrom("member")
    .leftJoin("membership", "membership.memberId", "member.id")
    .leftJoin("location", "location.id", "member.homeLocationId")
    .select([
      "member.id",
      "member.name",
      "member.email",
      "member.phone",
      "member.birthDate",
      "member.homeLocationId",
      "member.createdAt",
      "member.deletedAt",
      "location.name as homeLocationName",
      "membership.state",
      "membership.endsAt",
      "membership.pauseUntil",
      sql<number>`(select count(*) from visit where visit.member_id = member.id and ${isReentrySince(reentriesSince)})`.as(
        "reentries",
      ),
    ])
    .where(sql<boolean>`member.id = any(${ids}::uuid[])`)
    .orderBy(sql`array_position(${ids}::uuid[], member.id)`)
    .execute();
}

export type MemberRow = Awaited<ReturnType<typeof readMembers>>[number];
