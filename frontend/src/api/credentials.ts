import type { TokenPair } from "@gym/contract/members/accounts/auth";
import { reportError } from "@/device/crashReports";
import { secureStorage } from "@/device/secureStorage";
import { observable } from "@/utils/observable";

export interface Credentials extends TokenPair {
  memberId: string;
}

const STORAGE_KEY = "gym.credentials";

export const credentials = observable<Credentials | null>(null);

/** The member whose account is known to be deleted. It is set while they are still signed in. */
export const deletedMemberId = observable<string | null>(null);

let lastSeenInStorage: string | null = null;

/**
 * Takes up what storage holds, if it changed behind our back: at launch, or because another
 * browser tab renewed the tokens. Storage that throws reads as unchanged.
 */
export async function loadCredentials() {
  try {
    const stored = await secureStorage.read(STORAGE_KEY);
    if (stored === lastSeenInStorage) return;
    lastSeenInStorage = stored;
    credentials.set(
      stored === null ? null : (JSON.parse(stored) as Credentials),
    );
  } catch (error) {
    reportError(error);
  }
}

/** If storage fails, the change still holds until the app closes. */
export async function saveCredentials(next: Credentials | null) {
  credentials.set(next);
  const text = next && JSON.stringify(next);
  try {
    await (text === null
      ? secureStorage.remove(STORAGE_KEY)
      : secureStorage.write(STORAGE_KEY, text));
    lastSeenInStorage = text;
  } catch (error) {
    reportError(error);
  }
}
