import type { Platform } from "../platform";
import { SignInService } from "./signInService";
import { TryService } from "./tryService";

export const createSecurity = (platform: Platform) => ({
  signIns: new SignInService(platform),
  tries: new TryService(platform),
});

export type Security = ReturnType<typeof createSecurity>;
