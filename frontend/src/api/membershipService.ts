import {
  membershipRoutes,
  type Membership,
} from "@gym/contract/membership/membership";
import type { UnknownAction } from "@reduxjs/toolkit";
import { defineService } from "./defineService";

export const membershipService = defineService((endpoint) => ({
  membership: endpoint.query(membershipRoutes.membership, {
    provides: ["Membership"],
  }),
}));

export function membershipReceived(value: Membership): UnknownAction {
  return membershipService.util.upsertQueryEntries([
    { endpointName: "membership", arg: undefined, value },
  ]);
}

export const { useMembershipQuery } = membershipService;
