import type { Page } from "@gym/contract/platform/paging";
import type { Route } from "@gym/contract/platform/route";
import {
  auditErrors,
  type AuditEdit,
  type AuditEntry,
  type AuditQuery,
} from "@gym/contract/office/audit";
import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { z } from "zod";
import { LOGO_STATE_NAME } from "#platform/chain";
import { ApiError } from "#platform/http/apiError";
import type { Platform } from "#platform/platform";
import * as repository from "./repository";
import { numberedPage } from "#platform/http/numberedPage";

export type Fields = Record<string, unknown>;

export interface StaffRequest {
  staffId: string;
  /** The Idempotency-Key header. */
  key?: string;
  route: Route;
  params: Fields;
  sent: Fields;
}

const HIDDEN = "(hidden)";
const SECRET_FIELD = /password|token|secret|^(key|ref)$/i;

/** Columns by which the server plans its own work, which tell staff nothing. */
const PLANNING =
  /^((due|check|anchor|reminder|card_warning|expires)_at|gate_id|months_from_anchor|announced)$/;

const withoutSecrets = (field: string, value: unknown) =>
  SECRET_FIELD.test(field) ? HIDDEN : value;

const firstId = (...values: unknown[]) =>
  values.find((value): value is string => z.guid().safeParse(value).success) ??
  null;

function nameOf(label: unknown): string | null {
  if (typeof label === "string") return label;
  return (label as { en?: string } | null | undefined)?.en ?? null;
}

/** With no body to tell what changed, the answer's figures do: gyms imported, visits closed, money refunded. */
function changeOf({ route, sent }: StaffRequest, answer: Fields): Fields {
  const { version, ...change } = sent;
  if (route.body) return change;
  const { version: newVersion, utcOffsetMinutes, ...outcome } = answer;
  const figures = Object.entries(outcome).filter(
    ([, value]) => typeof value === "number",
  );
  return { ...change, ...Object.fromEntries(figures) };
}

function subjectOf(request: StaffRequest, answer: Fields = {}) {
  const { params, sent } = request;
  const { name, title } = { ...sent, ...answer };
  return {
    recordId: firstId(...Object.values(params), answer.id, sent.memberId),
    recordName: nameOf(name ?? title),
    locationId: firstId(answer.locationId, sent.locationId),
    change: JSON.stringify(changeOf(request, answer), withoutSecrets),
  };
}

const camelCase = (column: string) =>
  column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());

/** A setting holds a whole JSON object as its one value, so its keys are compared in its place. */
function fieldsOf({
  recordKind,
  fields,
}: repository.EditRow): AuditEdit["fields"] {
  const texts = recordKind === "server_state" ? fields.value : undefined;
  if (!texts?.every((text) => String(text).startsWith("{")))
    return Object.entries(fields)
      .filter(([column]) => !PLANNING.test(column))
      .map(([column, [from, to]]) => ({
        field: camelCase(column),
        from,
        to,
      }));
  const [before, after] = texts.map(
    (text) => JSON.parse(String(text)) as Fields,
  );
  return Object.entries(after!)
    .map(([field, to]) => ({ field, from: before![field] ?? null, to }))
    .filter(({ from, to }) => !isDeepStrictEqual(from, to));
}

/** The trigger hides whole columns by name; a card's reference lies inside one, and the logo is a setting's value. */
function presentEdit(row: repository.EditRow): AuditEdit {
  const name = nameOf(row.recordName);
  const isLogo = row.recordKind === "server_state" && name === LOGO_STATE_NAME;
  const shown = (field: string, value: unknown): unknown =>
    value &&
    (isLogo
      ? HIDDEN
      : withoutSecrets(
          field,
          JSON.parse(JSON.stringify(value), withoutSecrets),
        ));
  return {
    kind: row.recordKind,
    name,
    memberId: row.memberId,
    memberName: row.memberName,
    fields: fieldsOf(row).map(({ field, from, to }) => ({
      field,
      from: shown(field, from),
      to: shown(field, to),
    })),
  };
}

/** A trigger writes each entry, and each row's old and new values, in the transaction that makes the change. */
export class AuditService {
  constructor(private readonly platform: Platform) {
    platform.events.memberErasing.listen(
      "office/audit/service",
      repository.eraseChanges,
    );
  }

  start(): Promise<void> {
    return repository.attachTriggers(this.platform.db);
  }

  /** The entry for the trigger to write. Refuses a request whose key has already changed something. */
  async begin(request: StaffRequest): Promise<repository.NewEntry> {
    const { db, clock } = this.platform;
    const { staffId, route, key } = request;
    const requestKey = key ? `${staffId} ${key}` : null;
    if (requestKey && (await repository.entryWithKey(db, requestKey)))
      throw new ApiError(auditErrors.already_saved);
    return {
      ...subjectOf(request),
      writeId: randomUUID(),
      requestKey,
      staffId,
      at: clock.now(),
      action: `${route.method} ${route.path}`,
      summary: route.summary,
    };
  }

  /** Adds what only the answer tells, such as a new record's id, and logs a request that wrote no row. The change stands even if this fails. */
  async complete(
    entry: repository.NewEntry,
    request: StaffRequest,
    answer: Fields,
  ): Promise<void> {
    await repository
      .saveEntry(this.platform.db, { ...entry, ...subjectOf(request, answer) })
      .catch(this.noteIncomplete(entry));
  }

  /** A refused request may have written something first, as an unlock that the door never confirmed has. */
  async completeRefused(entry: repository.NewEntry): Promise<void> {
    await repository
      .fileUnderGym(this.platform.db, entry)
      .catch(this.noteIncomplete(entry));
  }

  private noteIncomplete({ action }: repository.NewEntry) {
    return (err: unknown) =>
      this.platform.log.error({ err, action }, "An audit entry is incomplete");
  }

  async list(query: AuditQuery): Promise<Page<AuditEntry>> {
    const { db } = this.platform;
    const rows = await repository.listEntries(db, query);
    const edits = await repository.listEdits(
      db,
      rows.flatMap(({ writeId }) => writeId ?? []),
      query.recordId ?? query.locationId,
    );
    return numberedPage(
      rows.map(({ writeId, requestKey, ...row }) => ({
        ...row,
        at: row.at.toISOString(),
        edits: edits
          .filter((edit) => edit.writeId === writeId)
          .map(presentEdit),
      })),
      query,
    );
  }
}
