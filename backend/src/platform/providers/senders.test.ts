import { createHmac } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { expect, onTestFinished, test } from "vitest";
import { startMailServer } from "#test/mailServer";
import { signedTextSender, smtpMailer } from "./senders";
import { EndpointFailure, SignedEndpoint } from "./signedEndpoint";

const SECRET = "s".repeat(32);

async function localEndpoint(answer) {
  const server = createServer(answer);
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}/hooks`;
}

test("mail arrives as plain text, and a line break in the subject adds no header", async () => {
  const mailServer = await startMailServer();
  onTestFinished(mailServer.stop);
  const mailer = smtpMailer({
    SMTP_URL: mailServer.url,
    MAIL_FROM: "gym@gym.example",
  });
  await mailer.send({
    to: "a@gym.example",
    subject: "領収書\r\nBcc: b@gym.example",
    text: "<b>¥3,278</b>",
  });
  expect(mailServer.received).toMatchObject([
    {
      recipients: ["a@gym.example"],
      subject: "領収書 Bcc: b@gym.example",
      text: "<b>¥3,278</b>\n",
      html: false,
    },
  ]);

  const calendarFile = "BEGIN:VCALENDAR\r\nSUMMARY:ネイル\r\nEND:VCALENDAR\r\n";
  await mailer.send({
    to: "a@gym.example",
    subject: "Booked",
    text: "",
    calendarFile,
  });
  const [attached] = mailServer.received[1].attachments;
  expect([attached.contentType, String(attached.content)]).toEqual([
    "text/calendar",
    calendarFile,
  ]);

  mailServer.refusing = true;
  await expect(
    mailer.send({ to: "a@gym.example", subject: "Again", text: "" }),
  ).rejects.toThrow("Try later");
});

test("a text message is signed as the manual says", async () => {
  const seen = [];
  const url = await localEndpoint(async (request, response) => {
    seen.push({
      path: request.url,
      headers: request.headers,
      body: await text(request),
    });
    response.writeHead(204).end();
  });
  const message = { id: "notice-1", to: "+819012345678", text: "こんにちは" };
  await signedTextSender({
    TEXT_GATEWAY_URL: url,
    TEXT_GATEWAY_SECRET: SECRET,
  }).send(message);
  const [{ path, headers, body }] = seen;
  expect([path, JSON.parse(body)]).toEqual(["/hooks/messages", message]);
  expect(headers["x-signature"]).toBe(
    createHmac("sha256", SECRET)
      .update(`${headers["x-timestamp"]}.messages.${body}`)
      .digest("hex"),
  );
});

test.each([
  ["refuses", (_, response) => response.writeHead(500).end()],
  ["hangs", () => undefined],
  ["drops the link", (request) => request.socket.destroy()],
  [
    "redirects",
    (_, response) => response.writeHead(307, { location: "/elsewhere" }).end(),
  ],
  ["answers with a web page", (_, response) => response.end("<html>")],
])("an endpoint that %s is a failure", async (_, answer) => {
  const endpoint = new SignedEndpoint(await localEndpoint(answer), SECRET, 200);
  await expect(endpoint.post("messages", {})).rejects.toBeInstanceOf(
    EndpointFailure,
  );
});
