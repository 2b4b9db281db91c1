/** A phone app cannot be reloaded, nor ask before it is closed. */
export const askBeforeUnloading = (): (() => void) | undefined => undefined;
