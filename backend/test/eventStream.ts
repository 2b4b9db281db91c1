import { createParser } from "eventsource-parser";
import { get, type IncomingMessage } from "node:http";

/** Opens a stream of server-sent events on a connection of its own, and resolves at the first one. */
export function openEventStream<Data>(
  url: string,
  onEvent?: (data: Data) => void,
) {
  const events: Data[] = [];
  const stream = { events, ended: false, close: () => {} };
  return new Promise<typeof stream>((resolve, reject) => {
    const parser = createParser({
      onEvent(event) {
        const data = JSON.parse(event.data) as Data;
        events.push(data);
        onEvent?.(data);
        resolve(stream);
      },
    });
    const request = get(url, { agent: false }, (response: IncomingMessage) => {
      response.setEncoding("utf8").on("data", parser.feed);
      response.on("close", () => {
        stream.ended = true;
        reject(new Error(`No event; the status was ${response.statusCode}`));
      });
    }).on("error", reject);
    stream.close = () => void request.destroy();
  });
}
