import type { Channel } from "@gym/contract/members/accounts/contact";
import { savedValue } from "@/store/savedValue";

/** Step 1 as typed so far, without the password or the code. It is dropped once there is an account. */
export const detailsDraft = savedValue({
  key: "signUpDetails",
  version: 1,
  scope: "device",
  initial: {
    channel: "email" as Channel,
    name: "",
    birthDate: "",
    email: "",
    phone: "",
    /** A sign-up was sent and no answer came, so the account may exist. */
    unanswered: false,
  },
});

interface JoinIntent {
  referralCode?: string;
  /** The code that the server last accepted, which a newer link may replace. */
  sentCode?: string;
  /** The app path to open after joining. */
  returnTo?: string;
}

/** What brought the person to sign-up. It is kept until they are a member. */
export const joinIntent = savedValue<JoinIntent>({
  key: "joinIntent",
  version: 1,
  scope: "device",
  initial: {},
});
