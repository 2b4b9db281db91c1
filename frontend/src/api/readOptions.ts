/** A `selectFromResult` that draws again only when the answer differs, and not as each refresh starts and ends. */
export const dataOnly = <Data>({ data }: { data?: Data }) => ({ data });

/** For what seldom changes, or whose changes are announced: a screen that opens takes an answer under a minute old as it is. */
export const RECENT_WILL_DO = { refetchOnMountOrArgChange: 60 };
