import { SECOND, SERVER_TIME_HEADER } from "@gym/contract/platform/durations";
import { create, isAxiosError, type AxiosResponse } from "axios";
import { reportNetworkFailure } from "@/device/crashReports";
import { serverOrigin } from "@/device/network";
import { activeLanguage } from "@/i18n/activeLanguage";
import { observable } from "@/utils/observable";
import { localFailure, toFailure } from "./failure";
import { noteServerTime } from "./serverClock";

/** Whether our server answered the last time it was asked. */
export const online = observable(true);

/** Rejects with a `Failure`. It carries no token: `callRoute` adds that. */
export const httpClient = create({
  baseURL: serverOrigin,
  timeout: 15 * SECOND,
  transitional: { clarifyTimeoutError: true },
});

/** The full address of a path on our server; a full address is left as it is. */
export const serverUrl = (url: string) => httpClient.getUri({ url });

function noteAnswer(response: AxiosResponse) {
  // The phone may have replayed this from its own cache, with the time at which it first came.
  if (/max-age=[1-9]/.test(String(response.headers["cache-control"])))
    return response;
  const serverTime: unknown = response.headers[SERVER_TIME_HEADER];
  noteServerTime(serverTime);
  if (serverTime) online.set(true);
  return response;
}

const sentAt = new WeakMap<object, number>();

/** On Android, React Native reports a request that ran out of time as it does one with no network. */
function ranOutOfTime(error: unknown): boolean {
  if (!isAxiosError(error) || !error.config?.timeout) return false;
  const waited = performance.now() - (sentAt.get(error.config) ?? Infinity);
  return error.code === "ERR_NETWORK" && waited >= error.config.timeout;
}

httpClient.interceptors.request.use((request) => {
  sentAt.set(request, performance.now());
  request.headers.set("Accept-Language", activeLanguage.get());
  return request;
});

httpClient.interceptors.response.use(noteAnswer, (error: unknown) => {
  const failure = ranOutOfTime(error)
    ? localFailure("timeout")
    : toFailure(error);
  if (isAxiosError(error) && error.response) noteAnswer(error.response);
  if (failure.kind === "offline") online.set(false);
  if (
    isAxiosError(error) &&
    failure.kind !== "refused" &&
    failure.code !== "cancelled"
  )
    reportNetworkFailure(
      `${error.config?.method?.toUpperCase()} ${error.config?.url}`,
      String(failure.status ?? failure.kind),
    );
  return Promise.reject(failure);
});
