import { expect, test, vi } from "vitest";
import { useTestServer } from "#test/server";

const said = vi.spyOn(console, "error").mockImplementation(() => undefined);
const { client, server } = await useTestServer({ METRICS_PORT: "0" });
const address = said.mock.calls[0][0].replace("Metrics at ", "");
said.mockRestore();

test("metrics are on loopback, on their own port, and name routes without ids", async () => {
  expect(address).toMatch(/^http:\/\/127\.0\.0\.1:\d+\/metrics$/);
  expect((await fetch(`${client.url}/metrics`)).status).toBe(404);
  server.sweeper.start();
  const { id } = await client.makeGym();
  await fetch(`${client.url}/locations/${id}`);

  const metrics = await (await fetch(address)).text();
  expect(metrics.split("\n")).toEqual(
    expect.arrayContaining([
      'gym_request_duration_seconds_count{method="GET",route="/locations/:id",status="200"} 1',
      'gym_request_duration_seconds_count{method="GET",route="other",status="404"} 1',
      "gym_requests_shed_total 0",
      "gym_database_up 1",
      'gym_database_waiting{lane="urgent"} 0',
      'gym_sweep_failures{sweep="renewals"} 0',
      'gym_sweep_set_aside{sweep="renewals"} 0',
    ]),
  );
  expect(metrics).toContain("process_resident_memory_bytes");
  expect(metrics).not.toContain(id);
});
