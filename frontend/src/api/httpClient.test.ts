import { HOUR, SERVER_TIME_HEADER } from "@gym/contract/platform/durations";
import { fakeServer, OFFLINE } from "@test/fakeServer";
import { httpClient, online } from "./httpClient";
import { clockOffset } from "./serverClock";

test("a network error that comes at the deadline is a timeout, as Android reports one", async () => {
  const clock = jest.spyOn(performance, "now").mockReturnValue(0);
  fakeServer({
    "GET /slow": () =>
      clock.mockReturnValue(httpClient.defaults.timeout) && OFFLINE,
  });
  await expect(httpClient.get("/slow")).rejects.toMatchObject({
    kind: "timeout",
  });
  expect(online.get()).toBe(true);
  await expect(httpClient.get("/other")).rejects.toMatchObject({
    kind: "offline",
  });
  clock.mockRestore();
});

test("an answer that may have come from the phone's cache does not set the clock", async () => {
  const answer = (headers) =>
    httpClient.get("/", {
      adapter: async () => ({
        status: 200,
        headers: {
          ...headers,
          [SERVER_TIME_HEADER]: String(Date.now() - HOUR),
        },
      }),
    });
  await answer({ "cache-control": "public, max-age=3600" });
  expect(clockOffset.get()).toBe(0);
  await answer({});
  expect(clockOffset.get()).toBeLessThanOrEqual(-HOUR);
});
