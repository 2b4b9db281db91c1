import { useEffect, useState } from "react";
import { clockOffset } from "@/api/serverClock";
import { useOnForeground } from "./useOnForeground";

/** The server's time in milliseconds, renewed every `tickMs`. */
export function useServerNow(tickMs: number): number {
  const offset = clockOffset.useValue();
  const [phoneNow, setPhoneNow] = useState(Date.now);

  useEffect(() => {
    const tick = () => setPhoneNow(Date.now());
    const timer = setInterval(tick, tickMs);
    const unsubscribe = clockOffset.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [tickMs]);
  useOnForeground(() => setPhoneNow(Date.now()));

  return phoneNow + offset;
}
