import {
  authErrors,
  type TokenPair,
} from "@gym/contract/members/accounts/auth";
import { commonErrors } from "@gym/contract/platform/errors";
import type { StaffRole } from "@gym/contract/office/signIn";
import type { Platform } from "#platform/platform";
import type { Callers } from "#platform/http/api";
import { ApiError } from "#platform/http/apiError";
import type { Client } from "#platform/http/client";
import { hashPassword, passwordMatches } from "#platform/security/passwords";
import type { SignInService } from "#platform/security/signInService";
import {
  accountLimit,
  addressLimit,
  type TryService,
} from "#platform/security/tryService";
import * as repository from "./repository";

const DEFAULT_ADMIN_EMAIL = "admin@gym.example";

export const staffLimit = (email: string) => accountLimit(`staff ${email}`);

export class StaffService {
  constructor(
    private readonly platform: Platform,
    private readonly signIns: SignInService,
    private readonly tries: TryService,
  ) {}

  /** Makes the first admin. Naming a new ADMIN_EMAIL later adds another, which is the way back in after a lockout. */
  async ensureFirstAdmin(
    password: string,
  ): Promise<{ email: string; created: boolean }> {
    const { db, clock, settings } = this.platform;
    const email = settings.ADMIN_EMAIL ?? DEFAULT_ADMIN_EMAIL;
    if (!settings.ADMIN_EMAIL && (await repository.hasStaff(db)))
      return { email, created: false };
    const admin = await repository.insertStaff(db, {
      email,
      name: "Admin",
      role: "admin",
      passwordHash: await hashPassword(password),
      createdAt: clock.now(),
    });
    return { email, created: admin !== undefined };
  }

  async withPassword(email: string, password: string) {
    const staff = await repository.findActiveStaff(
      this.platform.db,
      "email",
      email,
    );
    return (await passwordMatches(staff?.passwordHash, password)) && staff
      ? staff
      : null;
  }

  async logIn(
    email: string,
    password: string,
    client: Client,
  ): Promise<TokenPair> {
    const limits = [staffLimit(email), addressLimit(client.address)];
    const staff = await this.tries.countingFailures(limits, () =>
      this.withPassword(email, password),
    );
    if (!staff) throw new ApiError(authErrors.wrong_credentials);
    return this.signIns.open(
      this.platform.db,
      "staff",
      staff.id,
      client.device,
    );
  }

  /** The role is read on every request, so a change to it applies at once. */
  async identify(
    accessToken: string,
    leastRole: StaffRole,
  ): Promise<Callers["staff"] | null> {
    const signIn = this.signIns.identify("staff", accessToken);
    const staff =
      signIn &&
      (await repository.findActiveStaff(
        this.platform.db,
        "id",
        signIn.ownerId,
      ));
    if (!staff) return null;
    if (leastRole === "admin" && staff.role !== "admin")
      throw new ApiError(commonErrors.forbidden);
    return { staffId: staff.id, role: staff.role, signInId: signIn.signInId };
  }
}
