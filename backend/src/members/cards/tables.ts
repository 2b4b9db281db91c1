import type { Generated } from "kysely";

declare module "#platform/db/tables" {
  interface Tables {
    cardPage: {
      key: string;
      memberId: string;
      appScheme: string | null;
      isOpen: Generated<boolean>;
      cardToken: string | null;
      expiresAt: Date;
    };
    cardToForget: { memberId: string; cardRef: string | null; dueAt: Date };
  }
}
