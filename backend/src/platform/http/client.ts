import type { Language } from "@gym/contract/platform/language";
import type { FastifyRequest } from "fastify";
import { languageOf } from "./language";

/** Where a request came from, for limits on tries and the list of devices. */
export interface Client {
  address: string;
  device: string;
  language: Language;
}

export const clientOf = (request: FastifyRequest): Client => ({
  address: request.ip,
  device: (request.headers["user-agent"] ?? "").slice(0, 300),
  language: languageOf(request),
});
