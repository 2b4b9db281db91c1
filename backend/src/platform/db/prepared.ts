import { CompiledQuery } from "kysely";
import type { Db } from "./tables";

export const statementNames = new Map<string, string>();

export const statementName = (text: string): string | undefined =>
  statementNames.get(text);

/** A statement for a hot path, which each connection parses and plans once. Columns come back in camelCase. */
export function prepared<Params extends unknown[], Row = never>(
  name: string,
  text: string,
) {
  statementNames.set(text, name);
  const run = async (db: Db, ...params: Params): Promise<Row[]> => {
    const { rows } = await db.executeQuery<Row>(
      CompiledQuery.raw(text, params),
    );
    return rows;
  };
  return Object.assign(run, { text });
}
