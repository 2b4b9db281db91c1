import { CAUTIONED_TYPES } from "@gym/contract/booking/cautions";
import type { BookableType } from "@gym/contract/gyms/location";
import {
  useMarkCautionReadMutation,
  useUnreadCautionsQuery,
} from "@/api/bookingService";

/** The safety note that the member has to read before they take this kind of booth, if any. */
export function useCaution(type: BookableType) {
  const skip = !CAUTIONED_TYPES.some((each) => each === type);
  const query = useUnreadCautionsQuery(undefined, { skip });
  const [markRead, marking] = useMarkCautionReadMutation();
  const found = query.data?.items.find((each) => each.type === type);
  const isJustRead =
    marking.isSuccess && marking.originalArgs?.body.version === found?.version;
  const unread = isJustRead ? undefined : found;
  // A saved answer may be from before staff reworded a note.
  const isAsking = query.isFetching && !marking.isSuccess;
  return {
    unread,
    /** It is known that there is nothing to read. */
    isClear: skip || (query.data !== undefined && !unread && !isAsking),
    error: marking.error ?? (query.data ? undefined : query.error),
    busy: marking.isLoading || isAsking,
    /** Records the reading, or asks again for notes that did not arrive. */
    proceed() {
      if (unread)
        void markRead({
          params: { type: unread.type },
          body: { version: unread.version },
        });
      else void query.refetch();
    },
  };
}
