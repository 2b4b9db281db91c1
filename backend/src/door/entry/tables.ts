import type { Direction, ScanReason } from "@gym/contract/door/entry/scan";
import type { VisitEnding } from "@gym/contract/door/entry/visit";
import type { Generated } from "kysely";

declare module "#platform/db/tables" {
  interface Tables {
    entryToken: {
      memberId: string;
      nonce: string;
      issuedAt: Date;
      used: boolean;
      lastScanAt: Date | null;
      lastDirection: Direction | null;
    };
    gateScan: { key: string; reason: ScanReason; expiresAt: Date };
    visit: {
      id: Generated<string>;
      memberId: string;
      locationId: string;
      entryAt: Date;
      /** A row may still be open past its four hours, until the sweep comes. */
      exitAt: Date | null;
      closedBy: VisitEnding | null;
    };
  }
}
