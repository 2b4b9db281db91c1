import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";

/** Stands in front of a test's own server on loopback, as a network that can fail. */
export async function startRelay(targetUrl: string) {
  const url = new URL(targetUrl);
  let targetPort = Number(url.port);
  const sockets = new Set<Socket>();
  let state: "working" | "cut" | "hanging" = "working";

  function forward(from: Socket, to: Socket) {
    sockets.add(from.setNoDelay());
    from.on("data", (bytes) => {
      if (state === "working") to.write(bytes);
    });
    from.on("error", () => undefined);
    from.on("close", () => {
      sockets.delete(from);
      if (state !== "hanging") to.end();
    });
  }

  const server = createServer((caller) => {
    if (state === "cut") return void caller.resetAndDestroy();
    const target = connect(targetPort, "127.0.0.1");
    forward(caller, target);
    forward(target, caller);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  url.port = String((server.address() as AddressInfo).port);

  function become(next: typeof state) {
    state = next;
    for (const socket of sockets) socket.destroy();
  }
  return {
    url: url.href,
    /** Breaks every connection and turns new ones away. */
    cut: () => become("cut"),
    /** Swallows everything, and tells neither side. */
    hang: () => void (state = "hanging"),
    mend: () => become("working"),
    /** For a server that has started again on another port. */
    pointAt: (next: string) => void (targetPort = Number(new URL(next).port)),
    async stop() {
      become("cut");
      await once(server.close(), "close");
    },
  };
}
