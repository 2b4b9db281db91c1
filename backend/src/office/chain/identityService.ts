import type { ChainProfile } from "@gym/contract/platform/chainProfile";
import { palettes } from "@gym/contract/platform/palette";
import { transact } from "#platform/db/transaction";
import { redrawImage } from "#platform/images/redrawImage";
import type { Platform } from "#platform/platform";

const LOGO_SIDE = 512;

/** The name, details and logo under which members meet the chain. */
export class IdentityService {
  constructor(private readonly platform: Platform) {}

  get profile(): ChainProfile {
    return this.platform.chain.profile;
  }

  get logo(): Buffer | undefined {
    return this.platform.chain.logo?.png;
  }

  async change(changes: Partial<ChainProfile>): Promise<ChainProfile> {
    const { db, chain } = this.platform;
    const profile = { ...chain.profile, ...changes };
    await transact(db, (tx) => chain.save(tx, profile));
    return profile;
  }

  /** A square on white reads in light and dark, and also serves as the home screen's icon. */
  async setLogo(upload: Buffer | null): Promise<void> {
    const { db, chain } = this.platform;
    const background = "white";
    const png =
      upload &&
      (await redrawImage(upload, LOGO_SIDE, (image) =>
        image
          .resize(LOGO_SIDE, LOGO_SIDE, {
            fit: "contain",
            withoutEnlargement: false,
            background,
          })
          .flatten({ background })
          .png({ palette: true }),
      ));
    await transact(db, (tx) => chain.saveLogo(tx, png));
  }

  /** What a browser needs to put the web app on a home screen. */
  manifest() {
    const { profile, logo } = this.platform.chain;
    return {
      id: "/app/",
      name: profile.name,
      short_name: profile.name,
      start_url: "/app/",
      scope: "/app/",
      display: "standalone",
      background_color: palettes.light.page,
      theme_color: palettes.light.page,
      icons: [
        {
          src: logo?.url ?? "/logo",
          sizes: `${LOGO_SIDE}x${LOGO_SIDE}`,
          type: "image/png",
        },
      ],
    };
  }
}
