import { calendarDate } from "@gym/contract/platform/fields";
import type { Page } from "@gym/contract/platform/paging";
import { logErrors, type LogRange } from "@gym/contract/habits/logs/logRoutes";
import { z } from "zod";
import type { Platform } from "#platform/platform";
import { ApiError, found } from "#platform/http/apiError";
import { readCursor, toPage } from "#platform/http/paging";
import {
  LogRepository,
  type LogRow,
  type LogTable,
  type OwnColumns,
} from "./repository";
import type { LogKey } from "./tables";

export interface LogDefinition<Table extends LogTable, Log> {
  table: Table;
  /** Its key in "Export my data". */
  exportAs: string;
  toColumns(log: Log): OwnColumns<Table>;
  present(row: LogRow<Table>): Log;
  /** What is left in those columns once the log is deleted. */
  emptied: Partial<OwnColumns<Table>>;
}

const cursorSchema = z.tuple([calendarDate, z.int()]);

/** Stores a kind of log so that a phone may send any request any number of times. */
export class LogService<
  Table extends LogTable,
  Log extends { id: string; date: string },
> {
  private readonly repository: LogRepository<Table>;

  constructor(
    protected readonly platform: Platform,
    private readonly definition: LogDefinition<Table, Log>,
  ) {
    this.repository = new LogRepository(definition.table);
    platform.events.memberExporting.listen(
      "habits/logs/service",
      async (memberId) => ({
        [definition.exportAs]: (
          await this.repository.list(platform.db, memberId)
        ).map(definition.present),
      }),
    );
    platform.events.memberErasing.listen(
      "habits/logs/service",
      (tx, memberId) => this.repository.erase(tx, memberId),
    );
  }

  /** A duplicate is answered with what is stored, or with itself if that has been deleted. */
  async create(
    memberId: string,
    log: Log,
    db = this.platform.db,
  ): Promise<{ isNew: boolean; log: Log }> {
    const key = { memberId, id: log.id };
    const isNew = await this.repository.insert(db, {
      ...this.columnsOf(log),
      ...key,
      receivedAt: this.platform.clock.now(),
    });
    const earlier = isNew ? undefined : await this.repository.find(db, key);
    return {
      isNew,
      log:
        earlier && !earlier.deletedAt ? this.definition.present(earlier) : log,
    };
  }

  async correct(
    memberId: string,
    log: Log,
    db = this.platform.db,
  ): Promise<Log> {
    const key = { memberId, id: log.id };
    const row = await this.repository.update(db, key, this.columnsOf(log));
    if (row) return this.definition.present(row);
    found(await this.repository.find(db, key));
    throw new ApiError(logErrors.log_deleted);
  }

  async remove(key: LogKey, db = this.platform.db): Promise<void> {
    const removed = await this.repository.update(db, key, {
      ...this.definition.emptied,
      deletedAt: this.platform.clock.now(),
    });
    if (!removed) found(await this.repository.find(db, key));
  }

  async list(
    memberId: string,
    { from, to, cursor, limit }: LogRange,
  ): Promise<Page<Log>> {
    const rows = await this.repository.list(this.platform.db, memberId, {
      from,
      to,
      after: readCursor(cursor, cursorSchema),
      limit: limit + 1,
    });
    return toPage(
      rows,
      limit,
      (row) => [row.date, row.arrival],
      this.definition.present,
    );
  }

  private columnsOf(log: Log) {
    return { ...this.definition.toColumns(log), date: log.date };
  }
}
