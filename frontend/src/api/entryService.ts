import { entryRoutes, type EntryCode } from "@gym/contract/door/entry/visit";
import { demoDoorRoutes } from "@gym/contract/sandbox/demoDoor";
import { savedValue } from "@/store/savedValue";
import { defineService } from "./defineService";

/** The last code issued, for a door with no signal. */
export const savedEntryCode = savedValue<EntryCode | null>({
  key: "entryCode",
  version: 1,
  initial: null,
  scope: "session",
});

/** An "I've left" that the server has yet to take. */
export const unsentLeave = savedValue<{
  visitId: string;
  leftAt: string;
} | null>({ key: "unsentLeave", version: 1, initial: null, scope: "member" });

const entryService = defineService((endpoint) => ({
  presence: endpoint.query(entryRoutes.presence, { provides: ["Visits"] }),
  visits: endpoint.pagedList(entryRoutes.visits, { provides: ["Visits"] }),
  leaveVisit: endpoint.mutation(entryRoutes.leave, { invalidates: ["Visits"] }),
  scanAtDemoDoor: endpoint.mutation(demoDoorRoutes.scan, {
    invalidates: ["Visits"],
  }),
}));

export const {
  usePresenceQuery,
  useVisitsInfiniteQuery,
  useLeaveVisitMutation,
  useScanAtDemoDoorMutation,
} = entryService;
