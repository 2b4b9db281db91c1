import type { Language } from "@gym/contract/platform/language";
import { BOOKABLE_TYPES, type GymLocation } from "@gym/contract/gyms/location";
import type { ImportedGym, ImportResult } from "@gym/contract/office/gymImport";
import { locationAdminErrors } from "@gym/contract/office/locations";
import { isDeepStrictEqual } from "node:util";
import type { Platform } from "#platform/platform";
import type { Db } from "#platform/db/tables";
import { transact } from "#platform/db/transaction";
import { ApiError } from "#platform/http/apiError";
import type { LocationDirectory } from "../locations/directoryService";
import type { LocationService } from "../locations/service";
import { cellsOf, GymRowReader } from "./gymRows";
import { readSheet, writeSheet } from "./sheet";

interface ImportOptions {
  encoding: string;
  language: Language;
  dryRun?: boolean;
  confirm?: boolean;
}

/** Ends a transaction without keeping it. */
class Rehearsal extends Error {}

export class GymFileService {
  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly locations: LocationService,
  ) {}

  async export(): Promise<string> {
    await this.directory.reload();
    return writeSheet(
      this.directory.all().map((gym) => ({
        ...cellsOf(gym),
        facilities: gym.facilities.map(({ type }) => type).join(" "),
      })),
    );
  }

  async import(
    bytes: Buffer,
    { encoding, language, dryRun, confirm }: ImportOptions,
  ): Promise<ImportResult> {
    const sheet = readSheet(bytes, encoding);
    await this.directory.reload();
    const gymsByCode = new Map(
      this.directory.all().map((gym) => [gym.code, gym]),
    );
    const rows = new GymRowReader(sheet, gymsByCode, language).read();

    let count = 0;
    await transact(this.platform.db, async (tx) => {
      for (const row of rows) {
        const gym = gymsByCode.get(row.code);
        if (gym)
          count += await this.update(tx, gym, row, !dryRun && confirm === true);
      }
      if (dryRun) throw new Rehearsal();
      if (count > 0)
        throw new ApiError(locationAdminErrors.bookings_affected, {
          values: { count },
          facts: { count },
        });
      for (const row of rows)
        await this.addBooths(
          tx,
          gymsByCode.get(row.code) ??
            (await this.locations.create(row, { db: tx })),
          row,
        );
    }).catch((error: unknown) => {
      if (!(error instanceof Rehearsal)) throw error;
    });

    const updated = rows.filter(({ code }) => gymsByCode.has(code)).length;
    return {
      created: rows.length - updated,
      updated,
      bookingsAffected: count,
      rows,
    };
  }

  /** Returns how many bookings stand in the way, so that staff hear the whole file's total at once. */
  private async update(
    tx: Db,
    gym: GymLocation,
    row: ImportedGym,
    confirm: boolean,
  ): Promise<number> {
    if (isDeepStrictEqual(cellsOf(gym), cellsOf(row))) return 0;
    const { facilities: _booths, notes: _notes, ...fields } = row;
    try {
      await this.locations.change(gym.id, fields, { db: tx, confirm });
      return 0;
    } catch (error) {
      if (
        error instanceof ApiError &&
        error.kind === locationAdminErrors.bookings_affected
      )
        return Number(error.details.facts?.count);
      throw error;
    }
  }

  private async addBooths(
    tx: Db,
    gym: GymLocation,
    { facilities }: ImportedGym,
  ): Promise<void> {
    for (const type of BOOKABLE_TYPES) {
      const wanted = facilities.filter((listed) => listed === type).length;
      for (
        let made = gym.facilities.filter(
          (facility) => facility.type === type,
        ).length;
        made < wanted;
        made++
      ) {
        const name = `Booth ${made < 26 ? String.fromCharCode("A".charCodeAt(0) + made) : made + 1}`;
        await this.locations.addFacility(
          { locationId: gym.id, type, name, slotMinutes: 30 },
          { db: tx },
        );
      }
    }
  }
}
