import type { Language } from "@gym/contract/platform/language";
import type { FastifyRequest } from "fastify";
import ipaddr from "ipaddr.js";
import { languageOf } from "./language";

/** Where a request came from, for limits on tries and the list of devices. */
export interface Client {
  /** See `networkOf`. */
  address: string;
  device: string;
  language: Language;
}

/** An IPv4 address, or an IPv6 /64, since one subscriber is given a whole /64. */
export function networkOf(ip: string): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  const network = new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0]);
  return `${network.toString()}/64`;
}

export const clientOf = (request: FastifyRequest): Client => ({
  address: networkOf(request.ip),
  device: (request.headers["user-agent"] ?? "").slice(0, 300),
  language: languageOf(request),
});
