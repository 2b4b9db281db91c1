import { Agent } from "undici";

export const MOST_ANSWER_BYTES = 1024 * 1024;

/** Carries every request to an operator's endpoint. It hangs up on a longer answer, and unpacks none. */
export const outside = new Agent({ maxResponseSize: MOST_ANSWER_BYTES });
