import { commonErrors } from "@gym/contract/core/errors";
import {
  catalogueErrors,
  MOST_CATALOGUE_ROWS,
  type MachineFields,
  type ProgramFields,
} from "@gym/contract/staff/catalogue";
import type { Platform } from "../app/platform";
import { violates } from "../db/failures";
import type { Db } from "../db/tables";
import { transact } from "../db/transaction";
import { ApiError, found, invalidField } from "../http/apiError";
import * as repository from "./repository";
import type { VideoService } from "./videoService";

const ITEM_NEEDS_MACHINE = "fk_program_item_machine";
const NO_SUCH_MACHINE = {
  en: "One of these machines does not exist.",
  ja: "存在しないマシンが含まれています。",
};
const NO_SUCH_VIDEO = {
  en: "Upload the video first.",
  ja: "先に動画をアップロードしてください。",
};

type Changes<Fields> = Partial<Fields> & { version?: number };

async function assertRoom(db: Db, table: repository.CatalogueTable) {
  if ((await repository.countRows(db, table)) >= MOST_CATALOGUE_ROWS)
    throw new ApiError(catalogueErrors.catalogue_full);
}

async function beginChange(
  tx: Db,
  table: repository.CatalogueTable,
  id: string,
  seen: number | undefined,
) {
  const version = found(await repository.takeVersion(tx, table, id));
  if (seen !== undefined && seen !== version)
    throw new ApiError(commonErrors.edit_conflict);
}

/** Staff's changes to the machines and programs. */
export class CatalogueEditingService {
  private readonly db: Db;

  constructor(
    platform: Platform,
    private readonly videos: VideoService,
  ) {
    this.db = platform.db;
  }

  machines() {
    return repository.listMachines(this.db);
  }

  programs() {
    return repository.listPrograms(this.db);
  }

  async addMachine(fields: MachineFields) {
    await this.assertVideo(fields);
    await assertRoom(this.db, "machine");
    return repository.insertMachine(this.db, fields);
  }

  async changeMachine(
    id: string,
    { version, ...changes }: Changes<MachineFields>,
  ) {
    await this.assertVideo(changes);
    return transact(this.db, async (tx) => {
      await beginChange(tx, "machine", id, version);
      return repository.updateMachine(tx, id, changes);
    });
  }

  addProgram(fields: ProgramFields) {
    return this.writeProgram(async (tx) => {
      await assertRoom(tx, "program");
      return repository.insertProgram(tx, fields);
    });
  }

  changeProgram(id: string, { version, ...changes }: Changes<ProgramFields>) {
    return this.writeProgram(async (tx) => {
      await beginChange(tx, "program", id, version);
      await repository.updateProgram(tx, id, changes);
      return id;
    });
  }

  async remove(table: repository.CatalogueTable, id: string): Promise<void> {
    try {
      found(await repository.deleteRow(this.db, table, id));
    } catch (error) {
      throw violates(error, ITEM_NEEDS_MACHINE)
        ? new ApiError(catalogueErrors.machine_in_use)
        : error;
    }
  }

  private async writeProgram(write: (tx: Db) => Promise<string>) {
    try {
      return await transact(this.db, async (tx) =>
        repository.readProgram(tx, await write(tx)),
      );
    } catch (error) {
      throw violates(error, ITEM_NEEDS_MACHINE)
        ? invalidField("items", NO_SUCH_MACHINE)
        : error;
    }
  }

  private async assertVideo({ videoUrl }: Partial<MachineFields>) {
    if (videoUrl && !(await this.videos.folderOf(videoUrl)))
      throw invalidField("videoUrl", NO_SUCH_VIDEO);
  }
}
