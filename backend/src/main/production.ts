import type { Settings } from "#platform/config/settings";
import { HttpGateway } from "#platform/providers/httpGateway";
import type { Providers } from "#platform/providers/providers";
import { signedTextSender, smtpMailer } from "#platform/providers/senders";
import { SignedEndpoint } from "#platform/providers/signedEndpoint";
import { readableCode } from "#platform/security/secrets";
import { systemClock } from "#platform/time/clock";
import { openFoundation } from "#platform/platform";
import type { Server } from "#platform/server";
import { assembleServer } from "./server";
import type { Services } from "./services";

export async function startProduction(settings: Settings): Promise<Server> {
  const providers: Providers = {
    payments: new HttpGateway(
      new SignedEndpoint(
        settings.PAYMENT_GATEWAY_URL!,
        settings.PAYMENT_GATEWAY_SECRET!,
      ),
    ),
    mailer: smtpMailer(settings, () => server.platform.chain.profile),
    texts: signedTextSender(settings),
  };
  const server: Server<Services> = await assembleServer({
    ...(await openFoundation(settings)),
    clock: systemClock,
    providers,
  });
  const password = settings.ADMIN_PASSWORD ?? readableCode(20);
  const firstAdmin = await server.services.staff.ensureFirstAdmin(password);
  if (firstAdmin.created && !settings.ADMIN_PASSWORD)
    console.error(
      `The first staff account, shown only now: ${firstAdmin.email} ${password}`,
    );
  if (!providers.mailer)
    console.error(
      "SMTP_URL is not set: no e-mail goes out, so no address can be verified and no password reset by e-mail.",
    );
  if (!providers.texts)
    console.error(
      "TEXT_GATEWAY_URL is not set: no text goes out, so nobody can join or sign in by phone number.",
    );
  await server.listen();
  server.sweeper.start();
  console.error(`Serving ${server.url()}/app/`);
  return server;
}
