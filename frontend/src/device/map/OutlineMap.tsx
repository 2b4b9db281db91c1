import { WORLD_SIZE } from "@gym/contract/door/outline";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from "react-native-gesture-handler";
import Svg, { Path } from "react-native-svg";
import { useMapOutlineQuery } from "@/api/locationService";
import { Tappable } from "@/components";
import { size as sizes, stroke, useTheme } from "@/theme";
import { cornersOf, dragged, toPoint, worldWidth, zoomed } from "./camera";
import type { MapSurfaceProps } from "./surface";

const WHEEL_PER_ZOOM_STEP = 240;

/** Markers over the country's outline, with no tiles and so no map service. */
export function OutlineMap({ size, camera, onMove, markers }: MapSurfaceProps) {
  const { colors, scheme } = useTheme();
  const [landColor, seaColor] =
    scheme === "dark"
      ? [colors.inset, colors.page]
      : [colors.card, colors.separator];
  const outline = useMapOutlineQuery().data?.path;
  const [corner] = cornersOf(camera, size);
  const width = worldWidth(camera);
  const viewBox = [corner.x, corner.y, size.width / width, size.height / width]
    .map((share) => share * WORLD_SIZE)
    .join(" ");

  const gestures = useMemo(() => {
    const drag = Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX: x, changeY: y }) =>
        onMove((from) => dragged(from, { x, y })),
      );
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) =>
        onMove((from) => zoomed(from, Math.log2(scaleChange))),
      );
    return Gesture.Simultaneous(drag, pinch);
  }, [onMove]);
  const wheel = {
    onWheel: ({ deltaY }: { deltaY: number }) =>
      onMove((from) => zoomed(from, -deltaY / WHEEL_PER_ZOOM_STEP)),
  };
  const land = useMemo(
    () => (
      <Path
        d={outline}
        fill={landColor}
        stroke={colors.border}
        strokeWidth={stroke.thin}
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    ),
    [outline, colors, landColor],
  );

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gestures}>
        <View {...wheel} style={[styles.fill, { backgroundColor: seaColor }]}>
          <Svg aria-hidden {...size} viewBox={viewBox}>
            {outline ? land : null}
          </Svg>
          {markers.map(({ key, label, picture, onPress, ...place }) => {
            const { x, y } = toPoint(place);
            const at = {
              left: (x - corner.x) * width,
              top: (y - corner.y) * width,
            };
            return onPress ? (
              <Tappable
                key={key}
                aria-label={label}
                onPress={onPress}
                style={[styles.marker, styles.target, at]}
              >
                {picture}
              </Tappable>
            ) : (
              <View
                key={key}
                accessible
                role="img"
                aria-label={label}
                style={[styles.marker, at]}
              >
                {picture}
              </View>
            );
          })}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  marker: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    transform: [{ translateX: "-50%" }, { translateY: "-50%" }],
  },
  target: { minWidth: sizes.target, minHeight: sizes.target },
});
