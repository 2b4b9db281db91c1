import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import MapView, { Marker, type Region } from "react-native-maps";
import { useReduceMotion } from "@/hooks/useReduceMotion";
import { duration, useTheme } from "@/theme";
import {
  cornersOf,
  TILE,
  toPoint,
  toPosition,
  type Camera,
  type Size,
} from "./camera";
import type { MapSurfaceProps } from "./surface";

const CENTRE = { x: 0.5, y: 0.5 };

function regionOf(camera: Camera, size: Size): Region {
  const [topLeft, bottomRight] = cornersOf(camera, size);
  const [from, to] = [toPosition(topLeft), toPosition(bottomRight)];
  const { lat, lng } = toPosition(camera);
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: from.lat - to.lat,
    longitudeDelta: to.lng - from.lng,
  };
}

const cameraOf = (region: Region, { width }: Size): Camera => ({
  ...toPoint({ lat: region.latitude, lng: region.longitude }),
  // Android reports a negative span across the date line.
  zoom: Math.log2(
    (360 * width) / TILE / ((region.longitudeDelta + 360) % 360 || 360),
  ),
});

/** The phone's own map: Apple's on iOS, Google's on Android. */
export function StreetMap({ size, camera, onMove, markers }: MapSurfaceProps) {
  const { scheme } = useTheme();
  const reduceMotion = useReduceMotion();
  const map = useRef<MapView>(null);
  const shown = useRef(camera);

  // A camera that the map itself reported must not be sent back to it.
  useEffect(() => {
    if (camera === shown.current) return;
    shown.current = camera;
    map.current?.animateToRegion(
      regionOf(camera, size),
      reduceMotion ? 1 : duration.quick,
    );
  }, [camera, size, reduceMotion]);

  function settle(region: Region) {
    shown.current = cameraOf(region, size);
    onMove(shown.current);
  }

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(camera, size)}
      onRegionChangeComplete={settle}
      userInterfaceStyle={scheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      {markers.map(({ key, lat, lng, label, picture, onPress }) => (
        <Marker
          key={key}
          coordinate={{ latitude: lat, longitude: lng }}
          anchor={CENTRE}
          accessibilityLabel={label}
          onPress={onPress}
        >
          {/* Android sizes a pin by its first native child, and a view that only lays out is not one. */}
          <View collapsable={false}>{picture}</View>
        </Marker>
      ))}
    </MapView>
  );
}
