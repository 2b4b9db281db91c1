import type { AlertKind } from "@gym/contract/office/alertKinds";
import type { Wording } from "@gym/contract/platform/language";
import type { Db } from "../db/tables";

export interface AlertCause {
  kind: AlertKind;
  /** What it is about, such as a gate's or a payment's id. */
  subject: string;
  at: Date;
}

export interface NewAlert extends AlertCause {
  /** One sentence for staff. It may leave by e-mail or text, so it names no member. */
  text: Wording;
  locationId?: string;
  memberId?: string;
  /** These three are for a member's report. */
  id?: string;
  facilityId?: string | null;
  note?: string | null;
}

/** Puts an alert on the staff's list, in the caller's transaction. Raising it again before it has cleared does nothing. */
export async function raiseAlert(
  db: Db,
  { text, at, ...about }: NewAlert,
): Promise<void> {
  await db
    .insertInto("alert")
    .values({ ...about, texts: JSON.stringify(text), createdAt: at })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Says that the cause has gone, which takes its alert off the list. */
export async function clearAlert(
  db: Db,
  { kind, subject, at }: AlertCause,
): Promise<void> {
  await db
    .updateTable("alert")
    .set({ clearedAt: at })
    .where("kind", "=", kind)
    .where("subject", "=", subject)
    .where("clearedAt", "is", null)
    .execute();
}
