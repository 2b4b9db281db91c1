import type { Device } from "@gym/contract/members/accounts/credentials";
import Bowser from "bowser";

/** React Native sends its platform's HTTP library as the user agent. */
export function describeDevice(
  userAgent: string,
): Pick<Device, "system" | "browser"> {
  if (userAgent.startsWith("okhttp/"))
    return { system: "Android", browser: null };
  if (userAgent.includes(" CFNetwork/"))
    return { system: "iOS", browser: null };
  if (!userAgent.startsWith("Mozilla/")) return { system: null, browser: null };
  const { os, browser } = Bowser.parse(userAgent);
  return { system: os.name || null, browser: browser.name || null };
}
