import {
  authErrors,
  authRoutes,
  type TokenPair,
} from "@gym/contract/members/accounts/auth";
import {
  credentials,
  deletedMemberId,
  loadCredentials,
  saveCredentials,
  type Credentials,
} from "./credentials";
import { toFailure } from "./failure";
import { httpClient } from "./httpClient";

const isCurrent = ({ refreshToken }: Credentials) =>
  credentials.get()?.refreshToken === refreshToken;

async function trade(expired: Credentials) {
  await loadCredentials();
  if (!isCurrent(expired)) return;
  const { memberId, refreshToken } = expired;
  try {
    const { data } = await httpClient.post<TokenPair>(authRoutes.refresh.path, {
      refreshToken,
    });
    if (isCurrent(expired)) await saveCredentials({ ...data, memberId });
  } catch (error) {
    const { kind, status, code } = toFailure(error);
    if (code === authErrors.account_deleted.code && isCurrent(expired))
      deletedMemberId.set(memberId);
    if (kind === "refused" && status === 401 && isCurrent(expired))
      await saveCredentials(null);
    throw error;
  }
}

const underWay = new WeakMap<Credentials, Promise<void>>();

/** Any number of callers with the same expired tokens share one refresh. Only a refusal signs out. */
export function renewTokens(expired: Credentials): Promise<void> {
  const renewal =
    underWay.get(expired) ??
    trade(expired).finally(() => underWay.delete(expired));
  underWay.set(expired, renewal);
  return renewal;
}
