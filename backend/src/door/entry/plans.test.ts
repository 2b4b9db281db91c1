import { CompiledQuery, sql } from "kysely";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { useTestServer } from "#test/server";
import { readOpenVisits } from "../crowding/headcountRepository";
import {
  readPresence,
  closeAtGym,
  closeById,
  closeOfMember,
} from "./visitRepository";
import { spendCode } from "./scanRepository";

const { client, db } = await useTestServer();
const gym = await client.makeGym();
const member = await client.makeMember(gym.id);
await sql`insert into visit (member_id, location_id, entry_at, exit_at, closed_by)
  select ${member.id}, ${gym.id}, at, at, 'gate'
  from generate_series('2020-01-01'::timestamptz, '2021-01-01', '1 hour') at`.execute(
  db,
);
await sql`vacuum analyze visit`.execute(db);

const steps = (plan) => [plan, ...(plan.Plans ?? []).flatMap(steps)];
const closing = [randomUUID(), new Date(), "gate"];

test.each([
  ["a scan", spendCode, ["[]", "0"]],
  ["a member's presence", readPresence, [member.id]],
  ["a gym's count", readOpenVisits, [[gym.id]]],
  ["closing a visit", closeById, closing],
  ["closing a member's visit", closeOfMember, closing],
  ["emptying a gym", closeAtGym, closing],
])(
  "%s does not walk every open visit, though the statistics say that there are none",
  async (_, { text }, values) => {
    const { rows } = await db.executeQuery(
      CompiledQuery.raw(`explain (format json) ${text}`, values),
    );
    const [[{ Plan }]] = Object.values(rows[0]);
    const reads = steps(Plan).filter(
      (step) =>
        step["Relation Name"] === "visit" && step["Node Type"].endsWith("Scan"),
    );

    expect(reads).not.toEqual([]);
    expect(
      reads.filter((step) => !step["Index Cond"] && !step["Recheck Cond"]),
    ).toEqual([]);
  },
);
