import { HEARTBEAT_EVERY } from "@gym/contract/door/entry/scan";
import {
  LOCK_ANSWERS_WITHIN,
  type LockReport,
} from "@gym/contract/door/program";
import { unlockErrors } from "@gym/contract/office/unlock";
import { SECOND } from "@gym/contract/platform/durations";
import { setTimeout as sleep } from "node:timers/promises";
import { clearAlert, raiseAlert } from "#platform/alerts/alerts";
import { ApiError, found } from "#platform/http/apiError";
import type { Platform } from "#platform/platform";
import { after } from "#platform/time/clock";
import type { GateCaller, GateService } from "../gates/service";
import * as repository from "./repository";
import type { UnlockState } from "./tables";

/** An unlock that the door has not taken by then is withdrawn. */
const TAKEN_WITHIN = 3 * SECOND;
const REPORTED_WITHIN = LOCK_ANSWERS_WITHIN + 2 * SECOND;
const LOOK_EVERY = 50;
/** A door that was last heard before this is not waited for. */
const GIVEN_UP_AFTER = 10 * HEARTBEAT_EVERY;

/** Opens doors from afar, and hears from them whether their locks work. */
export class LockService {
  /** Its keys are the ids of gates that staff want opened. The door's stream may be held by another process. */
  readonly topic;

  constructor(
    private readonly platform: Platform,
    private readonly gates: GateService,
  ) {
    this.topic = platform.memory.topic("unlock");
  }

  async unlock(gateId: string) {
    const { db, clock } = this.platform;
    const locationId = found(this.gates.gymsOf([gateId])[0]);
    const now = clock.now();
    const heardAt = this.gates
      .liveAt(locationId)
      .find(({ id }) => id === gateId)?.lastHeardAt;
    if (!heardAt || heardAt < after(now, -GIVEN_UP_AFTER))
      throw new ApiError(unlockErrors.gate_offline);

    const expiresAt = after(now, TAKEN_WITHIN);
    const id = await repository.insertUnlock(db, gateId, expiresAt);
    this.topic.changed(gateId);
    await this.waitWhile(id, "asked", TAKEN_WITHIN);
    if (await repository.deleteUnlock(db, id, "asked"))
      throw new ApiError(unlockErrors.gate_offline);
    const outcome = await this.waitWhile(id, "taken", REPORTED_WITHIN);
    await repository.deleteUnlock(db, id);
    if (outcome === "failed") throw new ApiError(unlockErrors.lock_failed);
    if (outcome !== "worked")
      throw new ApiError(unlockErrors.unlock_unconfirmed);
    return this.gates.describe({ gateId, locationId });
  }

  takeUnlocks({ gateId }: GateCaller): Promise<string[]> {
    const { db, clock } = this.platform;
    return repository.takeUnlocks(db, gateId, clock.now());
  }

  async report(gate: GateCaller, { worked, unlockIds }: LockReport) {
    const { db } = this.platform;
    await (worked ? this.clearAlert(gate.gateId) : this.raiseAlert(gate));
    if (unlockIds.length === 0) return;
    const state = worked ? "worked" : "failed";
    await repository.settleUnlocks(db, gate.gateId, unlockIds, state);
  }

  clearAlert(gateId: string): Promise<void> {
    const { db, clock } = this.platform;
    const at = clock.now();
    return clearAlert(db, { kind: "lock_failed", subject: gateId, at });
  }

  private async raiseAlert(gate: GateCaller): Promise<void> {
    const { name, locationName } = await this.gates.describe(gate);
    await raiseAlert(this.platform.db, {
      kind: "lock_failed",
      subject: gate.gateId,
      locationId: gate.locationId,
      at: this.platform.clock.now(),
      text: {
        en: `The lock of ${name} at ${locationName} does not answer, so members cannot get in.`,
        ja: `${locationName}の${name}の錠が応答しません。会員が入館できない状態です。`,
      },
    });
  }

  private async waitWhile(id: string, state: UnlockState, limit: number) {
    const end = performance.now() + limit;
    for (;;) {
      await sleep(LOOK_EVERY);
      const current = await repository.stateOfUnlock(this.platform.db, id);
      if (current !== state || performance.now() > end) return current;
    }
  }
}
