import { SECOND } from "@gym/contract/platform/durations";
import { createTransport } from "nodemailer";
import type { Settings } from "../config/settings";
import type { Mailer, TextSender } from "./messages";
import { SignedEndpoint } from "./signedEndpoint";

const TIMEOUT = 10 * SECOND;

export function smtpMailer({
  SMTP_URL,
  MAIL_FROM,
}: Pick<Settings, "SMTP_URL" | "MAIL_FROM">): Mailer | null {
  if (!SMTP_URL) return null;
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  });
  return {
    async send({ to, subject, text, calendarFile }) {
      await transport.sendMail({
        from: MAIL_FROM,
        to: { name: "", address: to },
        subject,
        text,
        attachments: calendarFile
          ? [
              {
                filename: "booking.ics",
                contentType: "text/calendar; charset=utf-8; method=PUBLISH",
                content: calendarFile,
              },
            ]
          : [],
      });
    },
  };
}

export function signedTextSender({
  TEXT_GATEWAY_URL,
  TEXT_GATEWAY_SECRET,
}: Pick<
  Settings,
  "TEXT_GATEWAY_URL" | "TEXT_GATEWAY_SECRET"
>): TextSender | null {
  if (!TEXT_GATEWAY_URL || !TEXT_GATEWAY_SECRET) return null;
  const endpoint = new SignedEndpoint(
    TEXT_GATEWAY_URL,
    TEXT_GATEWAY_SECRET,
    TIMEOUT,
  );
  return {
    async send(message) {
      await endpoint.post("messages", message);
    },
  };
}
