import { chainAdminRoutes, gymLifeRoutes } from "@gym/contract/office/chain";
import { identityRoutes } from "@gym/contract/platform/chainProfile";
import type { Api } from "#platform/http/api";
import { languageOf } from "#platform/http/language";
import { imageIn, KEPT_FOR_GOOD, takingImage } from "#platform/images/uploads";
import type { Office } from "../wiring";

function identityController(api: Api, { identity }: Office): void {
  api.handle(identityRoutes.logo, ({ query, reply }) => {
    const { logo } = identity;
    reply.header("cache-control", logo && query.v ? KEPT_FOR_GOOD : "no-cache");
    return logo
      ? reply.type("image/png").send(logo)
      : reply.redirect("/app/icon.png", 302);
  });
  api.handle(identityRoutes.manifest, ({ reply }) =>
    reply
      .type("application/manifest+json")
      .header("cache-control", "no-cache")
      .send(JSON.stringify(identity.manifest())),
  );
  api.handle(chainAdminRoutes.profile, () => identity.profile);
  api.handle(chainAdminRoutes.changeProfile, ({ body }) =>
    identity.change(body),
  );
  api.handle(
    chainAdminRoutes.setLogo,
    ({ request }) => identity.setLogo(imageIn(request)),
    takingImage(api.http, chainAdminRoutes.setLogo),
  );
  api.handle(chainAdminRoutes.removeLogo, () => identity.setLogo(null));
}

export function chainController(api: Api, services: Office): void {
  const { opening, retirement } = services;
  identityController(api, services);
  api.handle(chainAdminRoutes.opening, async () => ({
    missing: await opening.missing(),
  }));
  api.handle(chainAdminRoutes.sendTestMail, ({ staffId, request }) =>
    opening.sendTestMail(staffId, languageOf(request)),
  );
  api.handle(chainAdminRoutes.keepPrizes, () => opening.keepPrizes());
  api.handle(gymLifeRoutes.retire, ({ params, query }) =>
    retirement.retire(params.id, query),
  );
  api.handle(gymLifeRoutes.reopen, ({ params }) =>
    retirement.reopen(params.id),
  );
}
