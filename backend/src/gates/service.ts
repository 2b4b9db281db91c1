import type { Platform } from "../app/platform";
import type { Callers } from "../http/api";
import type { LocationDirectory } from "../locations/directoryService";
import { digest, randomSecret } from "../security/secrets";
import * as repository from "./repository";

export class GateService {
  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
  ) {}

  async create(
    locationId: string,
    name: string,
  ): Promise<{ id: string; key: string }> {
    await this.directory.require(locationId);
    const key = randomSecret();
    const id = await repository.insertGate(this.platform.db, {
      locationId,
      name,
      keyHash: digest(key),
      createdAt: this.platform.clock.now(),
    });
    return { id, key };
  }

  async identify(key: string): Promise<Callers["gate"] | null> {
    return (
      (await repository.findLiveGate(this.platform.db, digest(key))) ?? null
    );
  }
}
