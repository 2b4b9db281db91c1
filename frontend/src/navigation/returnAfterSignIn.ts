import { getInitialURL, parse } from "expo-linking";
import { LINK_ROOT } from "@/hooks/useOpenLink";
import { joinIntent } from "./onboarding/draft";

/** Screens that e-mails, reminders and bookmarks lead to, and that need a sign-in. */
const MEMBER_LINK = new RegExp(
  `^/?${LINK_ROOT}(/(?:bookings|entry|inbox|visits|payments(?:/[\\w-]+)?|membership(?:/card)?))$`,
);

/** A guest who follows such a link sees Welcome, and gets there after signing in. */
export async function returnAfterSignIn() {
  const url = await getInitialURL();
  const returnTo = url && parse(url).path?.match(MEMBER_LINK)?.[1];
  if (returnTo) await joinIntent.set({ returnTo });
}
