import { staffAccountRoutes } from "@gym/contract/office/accounts";
import { staffSignInRoutes, type StaffRole } from "@gym/contract/office/signIn";
import { randomUUID } from "node:crypto";
import type { TestClient } from "./client";

/** A new staff account, signed in. */
export async function makeStaff(client: TestClient, role: StaffRole) {
  const signIn = {
    email: `staff-${randomUUID()}@gym.example`,
    password: "another password for tests",
  };
  const account = await client.call(staffAccountRoutes.create, {
    body: { ...signIn, name: `Test ${role}`, role },
  });
  const tokens = await client.call(staffSignInRoutes.logIn, { body: signIn });
  return { ...account, ...signIn, ...tokens };
}
