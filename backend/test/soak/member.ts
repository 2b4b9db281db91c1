import { bookingRoutes } from "@gym/contract/booking/bookings";
import { walkInRoutes } from "@gym/contract/booking/walkIns";
import type { Direction } from "@gym/contract/door/entry/scan";
import { entryRoutes } from "@gym/contract/door/entry/visit";
import { authRoutes } from "@gym/contract/members/accounts/auth";
import { privacyRoutes } from "@gym/contract/members/accounts/privacy";
import { TEST_CARDS } from "@gym/contract/members/membership/card";
import { cardPageRoutes } from "@gym/contract/members/membership/cardPage";
import { membershipRoutes } from "@gym/contract/members/membership/membership";
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { freshEmail, PERSON } from "../accounts";
import { granted, insist, signedIn, untilAnswered } from "./caller";
import { BOOTHS, type Chain, type Gym } from "./chain";
import type { Dice } from "./dice";

const password = "a long password";

/** What people saw happen, to be held against what the product has stored. */
export const newWitness = () => ({
  openings: [] as {
    memberId: string;
    gateId: string;
    token: string;
    scannedOut: boolean;
  }[],
  /** The start of each booking that was confirmed, and that its member has not given up. */
  bookings: new Map<string, { memberId: string; startAt: string }>(),
  /** The keys of the charges whose money a bank holds. */
  disputes: new Set<string>(),
  deleted: new Set<string>(),
});
export type Witness = ReturnType<typeof newWitness>;

/** A person with the app, who does everything over HTTP. */
export async function signUp(chain: Chain, witness: Witness, dice: Dice) {
  const body = { ...PERSON, email: freshEmail(), password };
  const first = await insist(chain, authRoutes.signUp, { body });
  // The address is taken when a first try's answer was lost.
  const account = first.body.code
    ? await granted(insist(chain, authRoutes.logIn, { body }))
    : first.body;
  const memberId = account.member.id;
  let { refreshToken } = account;
  const ask = signedIn(chain, async () => {
    const { body: pair } = await insist(chain, authRoutes.refresh, {
      body: { refreshToken },
    });
    assert(!pair.code || witness.deleted.has(memberId), "Signed out");
    refreshToken = pair.refreshToken;
    return pair.accessToken ?? "none";
  });

  async function typeCard(number: string = TEST_CARDS.good) {
    const { url } = await granted(ask(cardPageRoutes.open, { body: {} }));
    const { headers } = await untilAnswered(() =>
      fetch(url, {
        method: "POST",
        body: new URLSearchParams({ number }),
        redirect: "manual",
      }),
    );
    const back = new URL(headers.get("location"));
    return { cardToken: back.searchParams.get("cardToken") };
  }

  /** One person scans at a time, so a pulse of the lock is theirs. Null when the door stays shut. */
  function scan(gym: Gym, direction: Direction) {
    return gym.inTurn(async () => {
      const { token } = (await ask(entryRoutes.issueCode, { body: {} })).body;
      if (!token) return null;
      const { door } = gym;
      const [scanId, pulses] = [randomUUID(), door.relay.pulses.length];
      const { open } = await untilAnswered(
        async () => gym.isDoorOn && door.scan(token, direction, scanId),
      );
      return open || door.relay.pulses.length > pulses ? token : null;
    });
  }

  function noteBooking({ body: { id, startAt, code } }) {
    if (!code) witness.bookings.set(id, { memberId, startAt });
  }

  return {
    id: memberId,
    ask,
    pay: async () => ask(membershipRoutes.join, { body: await typeCard() }),
    changeCard: async (number: string) =>
      ask(membershipRoutes.changeCard, { body: await typeCard(number) }),
    async deleteAccount() {
      witness.deleted.add(memberId);
      const { status } = await ask(privacyRoutes.deleteAccount, {
        body: { password },
      });
      assert([204, 401].includes(status), `Deleting answered ${status}`);
    },

    /** Few slots are wanted by many, so members race, wait and win them from each other. */
    async book(starts: string[]) {
      const body = {
        locationId: dice.pick(chain.gyms).id,
        type: dice.pick(BOOTHS),
        startAt: dice.pick(starts),
      };
      const [regrets, later] = [dice.below(5), dice.pick(starts)];
      const answer = await ask(bookingRoutes.book, { body });
      if (answer.body.code === "slot_taken")
        await ask(bookingRoutes.wait, { body });
      if (answer.body.code) return;
      const params = { id: answer.body.id };
      if (regrets > 1) return noteBooking(answer);
      witness.bookings.delete(params.id);
      if (regrets === 0) return ask(bookingRoutes.cancel, { params });
      noteBooking(
        await ask(bookingRoutes.move, { params, body: { startAt: later } }),
      );
    },

    async visit() {
      const [gym, type] = [dice.pick(chain.gyms), dice.pick(BOOTHS)];
      const [wantsBooth, forgets] = [dice.chance(0.5), dice.chance(0.3)];
      const token = await scan(gym, "in");
      if (!token) return;
      const { gateId, id: locationId } = gym;
      const opening = { memberId, gateId, token, scannedOut: false };
      witness.openings.push(opening);
      if (wantsBooth)
        noteBooking(
          await ask(walkInRoutes.takeNow, { body: { locationId, type } }),
        );
      if (!forgets) opening.scannedOut = (await scan(gym, "out")) !== null;
    },
  };
}

export type Member = Awaited<ReturnType<typeof signUp>>;
