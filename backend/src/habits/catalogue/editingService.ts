import {
  catalogueErrors,
  type MachineFields,
  type ProgramFields,
} from "@gym/contract/office/catalogue";
import type { Platform } from "#platform/platform";
import { assertRoom, changeRow, removeRow, type Changes } from "../editedRows";
import { violates } from "#platform/db/failures";
import type { Db } from "#platform/db/tables";
import { transact } from "#platform/db/transaction";
import { ApiError, invalidField } from "#platform/http/apiError";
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
    return changeRow(this.db, "machine", id, version, (tx) =>
      repository.updateMachine(tx, id, changes),
    );
  }

  addProgram(fields: ProgramFields) {
    return this.writeProgram(async (tx) => {
      await assertRoom(tx, "program");
      return repository.insertProgram(tx, fields);
    });
  }

  changeProgram(id: string, { version, ...changes }: Changes<ProgramFields>) {
    return this.writeProgram(async (tx) => {
      await changeRow(tx, "program", id, version, () =>
        repository.updateProgram(tx, id, changes),
      );
      return id;
    });
  }

  async remove(table: "machine" | "program", id: string): Promise<void> {
    try {
      await removeRow(this.db, table, id);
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
