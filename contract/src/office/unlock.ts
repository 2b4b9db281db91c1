import { z } from "zod";
import { gateIdentitySchema } from "../door/entry/scan";
import { defineErrors } from "../platform/errors";
import { idParams, text } from "../platform/fields";
import { defineRoute } from "../platform/route";

export const unlockErrors = defineErrors({
  gate_offline: {
    status: 409,
    en: "The door did not answer, and it will not open later. It is offline, or does not run the door program.",
    ja: "ドアから応答がありません。あとから解錠されることもありません。オフラインか、ドア用プログラムが動いていません。",
  },
  lock_failed: {
    status: 409,
    en: "The door answered, but its lock did not. Check the relay.",
    ja: "ドアは応答しましたが、錠が動きませんでした。リレーを確認してください。",
  },
  unlock_unconfirmed: {
    status: 409,
    en: "The door took the order and then lost its link. It may have opened.",
    ja: "ドアが指示を受け取ったあと、通信が切れました。解錠された可能性があります。",
  },
});

export const unlockRoutes = {
  unlock: defineRoute({
    method: "POST",
    path: "/admin/gates/:id/unlock",
    access: "staff",
    summary: "Open a door now; it answers once the lock has been worked",
    params: idParams,
    body: z.object({ reason: text(300) }),
    response: gateIdentitySchema,
  }),
};
