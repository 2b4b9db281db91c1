import { TEST_CARDS } from "@gym/contract/members/membership/card";
import { membershipRoutes } from "@gym/contract/members/membership/membership";
import { memberAdminRoutes } from "@gym/contract/office/members";
import { staffSignInRoutes } from "@gym/contract/office/signIn";
import { serviceRoutes } from "@gym/contract/platform/service";
import { setTimeout as sleep } from "node:timers/promises";
import { ADMIN } from "../client";
import { granted, insist, signedIn, untilAnswered } from "./caller";
import type { Chain } from "./chain";
import type { Dice } from "./dice";
import { RUSH } from "./faults";
import { signUp, type Member, type Witness } from "./member";

/** Long enough for the last to join to reach a renewal, and for a declined one to be tried again. */
export const DAYS = 42;
const LAST_DAY_TO_JOIN = 6;

export const signInAdmin = (chain: Chain) =>
  signedIn(chain, async () => {
    const asked = insist(chain, staffSignInRoutes.logIn, { body: ADMIN });
    return (await granted(asked)).accessToken;
  });

type Deed = (member: Member) => Promise<unknown>;
type Step = [firstDay: number, lastDay: number, deed: Deed];

/** What becomes of memberships. Members are dealt these in turn, so even a short run has them all. */
function storiesIn(chain: Chain, witness: Witness, dice: Dice): Step[][] {
  const { gateway } = chain;
  const admin = signInAdmin(chain);
  const firstCharge = ({ id }: Member) =>
    gateway.processor.charges
      .all()
      .find(({ customer, isPaid }) => customer === id && isPaid).key;
  const bank = (type: string) => async (member: Member) => {
    const key = firstCharge(member);
    if (type === "disputed") witness.disputes.add(key);
    if (type === "dispute_won") witness.disputes.delete(key);
    // Waiting for healthy servers spares the output most of the gateway's complaints.
    await untilAnswered(async () => {
      for (const { client } of chain.servers)
        if (!(await fetch(client.url + serviceRoutes.health.path)).ok)
          return false;
      return (await gateway.report(key, type)) === 200;
    });
  };
  const refund: Deed = (member) =>
    admin(memberAdminRoutes.refund, { params: { id: firstCharge(member) } });
  const pause: Deed = ({ ask }) =>
    ask(membershipRoutes.pause, { body: { months: 1 } });
  const cancel: Deed = ({ ask }) => ask(membershipRoutes.cancel, { body: {} });
  const resume: Deed = ({ ask }) => ask(membershipRoutes.resume);
  const pay: Deed = (member) => member.pay();
  const badCard: Deed = (member) => member.changeCard(TEST_CARDS.declined);
  const deleteAccount: Deed = (member) => member.deleteAccount();
  const whims = [pause, cancel, resume, pay, badCard, refund];
  const restless = Array.from({ length: 12 }, (_, n): Step => [
    7 + n * 3,
    9 + n * 3,
    dice.pick(whims),
  ]);

  // prettier-ignore
  return [
    [],
    [[7, 25, pause], [39, DAYS, resume]],
    [[7, 25, cancel], [39, DAYS, pay]],
    [[7, 25, badCard], [40, DAYS, pay]],
    [[7, 15, bank("disputed")], [16, 25, bank("dispute_won")], [26, 30, pay]],
    [[7, 15, bank("disputed")], [16, 25, bank("dispute_lost")], [16, 40, pay]],
    [[7, 30, bank("refunded")]],
    [[7, 30, refund], [30, 38, cancel]],
    [[28, 38, deleteAccount]],
    restless,
  ];
}

/** Each life is a function that lives one round: its day, and the slots that people want then. */
export function planLives(
  chain: Chain,
  witness: Witness,
  count: number,
  allDice: Dice,
) {
  const stories = storiesIn(chain, witness, allDice);
  return Array.from({ length: count }, (_, index) => {
    const dice = allDice.another();
    const joinsOn = dice.between(-1, LAST_DAY_TO_JOIN);
    const steps = stories[index % stories.length].map(
      ([first, last, deed]) => ({ on: dice.between(first, last), deed }),
    );
    let member: Member | undefined;

    return async (day: number, starts: string[]) => {
      if (day < joinsOn) return;
      await sleep(dice.between(0, RUSH));
      if (!member) {
        member = await signUp(chain, witness, dice);
        await granted(member.pay());
      }
      while (steps[0]?.on <= day) await steps.shift().deed(member);
      if (witness.deleted.has(member.id)) return;
      if (dice.chance(0.6)) await member.book(starts);
      if (dice.chance(0.6)) await member.visit();
    };
  });
}
