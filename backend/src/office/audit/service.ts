import type { Page } from "@gym/contract/platform/paging";
import type { Route } from "@gym/contract/platform/route";
import type { AuditEntry, AuditQuery } from "@gym/contract/office/audit";
import { z } from "zod";
import type { Platform } from "#platform/platform";
import * as repository from "./repository";
import { numberedPage } from "../numberedPage";

export type Fields = Record<string, unknown>;

export interface StaffWrite {
  staffId: string;
  route: Route;
  params: Fields;
  sent: Fields;
  answer: Fields;
}

const SECRET_FIELD = /password|token|secret|^key$/i;

const withoutSecrets = (field: string, value: unknown) =>
  SECRET_FIELD.test(field) ? "(hidden)" : value;

const firstId = (...values: unknown[]) =>
  values.find((value): value is string => z.guid().safeParse(value).success) ??
  null;

function nameIn({ name, title }: Fields): string | null {
  const label = name ?? title;
  if (typeof label === "string") return label;
  return (label as { en?: string } | undefined)?.en ?? null;
}

/** With no body to tell what changed, the answer's figures do: gyms imported, visits closed, money refunded. */
function changeOf({ route, sent, answer }: StaffWrite): Fields {
  const { version, ...change } = sent;
  if (route.body) return change;
  const { version: newVersion, utcOffsetMinutes, ...outcome } = answer;
  const figures = Object.entries(outcome).filter(
    ([, value]) => typeof value === "number",
  );
  return { ...change, ...Object.fromEntries(figures) };
}

export class AuditService {
  constructor(private readonly platform: Platform) {
    platform.events.memberErasing.listen(
      "office/audit/service",
      repository.eraseChanges,
    );
  }

  /** Never fails: the change has been made, and whoever made it must be told so. */
  async record(write: StaffWrite): Promise<void> {
    const { db, clock, log } = this.platform;
    const { staffId, route, params, sent, answer } = write;
    const entry = {
      staffId,
      at: clock.now(),
      action: `${route.method} ${route.path}`,
      summary: route.summary,
      recordId: firstId(...Object.values(params), answer.id, sent.memberId),
      locationId: firstId(answer.locationId, sent.locationId),
    };
    try {
      await repository.insertEntry(db, {
        ...entry,
        recordName: nameIn({ ...sent, ...answer }),
        change: JSON.stringify(changeOf(write), withoutSecrets),
      });
    } catch (error) {
      log.error(
        { err: error, entry },
        "A staff change is missing from the audit log",
      );
    }
  }

  async list(query: AuditQuery): Promise<Page<AuditEntry>> {
    const rows = await repository.listEntries(this.platform.db, query);
    return numberedPage(
      rows.map((row) => ({ ...row, at: row.at.toISOString() })),
      query,
    );
  }
}
