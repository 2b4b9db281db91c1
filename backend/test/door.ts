import { crowdingRoutes } from "@gym/contract/door/crowding/live";
import { gateRoutes, type Direction } from "@gym/contract/door/entry/scan";
import { entryRoutes } from "@gym/contract/door/entry/visit";
import { gateAdminRoutes } from "@gym/contract/office/gates";
import type { NewLocation } from "@gym/contract/office/locations";
import type { Bearer, TestClient } from "./client";

export const codeOf = async (client: TestClient, member: Bearer) =>
  (await client.call(entryRoutes.issueCode, { as: member })).token;

/** The code with one letter changed, so that it still has a code's shape. */
export const misread = (code: string, at: number) =>
  code.slice(0, at) + (code[at] === "C" ? "V" : "C") + code.slice(at + 1);

/** A new gate at a gym, used as a real one would be. */
export async function makeDoor(client: TestClient, locationId: string) {
  const gate = await client.makeGate(locationId);
  const params = { locationId };
  const scan = (token: string, direction: Direction = "in", scanId?: string) =>
    client.call(gateRoutes.scan, {
      as: gate,
      body: { token, direction, scanId },
    });
  const pass = (direction: Direction, members: Bearer[]) =>
    Promise.all(
      members.map(async (member) =>
        scan(await codeOf(client, member), direction),
      ),
    );
  const exactOccupancy = () =>
    client.call(gateAdminRoutes.exactOccupancy, { params });
  return {
    ...gate,
    locationId,
    scan,
    enter: (...members: Bearer[]) => pass("in", members),
    exit: (...members: Bearer[]) => pass("out", members),
    heartbeat: () => client.call(gateRoutes.heartbeat, { as: gate }),
    occupancy: () => client.call(crowdingRoutes.occupancy, { params }),
    exactOccupancy,
    count: async () => (await exactOccupancy()).count,
  };
}

export const makeGymWithDoor = async (
  client: TestClient,
  fields: Partial<NewLocation> = {},
) => makeDoor(client, (await client.makeGym(fields)).id);
