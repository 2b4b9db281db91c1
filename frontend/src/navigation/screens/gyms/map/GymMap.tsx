import type { GymPin } from "@gym/contract/door/search";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  BottomSheet,
  CROWD_TONES,
  IconButton,
  Row,
  RowCard,
} from "@/components";
import { haptics } from "@/device/haptics";
import {
  framing,
  toPoint,
  zoomed,
  type Camera,
  type Size,
} from "@/device/map/camera";
import { MapSurface } from "@/device/map/MapSurface";
import type { MapMarker } from "@/device/map/surface";
import type { Position } from "@/device/position";
import { useDebounced } from "@/hooks/useDebounced";
import { useLiveCrowding } from "@/hooks/useLiveCrowding";
import { usePosition } from "@/hooks/usePosition";
import { useI18n } from "@/i18n";
import { radius, size as sizes, space, stroke, useTheme } from "@/theme";
import { distanceTo } from "../distanceTo";
import { ChosenGym } from "./ChosenGym";
import { GymClusters, type Cluster } from "./clusters";
import { ClusterPicture, HerePicture, InArea, PinPicture } from "./pictures";

const NEAREST_FRAMED = 5;
/** The buttons lie under the map, where they cover no pin. */
const BUTTONS_HEIGHT = sizes.target + space.sm;

/** Opens on the phone and the gyms nearest to it, or else on all of them. */
function firstView(
  pins: GymPin[],
  here: Position | undefined,
  size: Size,
): Camera {
  if (!here) return framing(pins, size, sizes.option);
  const nearest = pins
    .map((pin) => ({ pin, km: distanceTo(pin, here) ?? 0 }))
    .sort((a, b) => a.km - b.km)
    .slice(0, NEAREST_FRAMED);
  return framing([here, ...nearest.map(({ pin }) => pin)], size, sizes.option);
}

function SizedMap({ pins, size }: { pins: GymPin[]; size: Size }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const { position } = usePosition();
  const [camera, setCamera] = useState(() => firstView(pins, position, size));
  const [chosenId, setChosenId] = useState<string>();
  const [sharing, setSharing] = useState<GymPin[]>([]);
  const index = useMemo(() => new GymClusters(pins), [pins]);
  const { gyms, clusters } = index.inView(camera, size);
  const watched = useDebounced(
    gyms
      .map(({ id }) => id)
      .sort()
      .join(),
  );
  const occupancyOf = useLiveCrowding(watched ? watched.split(",") : []);

  function choose(id: string) {
    haptics.tick();
    setChosenId(id === chosenId ? undefined : id);
    setSharing([]);
  }

  function open(cluster: Cluster) {
    const zoom = index.splitZoom(cluster);
    if (zoom === null) setSharing(index.gymsIn(cluster));
    else setCamera({ ...toPoint(cluster), zoom });
  }

  function gymMarker({ id, name, area, lat, lng, openNow }: GymPin): MapMarker {
    const occupancy = occupancyOf(id);
    const level = openNow ? occupancy?.level : null;
    const crowd = occupancy ? t(`common.crowd.${level ?? "unavailable"}`) : "…";
    const status = openNow ? crowd : t("gyms.open.closed");
    const tone = level ? (`${CROWD_TONES[level]}Text` as const) : "secondary";
    return {
      key: id,
      lat,
      lng,
      label: `${name}, ${status}`,
      picture: (
        <InArea area={area}>
          <PinPicture {...{ name, status, tone }} selected={id === chosenId} />
        </InArea>
      ),
      onPress: () => choose(id),
    };
  }

  const clusterMarker = (cluster: Cluster): MapMarker => ({
    key: `cluster ${cluster.id}`,
    lat: cluster.lat,
    lng: cluster.lng,
    label: t("gyms.map.cluster", { gyms: cluster.count }),
    picture: (
      <InArea area={cluster.area}>
        <ClusterPicture count={cluster.count} />
      </InArea>
    ),
    onPress: () => open(cluster),
  });
  const markers = [...clusters.map(clusterMarker), ...gyms.map(gymMarker)];
  if (position)
    markers.unshift({
      ...position,
      key: "here",
      label: t("gyms.map.here"),
      picture: <HerePicture />,
    });

  return (
    <>
      <View style={[styles.frame, size, { borderColor: colors.hairline }]}>
        <MapSurface {...{ size, camera, markers }} onMove={setCamera} />
        {chosenId && (
          <View style={styles.chosen}>
            <ChosenGym id={chosenId} />
          </View>
        )}
      </View>
      <Row justify="flex-end" style={styles.buttons}>
        <IconButton
          icon="add"
          label={t("gyms.map.zoomIn")}
          onPress={() => setCamera(zoomed(camera, 1))}
        />
        <IconButton
          icon="remove"
          label={t("gyms.map.zoomOut")}
          onPress={() => setCamera(zoomed(camera, -1))}
        />
        <IconButton
          icon={position ? "navigate-outline" : "scan-outline"}
          label={t(position ? "gyms.map.nearMe" : "gyms.showAll")}
          onPress={() => setCamera(firstView(pins, position, size))}
        />
      </Row>
      <BottomSheet
        visible={sharing.length > 0}
        title={t("gyms.map.sameSpot")}
        onClose={() => setSharing([])}
      >
        {sharing.map(({ id, name }) => (
          <RowCard key={id} title={name} onPress={() => choose(id)} />
        ))}
      </BottomSheet>
    </>
  );
}

export function GymMap({ pins }: { pins: GymPin[] }) {
  const { t } = useI18n();
  const [size, setSize] = useState<Size>();
  return (
    <View
      role="group"
      aria-label={t("gyms.view.map")}
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another has no size in a browser.
        if (layout.height > BUTTONS_HEIGHT)
          setSize({
            width: layout.width,
            height: layout.height - BUTTONS_HEIGHT,
          });
      }}
    >
      {size && <SizedMap pins={pins} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: {
    overflow: "hidden",
    borderRadius: radius.group,
    borderWidth: stroke.hairline,
  },
  buttons: { height: BUTTONS_HEIGHT, paddingTop: space.sm },
  chosen: {
    position: "absolute",
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
  },
});
