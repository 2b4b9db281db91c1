import type { NewAnnouncement } from "@gym/contract/office/chain";
import type { Db } from "#platform/db/tables";

const COLUMNS = [
  "id",
  "locationId",
  "title",
  "body",
  "until",
  "createdAt",
] as const;
const MOST_SHOWN = 50;

/** Those posted for any of the places, where null is the whole chain. */
export const shownOn = (db: Db, today: string, places: (string | null)[]) =>
  db
    .selectFrom("announcement")
    .select(COLUMNS)
    .where("until", ">=", today)
    .where((where) =>
      where.or(
        places.map((place) => where("locationId", place ? "=" : "is", place)),
      ),
    )
    .orderBy("createdAt", "desc")
    .limit(MOST_SHOWN)
    .execute();
export type AnnouncementRow = Awaited<ReturnType<typeof shownOn>>[number];

export const insertAnnouncement = (
  db: Db,
  { locationId, title, body, until }: NewAnnouncement,
  createdAt: Date,
) =>
  db
    .insertInto("announcement")
    .values({
      locationId,
      title: JSON.stringify(title),
      body: JSON.stringify(body),
      until,
      createdAt,
    })
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();

export async function deleteAnnouncement(db: Db, id: string): Promise<void> {
  await db.deleteFrom("announcement").where("id", "=", id).execute();
}
