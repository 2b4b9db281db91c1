import type { ChainProfile } from "@gym/contract/platform/chainProfile";
import { SECOND } from "@gym/contract/platform/durations";
import { createTransport } from "nodemailer";
import type { Settings } from "../config/settings";
import type { Mailer, TextSender } from "./messages";
import { SignedEndpoint } from "./signedEndpoint";

const TIMEOUT = 10 * SECOND;

const signatureOf = (chain: ChainProfile) =>
  ["\n\n-- ", chain.name, chain.companyName, chain.helpPhone, chain.helpEmail]
    .filter(Boolean)
    .join("\n");

/** With a `sender`, each mail goes under the chain's name, ends with its contact, and is answered to its help address. */
export function smtpMailer(
  { SMTP_URL, MAIL_FROM = "" }: Pick<Settings, "SMTP_URL" | "MAIL_FROM">,
  sender?: () => ChainProfile,
): Mailer | null {
  if (!SMTP_URL) return null;
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  });
  return {
    async send({ to, subject, text, calendarFile }) {
      const chain = sender?.();
      const isBareAddress = !MAIL_FROM.includes("<");
      await transport.sendMail({
        from:
          chain && isBareAddress
            ? { name: chain.name, address: MAIL_FROM }
            : MAIL_FROM,
        replyTo: chain?.helpEmail || undefined,
        to: { name: "", address: to },
        subject,
        text: chain ? text + signatureOf(chain) : text,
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
