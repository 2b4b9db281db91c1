import { SERVER_TIME_HEADER } from "@gym/contract/platform/durations";
import { AxiosError } from "axios";
import { httpClient } from "../src/api/httpClient";

class Reply {
  constructor(status, data) {
    Object.assign(this, { status, data });
  }
}

export const refusal = (status, code, rest = {}) =>
  new Reply(status, { code, message: code, ...rest });
export const OFFLINE = new Reply("ERR_NETWORK");
export const TIMEOUT = new Reply("ETIMEDOUT");

/**
 * Answers the app's HTTP client from `routes`, such as `{ "GET /me": member }`. A value may be a
 * function of the request. Anything else is offline. Returns the requests, as they arrive.
 */
export function fakeServer(routes, { now = Date.now } = {}) {
  const requests = [];
  httpClient.defaults.adapter = async (config) => {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      query: config.params,
      body:
        typeof config.data === "string" ? JSON.parse(config.data) : config.data,
      token: config.headers.get("Authorization")?.replace("Bearer ", ""),
      headers: config.headers,
    };
    requests.push(request);
    const handler = request.route in routes ? routes[request.route] : OFFLINE;
    const answer =
      typeof handler === "function" ? await handler(request) : handler;
    const { status, data } =
      answer instanceof Reply ? answer : { status: 200, data: answer };
    if (typeof status === "string")
      throw new AxiosError(status, status, config);

    const response = {
      status,
      data,
      config,
      headers: { [SERVER_TIME_HEADER]: String(now()) },
    };
    if (status >= 400)
      throw new AxiosError(
        "Refused",
        "ERR_BAD_RESPONSE",
        config,
        null,
        response,
      );
    return response;
  };
  return requests;
}
