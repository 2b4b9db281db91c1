import { distance } from "geokdbush";
import type { Position } from "@/device/position";

/** In kilometres; null when the phone's position is not known. */
export const distanceTo = (to: Position, from: Position | undefined) =>
  from ? distance(from.lng, from.lat, to.lng, to.lat) : null;
