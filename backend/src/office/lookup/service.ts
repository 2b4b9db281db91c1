import { toE164 } from "@gym/contract/members/accounts/phone";
import { DAY } from "@gym/contract/platform/durations";
import type { Page } from "@gym/contract/platform/paging";
import { stateAt } from "@gym/contract/members/membership/state";
import {
  SHARED_CODE,
  type MemberFile,
  type MemberLine,
  type MemberQuery,
} from "@gym/contract/office/members";
import { MOST_ROWS_SKIPPED } from "@gym/contract/office/paging";
import type { Platform } from "#platform/platform";
import { found } from "#platform/http/apiError";
import type { MembershipService } from "#members";
import { after } from "#platform/time/clock";
import { isoOrNull } from "#platform/time/iso";
import * as repository from "./repository";
import { numberedPage } from "#platform/http/numberedPage";

/** Members as staff see them: who they are and where they stand, and nothing of their health. */
export class MemberLookupService {
  constructor(
    private readonly platform: Platform,
    private readonly memberships: MembershipService,
  ) {}

  async search(query: MemberQuery): Promise<Page<MemberLine>> {
    const ids = await this.idsFor(query);
    const page = numberedPage(ids.slice(query.cursor), query);
    const rows = await this.read(page.items);
    return { ...page, items: rows.map(this.present) };
  }

  async get(id: string): Promise<MemberFile> {
    const row = found((await this.read([id]))[0]);
    const history = await this.memberships.history(id);
    return {
      ...this.present(row),
      birthDate: row.deletedAt ? null : row.birthDate,
      deletedAt: isoOrNull(row.deletedAt),
      membership: await this.memberships.get(id),
      ...(await this.memberships.standingForStaff(id)),
      history: history.map(({ event, reason, note, amount, at }) => ({
        event,
        reason,
        note,
        amount,
        at: at.toISOString(),
      })),
    };
  }

  suspectIds(): Promise<string[]> {
    return repository.idsWithReentries(
      this.platform.db,
      this.reentriesSince(),
      SHARED_CODE.reentries,
    );
  }

  private async idsFor({
    q,
    flagged,
    cursor,
    limit,
  }: MemberQuery): Promise<string[]> {
    const most = cursor + limit + 1;
    if (!flagged)
      return q
        ? this.matching(q, most)
        : repository.newestIds(this.platform.db, most);
    const suspects = await this.suspectIds();
    if (!q) return suspects;
    const matches = new Set(await this.matching(q, MOST_ROWS_SKIPPED));
    return suspects.filter((id) => matches.has(id));
  }

  private matching(typed: string, most: number): Promise<string[]> {
    const { db, settings } = this.platform;
    const plain = typed.normalize("NFKC");
    const phone = toE164(plain, settings.PHONE_COUNTRIES[0])?.number ?? null;
    return repository.matchingIds(
      db,
      { name: plain, email: plain.toLowerCase(), phone },
      most,
    );
  }

  private read(ids: string[]) {
    return repository.readMembers(this.platform.db, ids, this.reentriesSince());
  }

  private reentriesSince(): Date {
    return after(this.platform.clock.now(), -SHARED_CODE.withinDays * DAY);
  }

  private readonly present = (row: repository.MemberRow): MemberLine => ({
    id: row.id,
    name: row.name,
    email: row.email,
    phone: row.phone,
    homeLocationId: row.homeLocationId,
    homeLocationName: row.homeLocationName,
    state: stateAt(
      { ...row, state: row.state ?? "pending_payment" },
      this.platform.clock.now(),
    ),
    createdAt: row.createdAt.toISOString(),
    reentries: row.reentries,
    sharedCodeSuspected: row.reentries >= SHARED_CODE.reentries,
  });
}
