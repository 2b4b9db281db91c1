import type { GymLocation } from "@gym/contract/gyms/location";
import { phrase } from "@gym/contract/platform/language";
import type { GateService } from "#door";
import type { EditOptions, LocationService } from "#gyms";
import type { BroadcastService } from "#members";

const HOME_GYM_CLOSED = {
  title: { en: "Your home gym has closed", ja: "ホーム店舗が閉店しました" },
  body: {
    en: "{gym} has closed for good. Your membership covers all our other gyms, so please choose a new home gym.",
    ja: "{gym}は閉店しました。ほかの店舗は引き続きご利用いただけます。新しいホーム店舗を選んでください。",
  },
};

/** Closes a gym for good. Its visits, bookings and payments stay. */
export class RetirementService {
  constructor(
    private readonly locations: LocationService,
    private readonly gates: GateService,
    private readonly broadcasts: BroadcastService,
  ) {}

  /** Asking again finishes whatever a failure left undone, and tells nobody twice. */
  async retire(id: string, options: EditOptions): Promise<GymLocation> {
    const gym = await this.locations.setRetired(
      id,
      true,
      options,
      (tx, { name }) =>
        this.broadcasts.send(tx, {
          kind: "home_gym_closed",
          homeLocationId: id,
          link: "/account/home-gym",
          byMail: true,
          text: (language) => ({
            title: HOME_GYM_CLOSED.title[language],
            body: phrase(HOME_GYM_CLOSED.body, language, { gym: name }),
          }),
        }),
    );
    // Or its unplugged doors would be reported as silent for ever.
    for (const gate of this.gates.liveAt(id)) await this.gates.revoke(gate.id);
    return gym;
  }

  reopen(id: string): Promise<GymLocation> {
    return this.locations.setRetired(id, false);
  }
}
