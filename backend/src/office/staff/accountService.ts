import { credentialErrors } from "@gym/contract/members/accounts/credentials";
import { commonErrors } from "@gym/contract/platform/errors";
import {
  staffAccountErrors,
  type NewStaff,
  type StaffAccount,
  type StaffChanges,
} from "@gym/contract/office/accounts";
import type { Platform } from "#platform/platform";
import { violates } from "#platform/db/failures";
import { transact } from "#platform/db/transaction";
import { ApiError, found } from "#platform/http/apiError";
import { hashPassword, passwordMatches } from "#platform/security/passwords";
import type { SignInService } from "#platform/security/signInService";
import type { TryService } from "#platform/security/tryService";
import * as repository from "./repository";
import type { StaffRow } from "./repository";
import { staffLimit } from "./service";

const present = (row: StaffRow): StaffAccount => ({
  id: row.id,
  email: row.email,
  name: row.name,
  role: row.role,
  active: row.active,
  version: row.version,
  createdAt: row.createdAt.toISOString(),
});

const isActiveAdmin = ({ role, active }: StaffRow) =>
  role === "admin" && active;

const emailTaken = () =>
  new ApiError(credentialErrors.contact_taken, { field: "email" });

export class StaffAccountService {
  constructor(
    private readonly platform: Platform,
    private readonly signIns: SignInService,
    private readonly tries: TryService,
  ) {}

  async get(id: string): Promise<StaffAccount> {
    return present(
      found(await repository.findActiveStaff(this.platform.db, "id", id)),
    );
  }

  async list(): Promise<StaffAccount[]> {
    return (await repository.listStaff(this.platform.db)).map(present);
  }

  async create({ password, ...fields }: NewStaff): Promise<StaffAccount> {
    const row = await repository.insertStaff(this.platform.db, {
      ...fields,
      passwordHash: await hashPassword(password),
      createdAt: this.platform.clock.now(),
    });
    if (!row) throw emailTaken();
    return present(row);
  }

  /** A new password signs the account out everywhere but on the editor's own device; deactivating does so everywhere. */
  async change(
    id: string,
    { version, password, ...fields }: StaffChanges,
    editorSignInId: string,
  ): Promise<StaffAccount> {
    const passwordHash = password && (await hashPassword(password));
    return transact(this.platform.db, async (tx) => {
      const locked = await repository.lockWithAdmins(tx, id);
      const before = found(locked.find((row) => row.id === id));
      if (version !== undefined && version !== before.version)
        throw new ApiError(commonErrors.edit_conflict);
      const row = await repository
        .updateStaff(tx, id, { ...fields, passwordHash })
        .catch((error: unknown) => {
          throw violates(error, "uq_staff_user_email") ? emailTaken() : error;
        });
      const others = locked.filter((other) => other !== before);
      if (![row, ...others].some(isActiveAdmin))
        throw new ApiError(staffAccountErrors.last_admin);
      if (!row.active) await this.signIns.revoke(tx, id);
      if (password) {
        await this.signIns.revoke(tx, id, { except: editorSignInId });
        await this.tries.forget(tx, staffLimit(row.email));
      }
      return present(row);
    });
  }

  async changeOwnPassword(
    { staffId, signInId }: { staffId: string; signInId: string },
    { password, newPassword }: { password: string; newPassword: string },
  ): Promise<void> {
    const row = found(
      await repository.findActiveStaff(this.platform.db, "id", staffId),
    );
    const proven = await this.tries.countingFailures(
      [staffLimit(row.email)],
      async () => (await passwordMatches(row.passwordHash, password)) || null,
    );
    if (!proven)
      throw new ApiError(credentialErrors.wrong_password, {
        field: "password",
      });
    await this.change(staffId, { password: newPassword }, signInId);
  }
}
