import { inboxRoutes } from "@gym/contract/members/inbox";
import { defineService } from "./defineService";

// Most notices come of a change to the membership or to a booking.
const CAUSES = ["Membership", "Bookings"];

export const {
  useNoticesInfiniteQuery,
  useUnreadNoticesQuery,
  useMarkNoticesReadMutation,
} = defineService((endpoint) => ({
  notices: endpoint.pagedList(inboxRoutes.notices, { provides: CAUSES }),
  unreadNotices: endpoint.query(inboxRoutes.unread, {
    provides: ["UnreadNotices", ...CAUSES],
  }),
  markNoticesRead: endpoint.mutation(inboxRoutes.markRead, {
    invalidates: ["UnreadNotices"],
  }),
}));
