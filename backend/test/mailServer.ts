import { simpleParser } from "mailparser";
import { once } from "node:events";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback. While `refusing` is set, it turns every connection away. */
export async function startMailServer() {
  const state = { refusing: false, received: [] };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) =>
      done(state.refusing ? new Error("Try later") : undefined),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        state.received.push({
          ...mail,
          recipients: envelope.rcptTo.map(({ address }) => address),
        });
        done();
      }, done);
    },
  });
  // A client that is killed resets its connection.
  server.on("error", () => undefined);
  await once(server.listen(0, "127.0.0.1"), "listening");
  return Object.assign(state, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    stop: () => new Promise((done) => server.close(done)),
  });
}
