import {
  STREAM_SPEAKS_EVERY,
  type DoorEvent,
  type DoorRules,
} from "@gym/contract/door/program";
import type { LocationDirectory } from "#gyms";
import type { Keys } from "#platform/memory/topic";
import type { Platform } from "#platform/platform";
import { publicKeyOf, signingKeyOf } from "../entry/codeKeys";
import type { GateCaller, GateService } from "../gates/service";
import type { LockService } from "./lockService";

type Send = (event: DoorEvent) => void;

/** Gives the programs at the doors their rules, and tells each when it has something to fetch. */
export class DoorProgramService {
  private readonly codeKeys: string[];
  /** By the id of the gate, and by that of its gym. */
  private readonly listeners = new Map<string, Map<Send, GateCaller>>();

  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly gates: GateService,
    locks: LockService,
  ) {
    // The next key is given out ahead, so that a door that is offline on the day of the change knows it.
    this.codeKeys = [platform.secret, platform.settings.NEXT_SECRET]
      .filter((secret) => secret !== undefined)
      .map((secret) => publicKeyOf(signingKeyOf(secret)));
    locks.topic.onChange((ids) => this.tell(ids, "unlock_asked"));
    directory.topic.onChange((ids) => this.tell(ids, "rules_changed"));
    gates.topic.onChange((ids) =>
      this.tell(ids, "rules_changed", (gate) => this.isRevoked(gate)),
    );
  }

  async rulesFor(gate: GateCaller): Promise<DoorRules> {
    const { timeZone, openHours, closedDates } = await this.directory.require(
      gate.locationId,
    );
    const { name, helpPhone } = this.platform.chain.profile;
    return {
      gate: await this.gates.describe(gate),
      schedule: { timeZone, openHours, closedDates },
      codeKeys: this.codeKeys,
      chainName: name,
      helpPhone: helpPhone || null,
    };
  }

  /** Returns the way to stop. */
  listen(gate: GateCaller, send: Send): () => void {
    const groups = [gate.gateId, gate.locationId].map((id) => {
      const group = this.listeners.get(id) ?? new Map<Send, GateCaller>();
      this.listeners.set(id, group.set(send, gate));
      return group;
    });
    const sayAlive = () => send({ type: "alive" });
    const timer = setInterval(sayAlive, STREAM_SPEAKS_EVERY);
    sayAlive();
    return () => {
      clearInterval(timer);
      for (const group of groups) group.delete(send);
    };
  }

  /** A change with no ids is left to each door's own asking, once a minute. */
  private tell(
    ids: Keys,
    type: DoorEvent["type"],
    concerns: (gate: GateCaller) => boolean = () => true,
  ): void {
    for (const id of ids ?? [])
      for (const [send, gate] of this.listeners.get(id) ?? [])
        if (concerns(gate)) send({ type });
  }

  private isRevoked({ gateId, locationId }: GateCaller): boolean {
    return !this.gates.liveAt(locationId).some(({ id }) => id === gateId);
  }
}
