import type { AffectedBooking } from "@gym/contract/office/affectedBookings";
import { GYM_COLUMNS, type ImportResult } from "@gym/contract/office/gymImport";
import { locationAdminErrors } from "@gym/contract/office/locations";
import pLimit from "p-limit";
import type { Platform } from "#platform/platform";
import { transact } from "#platform/db/transaction";
import { pacer } from "#platform/files/pace";
import { writeSheet } from "#platform/files/sheet";
import type { Upload } from "#platform/files/upload";
import { ApiError } from "#platform/http/apiError";
import { assertAgreed } from "../locations/affectedBookings";
import type { LocationDirectory } from "../locations/directoryService";
import type { LocationService } from "../locations/service";
import { readGyms } from "./gymRows";
import { cellsOfGym, planFor, type Plan } from "./plan";

type Agreement = Parameters<typeof assertAgreed>[1];

const JUST_BOOKED = {
  en: "This gym was left as it was, since a booking that the change would cancel was made during the import. Import the file again.",
  ja: "インポート中に、この変更でキャンセルされる予約が入ったため、この店舗は変更していません。もう一度インポートしてください。",
};

/** Ends a transaction without keeping it. */
class Rehearsal extends Error {}

function bookingsInTheWay(error: unknown): AffectedBooking[] {
  if (error instanceof Rehearsal) return [];
  if (
    error instanceof ApiError &&
    error.kind === locationAdminErrors.bookings_affected
  )
    return error.details.facts?.bookings as AffectedBooking[];
  throw error;
}

const hasWork = ({ gym, differences }: Plan) => !gym || differences.length > 0;

function summarise(
  rows: ImportResult["rows"],
  plans: Plan[],
  bookings: AffectedBooking[],
): ImportResult {
  const changes = plans.flatMap(({ gym, differences }) =>
    gym ? { code: gym.code, fields: differences } : [],
  );
  return {
    created: plans.length - changes.length,
    updated: changes.length,
    changes,
    bookingsAffected: bookings.length,
    bookings,
    rows,
  };
}

/** A file is checked whole, and then written a gym at a time, since a gym's door waits while the gym is locked. */
export class GymFileService {
  private readonly oneAtATime = pLimit(1);

  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
    private readonly locations: LocationService,
  ) {}

  async export(): Promise<string> {
    await this.directory.reload();
    return writeSheet(GYM_COLUMNS, this.directory.all().map(cellsOfGym));
  }

  import(
    upload: Upload,
    { dryRun, ...agreement }: Agreement & { dryRun?: boolean },
  ): Promise<ImportResult> {
    return this.oneAtATime(async () => {
      const pace = pacer();
      await this.directory.reload();
      const gyms = this.directory.all();
      const gymsByCode = new Map(gyms.map((gym) => [gym.code, gym]));
      const rows = await readGyms(upload, gyms);
      const plans: Plan[] = [];
      const bookings: AffectedBooking[] = [];
      for (const row of rows) {
        const plan = planFor(row, gymsByCode.get(row.code));
        if (hasWork(plan)) plans.push(plan);
        bookings.push(...(await this.rehearse(plan)));
        await pace();
      }
      if (dryRun) return summarise(rows, plans, bookings);

      assertAgreed(bookings, agreement);
      const [done, inTheWay]: [Plan[], AffectedBooking[]] = [[], []];
      for (const plan of plans) {
        const late = await this.carryOut(plan, agreement);
        inTheWay.push(...late);
        if (late.length === 0) done.push(plan);
        else plan.row.notes.push(JUST_BOOKED[upload.language]);
        await pace();
      }
      return summarise(rows, done, inTheWay);
    });
  }

  /** The bookings that the change would hit. */
  private async rehearse({ gym, changes }: Plan): Promise<AffectedBooking[]> {
    if (!gym || !(changes.openHours ?? changes.closedDates ?? changes.timeZone))
      return [];
    return transact(this.platform.db, async (db) => {
      await this.locations.change(gym.id, changes, { db });
      throw new Rehearsal();
    }).catch(bookingsInTheWay);
  }

  /** Answers with the bookings that stopped it, if any have been made since the rehearsal. */
  private carryOut(
    { row, gym, changes, newBooths }: Plan,
    agreement: Agreement,
  ): Promise<AffectedBooking[]> {
    return transact(this.platform.db, async (db) => {
      const { id } = gym ?? (await this.locations.create(row, { db }));
      if (Object.keys(changes).length > 0)
        await this.locations.change(id, changes, { db, ...agreement });
      for (const booth of newBooths)
        await this.locations.addFacility(
          { locationId: id, ...booth, slotMinutes: 30 },
          { db },
        );
      return [];
    }).catch(bookingsInTheWay);
  }
}
