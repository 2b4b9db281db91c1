import { commonErrors, type ErrorKind } from "@gym/contract/platform/errors";
import type {
  Language,
  Wording,
  WordingValues,
} from "@gym/contract/platform/language";

export interface ErrorDetails {
  /** Fills the message's `{marks}`. */
  values?: WordingValues | ((language: Language) => WordingValues);
  /** Facts added to the answer, such as a `count`. */
  facts?: Record<string, unknown>;
  /** The field that the message belongs beside. */
  field?: string;
}

/** A refusal that the caller is meant to read. */
export class ApiError extends Error {
  constructor(
    readonly kind: ErrorKind,
    readonly details: ErrorDetails = {},
  ) {
    super(kind.code);
  }
}

export const invalidField = (field: string, wording: Wording): ApiError =>
  new ApiError({ ...commonErrors.invalid_input, ...wording }, { field });

export function found<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined)
    throw new ApiError(commonErrors.not_found);
  return value;
}
