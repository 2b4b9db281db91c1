/** The stores update the phone app. */
export function followReleases() {}
