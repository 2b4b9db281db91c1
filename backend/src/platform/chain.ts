import {
  DEFAULT_EMERGENCY_NUMBER,
  type ChainProfile,
} from "@gym/contract/platform/chainProfile";
import { saveState } from "./db/serverState";
import type { Db } from "./db/tables";
import { afterCommit } from "./db/transaction";
import type { Foundation } from "./platform";

const STATE_NAME = "chain profile";

/** The settings that staff edit in the back office, in memory. */
export class Chain {
  profile: ChainProfile;
  private readonly defaults: ChainProfile;
  private readonly topic;

  constructor({ db, memory, settings }: Foundation) {
    this.profile = this.defaults = {
      name: "Convenience Store Gym",
      helpPhone: settings.HELP_PHONE ?? "",
      helpEmail: "",
      emergencyNumber: DEFAULT_EMERGENCY_NUMBER,
      companyName: "",
      companyAddress: "",
      representative: "",
      taxRegistrationNumber: "",
    };
    this.topic = memory.topic(STATE_NAME, { load: () => this.load(db) });
  }

  async save(tx: Db, profile: ChainProfile): Promise<void> {
    await saveState(tx, STATE_NAME, JSON.stringify(profile));
    afterCommit(tx, () => (this.profile = profile));
    this.topic.changed(undefined, tx);
  }

  private async load(db: Db): Promise<void> {
    const row = await db
      .selectFrom("serverState")
      .select("value")
      .where("name", "=", STATE_NAME)
      .executeTakeFirst();
    const saved = JSON.parse(row?.value ?? "{}") as Partial<ChainProfile>;
    this.profile = { ...this.defaults, ...saved };
  }
}
