import { defineScreen } from "@/navigation/defineScreen";
import { LegalScreen } from "./LegalScreen";

export const legalScreens = {
  Legal: defineScreen("everyone", "legal", () => LegalScreen),
};
