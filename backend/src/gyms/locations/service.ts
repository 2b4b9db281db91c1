import { commonErrors } from "@gym/contract/platform/errors";
import type {
  Facility,
  GymLocation,
  LocationFields,
} from "@gym/contract/gyms/location";
import {
  locationAdminErrors,
  type FacilityChanges,
  type NewFacility,
  type NewLocation,
} from "@gym/contract/office/locations";
import type { Platform } from "#platform/platform";
import { violates } from "#platform/db/failures";
import type { Db } from "#platform/db/tables";
import { afterCommit, transact } from "#platform/db/transaction";
import { ApiError, found, invalidField } from "#platform/http/apiError";
import { readableCode } from "#platform/security/secrets";
import type { LocationDirectory } from "./directoryService";
import * as repository from "./repository";

export interface EditOptions {
  /** Go ahead even though bookings will be cancelled. */
  confirm?: boolean;
  /** Limits `confirm` to the bookings that an earlier refusal listed. */
  seen?: string;
  /** The version that the editor saw; the edit is refused if it has moved. */
  version?: number;
  /** A transaction to join. */
  db?: Db;
}

const MACHINES_NEED_NO_BOOKING = {
  en: "Machines need no booking.",
  ja: "マシンは予約の対象にできません。",
};

const MACHINES_STAY = {
  en: "Every gym has machines. Retire the gym instead.",
  ja: "マシンは廃止できません。店舗ごと閉店してください。",
};

function assertBookableFits({
  type,
  bookable,
}: Pick<Facility, "type" | "bookable">): void {
  if (type === "machines" && bookable)
    throw invalidField("bookable", MACHINES_NEED_NO_BOOKING);
}

function refuseTakenCode(error: unknown): never {
  throw violates(error, "uq_location_code")
    ? new ApiError(locationAdminErrors.code_taken, { field: "code" })
    : error;
}

/** Staff's changes to gyms and facilities. */
export class LocationService {
  constructor(
    private readonly platform: Platform,
    private readonly directory: LocationDirectory,
  ) {}

  create(
    fields: NewLocation,
    { db = this.platform.db, simulated = false } = {},
  ): Promise<GymLocation> {
    return transact(db, async (tx) => {
      const code = fields.code ?? `GYM-${readableCode(8)}`;
      this.assertCodeFree(code);
      const locationId = await repository
        .insertLocation(
          tx,
          { address: "", doorNote: "", ...fields, code },
          simulated,
        )
        .catch(refuseTakenCode);
      await repository.insertFacility(tx, {
        locationId,
        type: "machines",
        name: "Machines",
        bookable: false,
        slotMinutes: 30,
      });
      return this.readBack(tx, locationId);
    });
  }

  change(
    id: string,
    changes: Partial<LocationFields>,
    options: EditOptions = {},
  ): Promise<GymLocation> {
    return this.edit(id, options, (tx, location) => {
      if (changes.code && changes.code !== location.code)
        this.assertCodeFree(changes.code, id);
      return repository
        .updateLocation(tx, id, { ...location, ...changes })
        .catch(refuseTakenCode);
    });
  }

  async addFacility(
    fields: NewFacility,
    options: EditOptions = {},
  ): Promise<Facility> {
    const facility = {
      ...fields,
      bookable: fields.bookable ?? fields.type !== "machines",
    };
    assertBookableFits(facility);
    let id = "";
    await this.edit(fields.locationId, options, async (tx) => {
      id = await repository.insertFacility(tx, facility);
    });
    return { id, ...facility };
  }

  async changeFacility(
    id: string,
    changes: FacilityChanges,
    options: EditOptions,
  ): Promise<Facility> {
    const { location } = await this.directory.requireFacility(id);
    const facilityIn = ({ facilities }: GymLocation) =>
      found(facilities.find((facility) => facility.id === id));
    const edited = await this.edit(location.id, options, (tx, current) => {
      const { type, name, bookable, slotMinutes } = {
        ...facilityIn(current),
        ...changes,
      };
      assertBookableFits({ type, bookable });
      return repository.updateFacility(tx, id, { name, bookable, slotMinutes });
    });
    return facilityIn(edited);
  }

  /** Retiring it again changes nothing. */
  async retireFacility(id: string, options: EditOptions): Promise<void> {
    const gymId = await repository.locationIdOfFacility(this.platform.db, id);
    await this.edit(found(gymId), options, (tx, { facilities }) => {
      if (facilities.find((booth) => booth.id === id)?.type === "machines")
        throw invalidField("id", MACHINES_STAY);
      return repository.updateFacility(tx, id, {
        bookable: false,
        retired: true,
      });
    });
  }

  changePhotos(
    id: string,
    change: (photoIds: string[]) => string[],
  ): Promise<GymLocation> {
    return this.edit(id, {}, (tx, { photoIds }) =>
      repository.markLocation(tx, id, { photoIds: change(photoIds) }),
    );
  }

  /** `alongside` runs in the same transaction, unless the gym already was as asked. */
  setRetired(
    id: string,
    retired: boolean,
    options: EditOptions = {},
    alongside?: (tx: Db, gym: GymLocation) => Promise<void>,
  ): Promise<GymLocation> {
    return this.edit(id, options, async (tx, gym) => {
      if (gym.retired === retired) return;
      await repository.markLocation(tx, id, { retired });
      await alongside?.(tx, gym);
    });
  }

  /** Every change to a gym goes through here: lock, write, move the version, and let bookings object. */
  edit(
    id: string,
    options: EditOptions,
    write: (tx: Db, location: GymLocation) => Promise<void>,
  ): Promise<GymLocation> {
    return transact(options.db ?? this.platform.db, async (tx) => {
      await repository.lockLocations(tx, [id]);
      const before = found((await repository.loadLocations(tx, [id]))[0]);
      if (options.version !== undefined && options.version !== before.version)
        throw new ApiError(commonErrors.edit_conflict);
      await write(tx, before);
      await repository.advanceVersion(tx, id);
      const location = await this.readBack(tx, id);
      await this.platform.events.gymEditing.emit(tx, location, options, before);
      return location;
    });
  }

  /** The database's constraint heeds case, since gyms stored earlier may differ by case alone. */
  private assertCodeFree(code: string, ownId?: string): void {
    const wanted = code.toUpperCase();
    const isTaken = this.directory
      .all()
      .some((gym) => gym.id !== ownId && gym.code.toUpperCase() === wanted);
    if (isTaken)
      throw new ApiError(locationAdminErrors.code_taken, { field: "code" });
  }

  private async readBack(tx: Db, id: string): Promise<GymLocation> {
    const location = found((await repository.loadLocations(tx, [id]))[0]);
    afterCommit(tx, () => this.directory.announce(location));
    return location;
  }
}
