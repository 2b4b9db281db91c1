import { DeliveryService } from "../../notices/deliveryService";
import { NoticeService } from "../../notices/service";
import type { Platform } from "../platform";
import type { Core } from "./core";

export const noticeServices = (platform: Platform, { members }: Core) => ({
  notices: new NoticeService(platform, members),
  deliveries: new DeliveryService(platform),
});

export type Notices = ReturnType<typeof noticeServices>;
