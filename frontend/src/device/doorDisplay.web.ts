/** A browser cannot set the brightness, and it may lack or refuse the wake lock. */
export function lightUpDisplay(): () => void {
  const wakeLock: WakeLock | undefined = navigator.wakeLock;
  const lock = wakeLock?.request("screen").catch(() => undefined);
  return () => void lock?.then((held) => held?.release());
}
