import { raiseAlert, clearAlert } from "../alerts/alerts";
import { saveState } from "../db/serverState";
import type { Db } from "../db/tables";

const NAME = "billing hold";
const CAUSE = { kind: "billing_held", subject: "restore" } as const;

/** A backup does not know who has cancelled or paused since it was made, so a restore stops automatic charges. */
export async function holdBilling(tx: Db, at: Date): Promise<void> {
  await saveState(tx, NAME, at.toISOString());
  await raiseAlert(tx, {
    ...CAUSE,
    at,
    text: {
      en: "Billing is on hold after a restore. Nobody is charged automatically until an admin lifts the hold under Payments.",
      ja: "復元後のため請求を保留しています。管理者が「支払い」ページで解除するまで、自動請求は行われません。",
    },
  });
}

/** A transaction that sees the hold keeps it from being lifted until it commits. */
export async function billingHeldSince(db: Db): Promise<Date | null> {
  const row = await db
    .selectFrom("serverState")
    .select("value")
    .where("name", "=", NAME)
    .$if(db.isTransaction, (query) => query.forShare())
    .executeTakeFirst();
  return row ? new Date(row.value) : null;
}

export async function liftBillingHold(tx: Db, at: Date): Promise<void> {
  await tx.deleteFrom("serverState").where("name", "=", NAME).execute();
  await clearAlert(tx, { ...CAUSE, at });
}
