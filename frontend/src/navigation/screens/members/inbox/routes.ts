import { defineScreen } from "@/navigation/defineScreen";
import { InboxScreen } from "./InboxScreen";

export const inboxScreens = {
  Inbox: defineScreen("members", "inbox", () => InboxScreen),
};
