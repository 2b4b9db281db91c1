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
import { lockLocations } from "../locations/repository";
import type { LocationService } from "../locations/service";
import { cellsOf, GymRowReader } from "./gymRows";
import { readSheet, writeSheet } from "./sheet";

interface ImportOptions {
  encoding: string;
  language: Language;
  dryRun?: boolean;
  confirm?: boolean;
}

/** The booths that a row lists beyond those that the gym has. */
const missingBooths = (gym: GymLocation, { facilities }: ImportedGym) =>
  BOOKABLE_TYPES.flatMap((type) => {
    const made = gym.facilities.filter((booth) => booth.type === type).length;
    const names = facilities.filter((listed) => listed === type).map(boothName);
    return names.slice(made).map((name) => ({ type, name }));
  });

const boothName = (_type: string, n: number) =>
  `Booth ${n < 26 ? String.fromCharCode("A".charCodeAt(0) + n) : n + 1}`;

const hasNewCells = (gym: GymLocation, row: ImportedGym) =>
  !isDeepStrictEqual(cellsOf(gym), cellsOf(row));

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

    const editedIds = rows.flatMap((row) => {
      const gym = gymsByCode.get(row.code);
      if (!gym) return [];
      return hasNewCells(gym, row) || missingBooths(gym, row)[0] ? gym.id : [];
    });
    let count = 0;
    await transact(this.platform.db, async (tx) => {
      // Gyms are locked together, and before anything that an edit locks for their bookings.
      await lockLocations(tx, editedIds);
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
      for (const row of rows) {
        const gym =
          gymsByCode.get(row.code) ??
          (await this.locations.create(row, { db: tx }));
        // A file never removes a booth.
        for (const booth of missingBooths(gym, row))
          await this.locations.addFacility(
            { locationId: gym.id, ...booth, slotMinutes: 30 },
            { db: tx },
          );
      }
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
    if (!hasNewCells(gym, row)) return 0;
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
}
