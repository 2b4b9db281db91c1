import { AuthService } from "../../accounts/authService";
import { CodeService } from "../../accounts/codeService";
import { CredentialService } from "../../accounts/credentialService";
import { MemberService } from "../../accounts/memberService";
import { LocationDirectory } from "../../locations/directoryService";
import { LocationService } from "../../locations/service";
import { SignInService } from "../../security/signInService";
import { TryService } from "../../security/tryService";
import { StaffService } from "../../staff/service";
import type { Platform } from "../platform";

/** What every other area stands on: sign-ins, staff, gyms and members. */
export function coreServices(platform: Platform) {
  const signIns = new SignInService(platform);
  const tries = new TryService(platform);
  const directory = new LocationDirectory(platform);
  const locations = new LocationService(platform, directory);
  const members = new MemberService(platform, directory);
  const codes = new CodeService(platform, tries);
  return {
    signIns,
    tries,
    directory,
    locations,
    members,
    codes,
    staff: new StaffService(platform, signIns, tries),
    auth: new AuthService(platform, members, signIns, tries, codes),
    credentials: new CredentialService(platform, signIns, tries, codes),
  };
}

export type Core = ReturnType<typeof coreServices>;
