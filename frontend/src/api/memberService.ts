import {
  memberRoutes,
  type Member,
} from "@gym/contract/members/accounts/member";
import type { UnknownAction } from "@reduxjs/toolkit";
import { defineService } from "./defineService";

export const memberService = defineService((endpoint) => ({
  me: endpoint.query(memberRoutes.me, { provides: ["Me"] }),
  changeMe: endpoint.mutation(memberRoutes.changeMe, {
    onSuccess: (member, dispatch) => void dispatch(memberReceived(member)),
  }),
}));

export function memberReceived(value: Member): UnknownAction {
  return memberService.util.upsertQueryEntries([
    { endpointName: "me", arg: undefined, value },
  ]);
}

export const { useMeQuery, useChangeMeMutation } = memberService;
