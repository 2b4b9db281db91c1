import { once } from "node:events";
import { connect } from "node:net";
import { text } from "node:stream/consumers";
import { expect, onTestFinished, test } from "vitest";
import { signUpByEmail } from "../accounts";
import { membershipOf } from "../membership";
import { postgresUrl } from "../database";
import { startGatewayServer } from "../gatewayServer";
import { spawnServer } from "../serverProcess";
import { scratchStorage } from "../storage";

test.runIf(postgresUrl)(
  "SIGTERM finishes a payment under way, and turns a late request away in the usual shape",
  async () => {
    const { environment, remove } = await scratchStorage({ blank: true });
    onTestFinished(remove);
    const gateway = await startGatewayServer();
    onTestFinished(gateway.stop);
    const server = await spawnServer(
      {
        ...environment,
        ...gateway.settings,
        SECRET: "a server secret of 32 characters or more",
      },
      { command: "serve" },
    );
    onTestFinished(() => server.stop("SIGKILL"));
    const late = connect(Number(new URL(server.url).port), "127.0.0.1");
    await once(late, "connect");
    late.write("GET /config HTTP/1.1\r\nHost: gym\r\n");
    const charge = gateway.hold("charge", "after");
    const joining = membershipOf(
      server.client,
      await signUpByEmail(server.client),
    ).join(gateway.tokenFor());
    await charge.arrived;

    const exitCode = server.stop("SIGTERM");
    await expect
      .poll(() =>
        fetch(`${server.url}/health`).then(
          ({ ok }) => ok,
          () => false,
        ),
      )
      .toBe(false);
    late.write("\r\n");
    const [head, body] = (await text(late)).split("\r\n\r\n");
    expect(head).toMatch(/^HTTP\/1.1 503.*retry-after/s);
    expect(JSON.parse(body)).toEqual({
      code: "unavailable",
      message: expect.any(String),
    });

    charge.release();
    expect((await joining).body.state).toBe("active");
    expect(await exitCode).toBe(0);
  },
);
