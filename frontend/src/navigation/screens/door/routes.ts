import { defineScreen } from "@/navigation/defineScreen";
import { EntryQrScreen } from "./EntryQrScreen";
import { VisitsScreen } from "./VisitsScreen";

export const entryScreens = {
  EntryQr: defineScreen("members", "entry", () => EntryQrScreen, {
    modal: true,
  }),
  Visits: defineScreen("members", "visits", () => VisitsScreen),
};
