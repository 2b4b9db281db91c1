import type { Direction, ScanReason } from "@gym/contract/door/entry/scan";
import type { VisitEnding } from "@gym/contract/door/entry/visit";
import type { Generated } from "kysely";

declare module "#platform/db/tables" {
  interface Tables {
    entryToken: {
      memberId: string;
      /** The id of the newest code. */
      nonce: string;
      issuedAt: Date;
      used: boolean;
      /** The id of an unused code that is spared while the newest may not have reached the phone. */
      keptNonce: string | null;
      keptIssuedAt: Date | null;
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
      lateExitAt: Date | null;
      /** Of the entry scan. */
      gateId: string | null;
      codeId: string | null;
    };
    exitScan: {
      id: Generated<string>;
      memberId: string;
      locationId: string;
      gateId: string;
      codeId: string;
      scannedAt: Date;
    };
  }
}
