import type { Generated } from "kysely";

declare module "#platform/db/tables" {
  interface Tables {
    alertMessage: {
      id: Generated<string>;
      alertId: string;
      channel: "email" | "text";
      recipient: string;
      sendAt: Date;
      tries: Generated<number>;
    };
  }
}
