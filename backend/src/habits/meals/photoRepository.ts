import { sql } from "kysely";
import type { Db, Tables } from "#platform/db/tables";
import type { LogKey } from "../logs/tables";

export async function insertPhoto(db: Db, row: Tables["photo"]): Promise<void> {
  await db.insertInto("photo").values(row).execute();
}

export async function deletePhoto(db: Db, id: string): Promise<void> {
  await db.deleteFrom("photo").where("id", "=", id).execute();
}

const photosOf = (db: Db, memberId: string) =>
  db
    .selectFrom("photo")
    .select(["id", "createdAt"])
    .where("memberId", "=", memberId);

export const findPhoto = (db: Db, memberId: string, id: string) =>
  photosOf(db, memberId).where("id", "=", id).executeTakeFirst();

export const listPhotos = (db: Db, memberId: string) =>
  photosOf(db, memberId).orderBy("createdAt").execute();

const review = (db: Db, memberId: string, reviewAt: Date) =>
  db.updateTable("photo").set({ reviewAt }).where("memberId", "=", memberId);

export async function reviewAllPhotos(db: Db, memberId: string, at: Date) {
  await review(db, memberId, at).execute();
}

export async function reviewPhotoOfMeal(db: Db, meal: LogKey, at: Date) {
  const photoRef = db
    .selectFrom("meal")
    .select("photoRef")
    .where("memberId", "=", meal.memberId)
    .where("id", "=", meal.id);
  await review(db, meal.memberId, at)
    .where(sql`id::text`, "=", photoRef)
    .execute();
}

export async function keepShownPhotos(db: Db, ids: string[]): Promise<void> {
  const isShown = sql<boolean>`exists (
    select from meal where meal.member_id = photo.member_id and meal.photo_ref = photo.id::text)`;
  await db
    .updateTable("photo")
    .set({ reviewAt: null })
    .where("id", "in", ids)
    .where(isShown)
    .execute();
}

export const deleteUnkeptPhotos = (db: Db, ids: string[]) =>
  db
    .deleteFrom("photo")
    .where("id", "in", ids)
    .where("reviewAt", "is not", null)
    .returning("id")
    .execute();
