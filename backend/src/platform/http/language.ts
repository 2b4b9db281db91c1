import { LANGUAGES, type Language } from "@gym/contract/platform/language";
import type { FastifyRequest } from "fastify";
import Negotiator from "negotiator";

export const languageOf = (request: FastifyRequest): Language =>
  (new Negotiator(request).language([...LANGUAGES]) as Language | undefined) ??
  "en";
