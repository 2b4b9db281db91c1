import { SECOND } from "@gym/contract/platform/durations";
import { setTimeout as sleep } from "node:timers/promises";
import type { Chain, Gym } from "./chain";
import type { Dice } from "./dice";

/** How long members take to set about a round, and so the span in which faults strike. */
export const RUSH = 1.2 * SECOND;

interface Fault {
  name: string;
  strike(): unknown;
  mend(): unknown;
  lasts?: number;
}

const CALM: Fault = { name: "calm", strike() {}, mend() {} };

const ofLink = (name: string, link: Chain["links"]["mail"]): Fault[] => [
  { name: `${name} link cut`, strike: link.cut, mend: link.mend },
  // Longer than a door waits for the server.
  { name: `${name} link hung`, strike: link.hang, mend: link.mend, lasts: 2 },
];

const ofServer = (server: Chain["servers"][number], signal): Fault => ({
  name: `server sent ${signal}`,
  strike: () => server.stop(signal),
  mend: server.start,
  lasts: 0,
});

const ofPostgres = ({ postgres }: Chain, mode): Fault => ({
  name: `PostgreSQL stopped (${mode})`,
  strike: () => postgres.stop(mode),
  mend: () => postgres.start(),
  lasts: 0,
});

const together = (...faults: Fault[]): Fault => ({
  name: faults.map(({ name }) => name).join(" and "),
  strike: () => Promise.all(faults.map((fault) => fault.strike())),
  async mend() {
    for (const fault of faults) await fault.mend();
  },
});

const powerCut = (gym: Gym): Fault => ({
  name: "door killed",
  strike() {
    gym.isDoorOn = false;
    return gym.door.kill();
  },
  async mend() {
    await gym.door.start();
    gym.isDoorOn = true;
  },
  lasts: 0,
});

/** Gives a function that breaks and mends the centre, an outside service and a door, and returns what it broke. */
export function planFaults(chain: Chain, dice: Dice) {
  const { servers, links, gyms, gateway } = chain;
  const kills = servers.map((server) => ofServer(server, "SIGKILL"));
  const crash = ofPostgres(chain, "immediate");
  const centre = dice.deck([
    ...kills,
    ofServer(servers[0], "SIGTERM"),
    crash,
    ofPostgres(chain, "fast"),
    ...ofLink("database", links.database),
    together(crash, ...kills),
    CALM,
  ]);
  const outside = dice.deck([
    ...ofLink("gateway", links.gateway),
    ...ofLink("mail", links.mail),
    CALM,
  ]);
  const doorFault = dice.deck([
    (gym: Gym) => ofLink("door", gym.door.link)[0],
    (gym: Gym) => ofLink("door", gym.door.link)[1],
    (gym: Gym) => together(ofLink("door", gym.door.link)[0], powerCut(gym)),
    powerCut,
  ]);

  // The worst moment for a fault is when money has been taken and the server has not heard so.
  const charge = gateway.processor.charge.bind(gateway.processor);
  let onCharge = () => {};
  gateway.processor.charge = async (request) => {
    const outcome = await charge(request);
    onCharge();
    await sleep(0);
    return outcome;
  };

  async function inflict(fault: Fault, moment: Promise<unknown>) {
    await moment;
    await fault.strike();
    await sleep((fault.lasts ?? 1) * SECOND);
    await fault.mend();
    return fault.name;
  }

  return function breakThings() {
    const charged = new Promise<void>((resolve) => (onCharge = resolve));
    const anyTime = () => sleep(dice.between(0, RUSH));
    const atACharge = () => Promise.race([charged, anyTime()]);
    return Promise.all([
      inflict(centre(), atACharge()),
      inflict(outside(), atACharge()),
      inflict(doorFault()(dice.pick(gyms)), anyTime()),
    ]);
  };
}
