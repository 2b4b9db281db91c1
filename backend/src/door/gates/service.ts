import { SECOND } from "@gym/contract/platform/durations";
import type { GateIdentity } from "@gym/contract/door/entry/scan";
import type { Gate } from "@gym/contract/office/gates";
import type { Platform } from "#platform/platform";
import { found } from "#platform/http/apiError";
import type { Callers } from "#platform/http/api";
import type { LocationDirectory } from "#gyms";
import { digest, randomSecret } from "#platform/security/secrets";
import { isoOrNull } from "#platform/time/iso";
import * as repository from "./repository";
import type { GateRow } from "./repository";

/** A busy gate's row is written this often, not at every scan. */
const SAVE_EVERY = 20 * SECOND;

export type GateCaller = Callers["gate"];

const later = (a: Date | null, b: Date | null) =>
  a && b && b > a ? b : (a ?? b);

const inNewPeriod = (last: Date | null, now: Date) =>
  !last ||
  Math.floor(Number(last) / SAVE_EVERY) < Math.floor(Number(now) / SAVE_EVERY);

const presentGate = (row: GateRow): Gate => ({
  id: row.id,
  locationId: row.locationId,
  name: row.name,
  createdAt: row.createdAt.toISOString(),
  lastHeardAt: isoOrNull(row.lastHeardAt),
  lastCountedAt: isoOrNull(row.lastCountedAt),
  revokedAt: isoOrNull(row.revokedAt),
});

/** Every gate, in memory: its key, and when it last gave a sign of life. */
export class GateService {
  /** Its keys are gates' ids. */
  readonly topic;
  private readonly byId = new Map<string, GateRow>();
  private readonly byKeyHash = new Map<string, GateRow>();
  private readonly byLocation = new Map<string, GateRow[]>();

  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
  ) {
    this.topic = platform.memory.topic("gate", {
      load: (ids) => this.load(ids && ["id", ids]),
    });
  }

  async create(
    locationId: string,
    name: string,
    key = randomSecret(),
  ): Promise<{ id: string; key: string }> {
    await this.directory.require(locationId);
    const row = await repository.insertGate(this.platform.db, {
      locationId,
      name,
      keyHash: digest(key),
      createdAt: this.platform.clock.now(),
    });
    this.announce(row);
    return { id: row.id, key };
  }

  async revoke(id: string): Promise<Gate> {
    const { db, clock } = this.platform;
    const row = found(await repository.revokeGate(db, id, clock.now()));
    return presentGate(this.announce(row));
  }

  /** A gate just made by another process is fetched. */
  async identify(key: string): Promise<GateCaller | null> {
    const keyHash = digest(key);
    if (!this.byKeyHash.has(keyHash)) await this.load(["keyHash", [keyHash]]);
    const gate = this.byKeyHash.get(keyHash);
    if (!gate || gate.revokedAt) return null;
    return { gateId: gate.id, locationId: gate.locationId };
  }

  async describe({ gateId, locationId }: GateCaller): Promise<GateIdentity> {
    return {
      id: gateId,
      name: found(this.byId.get(gateId)).name,
      locationId,
      locationName: (await this.directory.require(locationId)).name,
    };
  }

  /** Revoked ones too. */
  async list(locationId: string): Promise<Gate[]> {
    await this.directory.require(locationId);
    await this.load(["locationId", [locationId]]);
    return (this.byLocation.get(locationId) ?? []).map(presentGate);
  }

  /** A gym's gates that are not revoked, oldest first. */
  liveAt(locationId: string): Readonly<GateRow>[] {
    return (this.byLocation.get(locationId) ?? []).filter(
      (gate) => !gate.revokedAt,
    );
  }

  gymsOf(gateIds: string[]): string[] {
    return gateIds.flatMap((id) => this.byId.get(id)?.locationId ?? []);
  }

  async noteHeartbeat(gateId: string, now: Date): Promise<void> {
    await this.save({ gateId, heard: now, heartbeat: now, counted: null });
  }

  /** Never fails: the scan has been decided, and its answer must reach the door. */
  async noteScan(gateId: string, now: Date, counted: boolean): Promise<void> {
    const gate = this.byId.get(gateId);
    if (!gate) return;
    const due = inNewPeriod(
      counted ? gate.lastCountedAt : gate.lastHeardAt,
      now,
    );
    gate.lastHeardAt = later(gate.lastHeardAt, now);
    if (counted) gate.lastCountedAt = later(gate.lastCountedAt, now);
    if (!due) return;
    await this.save({
      gateId,
      heard: now,
      heartbeat: null,
      counted: gate.lastCountedAt,
    }).catch((error: unknown) =>
      this.platform.log.warn(
        { err: error },
        "A gate's last scan was not saved",
      ),
    );
  }

  private async save(signs: repository.Signs): Promise<void> {
    const row = await repository.saveSigns(this.platform.urgentDb, signs);
    if (row) this.announce(row);
  }

  private async load(
    filter?: Parameters<typeof repository.loadGates>[1],
  ): Promise<void> {
    for (const row of await repository.loadGates(this.platform.db, filter))
      this.keep(row);
  }

  private announce(row: GateRow): GateRow {
    const gate = this.keep(row);
    this.topic.changed(gate.id);
    return gate;
  }

  /** A gate's times only move forward, so rows may be taken in any order. */
  private keep(row: GateRow): GateRow {
    const gate = this.byId.get(row.id) ?? this.add(row);
    gate.lastHeardAt = later(gate.lastHeardAt, row.lastHeardAt);
    gate.lastHeartbeatAt = later(gate.lastHeartbeatAt, row.lastHeartbeatAt);
    gate.lastCountedAt = later(gate.lastCountedAt, row.lastCountedAt);
    gate.revokedAt ??= row.revokedAt;
    return gate;
  }

  private add(row: GateRow): GateRow {
    this.byId.set(row.id, row);
    this.byKeyHash.set(row.keyHash, row);
    this.byLocation.set(row.locationId, [
      ...(this.byLocation.get(row.locationId) ?? []),
      row,
    ]);
    return row;
  }
}
