import type { FastifyReply } from "fastify";

/** 201 for a new log, 200 for a duplicate. */
export function answerCreated<Log>(
  reply: FastifyReply,
  { isNew, log }: { isNew: boolean; log: Log },
): Log {
  reply.code(isNew ? 201 : 200);
  return log;
}
