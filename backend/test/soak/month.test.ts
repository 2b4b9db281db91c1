import { DAY, HOUR, MINUTE } from "@gym/contract/platform/durations";
import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { postgresUrl } from "../database";
import { AUDITS, unfinishedWork } from "./audit";
import { startChain, type Chain } from "./chain";
import { seededDice } from "./dice";
import { planFaults } from "./faults";
import { DAYS, planLives } from "./lives";
import { newWitness } from "./member";

const isFull = process.env.SOAK === "full";
const SEED = Number(process.env.SOAK_SEED ?? 1);
const { rounds, members } = isFull
  ? { rounds: 2 * DAYS, members: 60 }
  : { rounds: DAYS / 3, members: 20 };
const SLOT = 30 * MINUTE;
// Only a chain that is stuck takes this long.
const PATIENCE = { whole: (rounds + 10) * MINUTE, toSettle: 5 * MINUTE };

describe.runIf(isFull || postgresUrl)(
  `a month in a chain's life, with seed ${SEED}`,
  () => {
    let chain: Chain;
    const witness = newWitness();
    const closers = [];
    const diary: string[] = [];

    async function liveTheMonth() {
      const dice = seededDice(SEED);
      const lives = planLives(chain, witness, members, dice.another());
      const breakThings = planFaults(chain, dice.another());
      const opening = Math.ceil(Date.now() / HOUR) * HOUR;
      const timeOf = (round: number) => opening + (round * DAYS * DAY) / rounds;
      for (let round = 0; round <= rounds; round++) {
        const day = (round * DAYS) / rounds;
        // Late enough, at times, for a walk-in to take a no-show's booth.
        chain.time.skipTo(timeOf(round) + dice.below(22) * MINUTE);
        const starts = [1, 2].flatMap((ahead) =>
          [0, SLOT].map((by) => new Date(timeOf(round + ahead) + by).toJSON()),
        );
        const [faults] = await Promise.all([
          breakThings(),
          ...lives.map((live) => live(day, starts)),
        ]);
        diary.push(`Day ${day.toFixed(1)}: ${faults.join(", ")}`);
        if (isFull) console.log(diary.at(-1));
      }
    }

    beforeAll(async () => {
      chain = await startChain((close) => closers.unshift(close));
      await liveTheMonth().catch((error) => {
        const logs = chain.servers.map((server) => server.output());
        console.log([...diary, ...logs].join("\n"));
        throw error;
      });
    }, PATIENCE.whole);

    afterAll(async () => {
      for (const close of closers) await close();
    });

    test(
      "left alone, the chain finishes all its work",
      { timeout: 2 * PATIENCE.toSettle },
      () =>
        expect
          .poll(() => unfinishedWork(chain), {
            interval: 1500,
            timeout: PATIENCE.toSettle,
          })
          .toEqual([]),
    );

    test("the month held everything that the audits are about", async () => {
      const happenings = await chain.sql(`
        select what, count(*)::int from (
          select event as what from membership_event
          union all select kind || ' ' || state from payment
          union all select 'booking ' || state from booking
          union all select 'visit closed by ' || closed_by from visit
          union all select 'notice' from notice
        ) as everything group by 1 order by 1`);
      if (isFull) console.table(happenings);
      expect(happenings.map(({ what }) => what)).toEqual(
        expect.arrayContaining([
          ...["joined", "paused", "cancelled", "ended", "disputed", "erased"],
          ...["renewal paid", "join refunded", "join disputed"],
          ...["booking cancelled", "booking no_show", "notice"],
          ...["visit closed by gate", "visit closed by timeout"],
        ]),
      );
    });

    test.each([
      ["money taken equals the books", "money"],
      ["no booth was held twice", "booths"],
      ["every opened door has its visit", "doors"],
      ["every notice was sent", "notices"],
    ])("%s", async (_, audit) => {
      expect(await AUDITS[audit](chain, witness)).toEqual([]);
    });

    describe("as a control, the audits notice", () => {
      const expectFinding = async (audit: string, start: string) =>
        expect(await AUDITS[audit](chain, witness)).toContainEqual(
          expect.stringContaining(start),
        );

      test("a charge taken twice", async () => {
        const { charges } = chain.gateway.processor;
        const paid = charges.all().find(({ isPaid }) => isPaid);
        charges.set(randomUUID(), paid);
        await expectFinding("money", `Not in the books: ${paid.amount}`);
      });

      test("a booth given to two", async () => {
        await chain.sql(`
          insert into booking (member_id, facility_id, start_at, end_at, state, created_at)
          select member_id, facility_id, start_at + interval '1 second', end_at, 'attended', created_at
          from booking where state = 'no_show' limit 1`);
        await expectFinding("booths", "Shares its booth");
      });

      test("a door that opened without a visit", async () => {
        const [{ memberId }] = witness.openings;
        await chain.sql("delete from visit where member_id = $1", [memberId]);
        await expectFinding("doors", "Has 0 visits");
      });

      test("a notice that was given up", async () => {
        await chain.sql(`
          insert into notice (member_id, kind, texts, urgent, created_at)
          select member_id, kind, '{"en": {"title": "Lost"}}', urgent, created_at from notice limit 1`);
        await expectFinding("notices", "Never sent");
      });
    });
  },
);
