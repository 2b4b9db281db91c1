import { crowdingErrors } from "@gym/contract/door/crowding/live";
import { commonErrors } from "@gym/contract/platform/errors";
import type { FastifyReply } from "fastify";
import type { OutgoingHttpHeaders, ServerResponse } from "node:http";
import { clientOf } from "#platform/http/client";
import { ApiError } from "#platform/http/apiError";

const MOST_STREAMS = 50_000;
const MOST_FOR_A_MEMBER = 20;
/** Beyond what the operating system holds for it. A watcher this far behind is cut off, and catches up by reconnecting. */
export const MOST_UNSENT_BYTES = 64 * 1024;

export function sendEvent(response: ServerResponse, data: unknown): void {
  if (response.writableEnded) return;
  if (response.writableLength > MOST_UNSENT_BYTES) response.destroy();
  else response.write(`data: ${JSON.stringify(data)}\n\n`);
}

/** The open server-sent event streams of one server. */
export class EventStreams {
  private readonly responses = new Set<ServerResponse>();
  private readonly held = new Map<string, number>();
  private closing = false;

  constructor(private readonly mostForAnAddress: number) {}

  /** `subscribe` starts sending, and returns the way to stop. Members count apart from their address, which many may share. */
  open(
    reply: FastifyReply,
    subscribe: (send: (data: unknown) => void) => () => void,
    memberId: string | null = null,
  ): FastifyReply {
    if (this.closing || this.responses.size >= MOST_STREAMS)
      throw new ApiError(commonErrors.unavailable);
    const holder = memberId ?? clientOf(reply.request).address;
    const most = memberId ? MOST_FOR_A_MEMBER : this.mostForAnAddress;
    if ((this.held.get(holder) ?? 0) >= most)
      throw new ApiError(crowdingErrors.too_many_streams);
    const response = reply.hijack().raw;
    if (response.destroyed) return reply;
    response.writeHead(200, {
      ...(reply.getHeaders() as OutgoingHttpHeaders),
      "content-type": "text/event-stream",
      "cache-control": "no-store, no-transform",
      "x-accel-buffering": "no",
    });
    this.responses.add(response);
    this.hold(holder, 1);
    const unsubscribe = subscribe((data) => sendEvent(response, data));
    response.once("close", () => {
      this.responses.delete(response);
      this.hold(holder, -1);
      unsubscribe();
    });
    return reply;
  }

  private hold(holder: string, change: number): void {
    const count = (this.held.get(holder) ?? 0) + change;
    if (count > 0) this.held.set(holder, count);
    else this.held.delete(holder);
  }

  /** A stream never ends by itself, and would hold up a shutdown for ever. */
  closeAll(): void {
    this.closing = true;
    for (const response of this.responses) {
      const { socket } = response;
      response.end();
      socket?.destroy();
    }
  }
}
