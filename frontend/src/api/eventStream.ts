import { SECOND } from "@gym/contract/platform/durations";
import {
  liveRoutes,
  STREAM_REPEATS_EVERY,
  type LiveEvent,
} from "@gym/contract/door/crowding/live";
import { createParser } from "eventsource-parser";
import { fetch } from "expo/fetch";
import { credentials } from "./credentials";
import { serverUrl } from "./httpClient";
import { renewTokens } from "./renewTokens";

/** A proxy that buffers the stream shows as a first event that never comes. */
const FIRST_EVENT_WITHIN = 8 * SECOND;
const LONGEST_SILENCE = STREAM_REPEATS_EVERY + 15 * SECOND;

/** A member's stream is opened with their token, which is renewed once if it has expired. */
async function open(query: string, signal: AbortSignal, mayRenew = true) {
  const member = credentials.get();
  const { path } = member ? liveRoutes.memberStream : liveRoutes.publicStream;
  const response = await fetch(serverUrl(`${path}?${query}`), {
    headers: {
      accept: "text/event-stream",
      ...(member && { authorization: `Bearer ${member.accessToken}` }),
    },
    signal,
  });
  if (!member || !mayRenew || response.status !== 401) return response;
  await renewTokens(member);
  return open(query, signal, false);
}

/** Resolves when the stream is over, for whatever reason: ended, broken, gone quiet or aborted. */
export async function readEventStream(
  query: string,
  signal: AbortSignal,
  onEvent: (event: LiveEvent) => void,
): Promise<void> {
  const connection = new AbortController();
  const hangUp = () => connection.abort();
  signal.addEventListener("abort", hangUp);
  let silence = setTimeout(hangUp, FIRST_EVENT_WITHIN);

  const decoder = new TextDecoder();
  const parser = createParser({
    onEvent({ data }) {
      clearTimeout(silence);
      silence = setTimeout(hangUp, LONGEST_SILENCE);
      onEvent(JSON.parse(data) as LiveEvent);
    },
  });
  try {
    const response = await open(query, connection.signal);
    const reader = response.body?.getReader();
    while (response.ok && reader) {
      const { done, value } = await reader.read();
      if (done) break;
      parser.feed(decoder.decode(value, { stream: true }));
    }
  } catch {
    // The caller does the same after every kind of ending.
  } finally {
    clearTimeout(silence);
    signal.removeEventListener("abort", hangUp);
    hangUp();
  }
}
