import type { LegalKind } from "@gym/contract/members/legal";
import type { Selectable } from "kysely";
import type { Db, Tables } from "#platform/db/tables";

export type PageRow = Selectable<Tables["legalPage"]>;

const pages = (db: Db) =>
  db.selectFrom("legalPage").select(["kind", "version", "text", "reviewedAt"]);

export const currentPages = (db: Db): Promise<PageRow[]> =>
  pages(db)
    .distinctOn("kind")
    .orderBy("kind")
    .orderBy("version", "desc")
    .execute();

export const findPage = (db: Db, kind: LegalKind, version: number) =>
  pages(db)
    .where("kind", "=", kind)
    .where("version", "=", version)
    .executeTakeFirst();

/** Every edit of a page queues on its first version. */
export async function lockPage(db: Db, kind: LegalKind): Promise<void> {
  await pages(db)
    .where("kind", "=", kind)
    .where("version", "=", 1)
    .forUpdate()
    .execute();
}

/** A stored version keeps its text, and only takes the time of its review. */
export async function savePage(db: Db, page: PageRow): Promise<void> {
  await db
    .insertInto("legalPage")
    .values({ ...page, text: JSON.stringify(page.text) })
    .onConflict((conflict) =>
      conflict
        .columns(["kind", "version"])
        .doUpdateSet({ reviewedAt: page.reviewedAt }),
    )
    .execute();
}
