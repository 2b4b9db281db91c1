import { errorBodySchema } from "@gym/contract/platform/errors";
import { isAxiosError } from "axios";
import { translate } from "@/i18n/translate";
import { isRefusal } from "./retryPolicy";

/** Why a call failed, as plain data. `message` is always fit to show. */
export interface Failure {
  /** `refused`: the server said no, and asking again unchanged won't help. `fault`: a 5xx, a 429 or a bug. */
  kind: "offline" | "timeout" | "refused" | "fault";
  code: string;
  message: string;
  status?: number;
  fields?: Record<string, string>;
  /** Whatever else the refusal carried, such as a `count`. */
  details?: Record<string, unknown>;
}

const TOO_MANY_REQUESTS = 429;

export const localFailure = (
  kind: "offline" | "timeout" | "fault",
  code: string = kind,
): Failure => ({
  kind,
  code,
  message: translate(
    `common.failure.${kind === "fault" ? "unexpected" : kind}`,
  ),
});

function answeredFailure(status: number, data: unknown): Failure {
  const body = errorBodySchema.safeParse(data);
  // An answer in another shape came from a proxy or a Wi-Fi portal, not from our rules.
  if (!body.success) return { ...localFailure("fault"), status };
  const { code, message, fields, ...details } = body.data;
  const kind =
    status >= 500 || status === TOO_MANY_REQUESTS ? "fault" : "refused";
  return { kind, status, code, message, fields, details };
}

const isFailure = (error: unknown): error is Failure =>
  typeof error === "object" &&
  error !== null &&
  "kind" in error &&
  "code" in error;

/** Takes anything caught, or a hook's `error`. */
export function toFailure(error: unknown): Failure {
  if (isFailure(error)) return error;
  if (!isAxiosError(error)) return localFailure("fault");
  if (error.response)
    return answeredFailure(error.response.status, error.response.data);
  if (error.code === "ERR_CANCELED") return localFailure("fault", "cancelled");
  return localFailure(error.code === "ETIMEDOUT" ? "timeout" : "offline");
}

export const isRetryable = (error: unknown) => !isRefusal(toFailure(error));
