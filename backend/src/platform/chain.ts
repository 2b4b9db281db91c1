import {
  DEFAULT_EMERGENCY_NUMBER,
  type ChainProfile,
} from "@gym/contract/platform/chainProfile";
import { createHash } from "node:crypto";
import { readState, saveState } from "./db/serverState";
import type { Db } from "./db/tables";
import { afterCommit } from "./db/transaction";
import type { Foundation } from "./platform";

const STATE_NAME = "chain profile";
export const LOGO_STATE_NAME = "chain logo";

/** Its address changes with the picture, so that browsers and phones may keep it. */
function logoOf(base64?: string) {
  if (!base64) return null;
  const hash = createHash("sha256").update(base64).digest("hex").slice(0, 12);
  return { png: Buffer.from(base64, "base64"), url: `/logo?v=${hash}` };
}

/** The settings that staff edit in the back office, in memory. */
export class Chain {
  profile: ChainProfile;
  logo: ReturnType<typeof logoOf> = null;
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

  /** Whether the chain has a name of its own, and all that the legal pages must state. A small business may have no tax number. */
  get isComplete(): boolean {
    const { taxRegistrationNumber, ...needed } = this.profile;
    return (
      needed.name !== this.defaults.name && Object.values(needed).every(Boolean)
    );
  }

  async save(tx: Db, profile: ChainProfile): Promise<void> {
    await saveState(tx, STATE_NAME, JSON.stringify(profile));
    afterCommit(tx, () => (this.profile = profile));
    this.topic.changed(undefined, tx);
  }

  async saveLogo(tx: Db, png: Buffer | null): Promise<void> {
    const base64 = png?.toString("base64") ?? "";
    await saveState(tx, LOGO_STATE_NAME, base64);
    afterCommit(tx, () => (this.logo = logoOf(base64)));
    this.topic.changed(undefined, tx);
  }

  private async load(db: Db): Promise<void> {
    const saved = (await readState(db, STATE_NAME)) ?? "{}";
    this.profile = { ...this.defaults, ...JSON.parse(saved) } as ChainProfile;
    this.logo = logoOf(await readState(db, LOGO_STATE_NAME));
  }
}
