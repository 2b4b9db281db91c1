import type { Generated } from "kysely";

export interface LogKey {
  memberId: string;
  id: string;
}

/** What the table of every log has. Its primary key is (member_id, id). */
export interface LogColumns {
  memberId: string;
  /** Chosen by the phone. */
  id: string;
  /** The day on the phone's calendar when the log was made. */
  date: string;
  arrival: Generated<number>;
  /** When it first reached the server, which decides whether it counts toward a challenge. */
  receivedAt: Date;
  deletedAt: Date | null;
}
