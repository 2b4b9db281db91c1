import { SECOND } from "@gym/contract/platform/durations";
import {
  crowdingRoutes,
  STREAM_REPEATS_EVERY,
  type CrowdingEvent,
} from "@gym/contract/door/crowding/live";
import { createParser } from "eventsource-parser";
import { fetch } from "expo/fetch";
import { serverUrl } from "./httpClient";

/** A proxy that buffers the stream shows as a first event that never comes. */
const FIRST_EVENT_WITHIN = 8 * SECOND;
const LONGEST_SILENCE = STREAM_REPEATS_EVERY + 15 * SECOND;

/** Resolves when the stream is over, for whatever reason: ended, broken, gone quiet or aborted. */
export async function readCrowdingStream(
  ids: string,
  signal: AbortSignal,
  onEvent: (event: CrowdingEvent) => void,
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
      onEvent(JSON.parse(data) as CrowdingEvent);
    },
  });
  try {
    const response = await fetch(
      serverUrl(`${crowdingRoutes.occupanciesStream.path}?ids=${ids}`),
      { headers: { accept: "text/event-stream" }, signal: connection.signal },
    );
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
