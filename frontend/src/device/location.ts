import * as Location from "expo-location";
import { permissionState, type Permission } from "./permission";
import { roundedPosition, type Position } from "./position";

const FRESH_FOR_MS = 5 * 60_000;

export const locationPermission: Permission = {
  check: () => Location.getForegroundPermissionsAsync().then(permissionState),
  request: () =>
    Location.requestForegroundPermissionsAsync().then(permissionState),
};

export async function currentPosition(): Promise<Position> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: FRESH_FOR_MS })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      // Android's dialog sends the app to the back, and coming forward asks again, without end.
      mayShowUserSettingsDialog: false,
    }));
  return roundedPosition(coords);
}
