import type { Permission } from "./permission";
import { roundedPosition, type Position } from "./position";

const STATES = {
  granted: "granted",
  prompt: "askable",
  denied: "denied",
} as const;
const PERMISSION_DENIED = 1;

export const currentPosition = () =>
  new Promise<Position>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve(roundedPosition(coords)),
      reject,
      { maximumAge: 5 * 60_000, timeout: 15_000 },
    ),
  );

export const locationPermission: Permission = {
  check: async () =>
    STATES[(await navigator.permissions.query({ name: "geolocation" })).state],
  // A browser asks only when a position is wanted.
  request: () =>
    currentPosition().then(
      () => "granted",
      ({ code }: GeolocationPositionError) =>
        code === PERMISSION_DENIED ? "denied" : "granted",
    ),
};
