import type { Wording } from "@gym/contract/platform/language";
import type {
  ChallengeKind,
  Ticket,
} from "@gym/contract/habits/rewards/rewards";
import type { ChallengeFields } from "@gym/contract/office/rewards";
import type { Generated } from "kysely";
import type { Json } from "#platform/db/tables";
import type { EditedColumns } from "../editedRows";

export type ChallengeRow = ChallengeFields & { id: string; version: number };

declare module "#platform/db/tables" {
  interface Tables {
    challenge: EditedColumns & {
      kind: ChallengeKind;
      title: Wording;
      target: number;
      active: boolean;
    };
    prize: EditedColumns & {
      name: Wording;
      claim: Wording;
      isPrize: boolean;
      stock: number;
      weight: number;
      winsSinceEdit: Generated<number>;
    };
    challengeLineup: { lastDate: string; challenges: Json<ChallengeRow[]> };
    ticket: {
      id: Generated<string>;
      position: Generated<number>;
      memberId: string;
      earnedFor: Ticket["earnedFor"];
      date: string;
      slot: number | null;
      challengeId: string | null;
      logIds: string[];
      earnedAt: Date;
      drawnAt: Date | null;
      prizeId: string | null;
      prize: { name: Wording; claim: Wording } | null;
      claimCode: string | null;
      handedOverAt: Date | null;
    };
    player: {
      memberId: string;
      judgedThrough: string | null;
      position: Generated<number>;
      lastRollDate: string | null;
      lastDice: number | null;
      lapTicketId: string | null;
    };
  }
}
