import {
  CAUTIONED_TYPES,
  type Caution,
  type CautionedType,
  type CautionReading,
} from "@gym/contract/booking/cautions";
import { commonErrors } from "@gym/contract/platform/errors";
import { isDeepStrictEqual } from "node:util";
import type { Db } from "#platform/db/tables";
import { ApiError, found } from "#platform/http/apiError";
import type { Platform } from "#platform/platform";
import * as repository from "./repository";
import { SHIPPED_CAUTIONS } from "./shipped";

interface Use {
  memberId: string;
  type: string;
}

const isCautioned = ({ type }: Use) =>
  CAUTIONED_TYPES.some((each) => each === type);

const covers =
  (caution: Caution) => (reading: Pick<CautionReading, "type" | "version">) =>
    reading.type === caution.type && reading.version >= caution.version;

/** The safety notes, and who has read which wording. Reading is recorded and never required, so that no booking fails for it. */
export class CautionService {
  constructor(private readonly platform: Platform) {}

  async list(db = this.platform.db): Promise<Caution[]> {
    const edited = await repository.editedCautions(db);
    return CAUTIONED_TYPES.map(
      (type) =>
        edited.find((row) => row.type === type) ?? {
          type,
          texts: SHIPPED_CAUTIONS[type],
          version: 0,
        },
    );
  }

  /** `version` is the one that the editor saw. The same wording again changes nothing. */
  async change({ type, texts, version }: Caution): Promise<Caution> {
    const current = await this.current(type);
    if (isDeepStrictEqual(texts, current.texts)) return current;
    const next = { type, texts, version: version + 1 };
    if (
      version !== current.version ||
      !(await repository.saveCaution(this.platform.db, next))
    )
      throw new ApiError(commonErrors.edit_conflict);
    return next;
  }

  async unread(memberId: string): Promise<Caution[]> {
    const cautions = await this.list();
    const readings = await this.readings(memberId);
    return cautions.filter((caution) => !readings.some(covers(caution)));
  }

  /** Gives, for any of these uses, the safety note that its member has yet to read. */
  async unreadFor(db: Db, uses: Use[]) {
    const memberIds = uses.filter(isCautioned).map(({ memberId }) => memberId);
    const cautions = memberIds.length > 0 ? await this.list(db) : [];
    const readings =
      memberIds.length > 0 ? await repository.readingsOf(db, memberIds) : [];
    return ({ memberId, type }: Use) => {
      const caution = cautions.find((each) => each.type === type);
      const own = readings.filter((reading) => reading.memberId === memberId);
      return caution && !own.some(covers(caution)) ? caution.texts : undefined;
    };
  }

  async markRead(
    memberId: string,
    type: CautionedType,
    version: number,
  ): Promise<void> {
    const { db, clock } = this.platform;
    if (version > (await this.current(type)).version)
      throw new ApiError(commonErrors.not_found);
    await repository.saveReading(db, {
      memberId,
      type,
      version,
      readAt: clock.now(),
    });
  }

  async readings(memberId: string): Promise<CautionReading[]> {
    const rows = await repository.readingsOf(this.platform.db, [memberId]);
    return rows.map(({ type, version, readAt }) => ({
      type,
      version,
      readAt: readAt.toISOString(),
    }));
  }

  erase(tx: Db, memberId: string): Promise<void> {
    return repository.deleteReadingsOf(tx, memberId);
  }

  private async current(type: CautionedType): Promise<Caution> {
    return found((await this.list()).find((caution) => caution.type === type));
  }
}
