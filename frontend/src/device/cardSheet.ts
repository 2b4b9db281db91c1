import { returnToApp } from "@gym/contract/members/membership/cardPage";
import { createURL } from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";

export interface CardSheet {
  /** For the server, which ends the page by sending the sheet to it. */
  appScheme?: string;
  /** Resolves once the sheet has closed, for whatever reason. */
  show(url: string): Promise<unknown>;
  /** For when there is no page to show after all. */
  abandon(): void;
}

/** The browser sheet for the gateway's card page. Call it during the press. */
export function prepareCardSheet(): CardSheet {
  const [appScheme = ""] = createURL("").split(":");
  return {
    appScheme,
    // Sharing no cookies with Safari spares the member iOS's question about signing in.
    show: (url) =>
      openAuthSessionAsync(url, returnToApp(appScheme), {
        preferEphemeralSession: true,
      }),
    abandon() {},
  };
}
