import type { GymPin } from "@gym/contract/door/search";
import Supercluster from "supercluster";
import {
  CLOSEST_ZOOM,
  cornersOf,
  TILE,
  toPosition,
  type Camera,
  type Size,
} from "@/device/map/camera";
import type { Position } from "@/device/position";

/** In points at a whole zoom, and up to twice that between two: about a pin's width. */
const CLUSTER_RADIUS = 60;
const AREAS_SAMPLED = 30;

export interface Cluster extends Position {
  id: number;
  count: number;
  /** Where most of its gyms are. */
  area: string;
}

export class GymClusters {
  private readonly index = new Supercluster<GymPin>({
    radius: CLUSTER_RADIUS,
    extent: TILE,
    maxZoom: CLOSEST_ZOOM,
  });

  constructor(pins: GymPin[]) {
    this.index.load(
      pins.map((pin) => ({
        type: "Feature",
        properties: pin,
        geometry: { type: "Point", coordinates: [pin.lng, pin.lat] },
      })),
    );
  }

  inView(camera: Camera, size: Size): { gyms: GymPin[]; clusters: Cluster[] } {
    const [topLeft, bottomRight] = cornersOf(camera, size);
    const [from, to] = [toPosition(topLeft), toPosition(bottomRight)];
    const gyms: GymPin[] = [];
    const clusters: Cluster[] = [];
    for (const { properties, geometry } of this.index.getClusters(
      [from.lng, to.lat, to.lng, from.lat],
      Math.min(camera.zoom, CLOSEST_ZOOM),
    )) {
      const [lng = 0, lat = 0] = geometry.coordinates;
      if ("cluster" in properties)
        clusters.push({
          id: properties.cluster_id,
          count: properties.point_count,
          area: this.areaOf(properties.cluster_id),
          lat,
          lng,
        });
      else gyms.push(properties);
    }
    return { gyms, clusters };
  }

  private areaOf(id: number): string {
    const counts = new Map<string, number>();
    for (const { properties } of this.index.getLeaves(id, AREAS_SAMPLED))
      counts.set(properties.area, (counts.get(properties.area) ?? 0) + 1);
    return [...counts].sort((a, b) => b[1] - a[1])[0]![0];
  }

  /** The zoom at which it comes apart; null for gyms that share a building. */
  splitZoom({ id }: Cluster): number | null {
    const zoom = this.index.getClusterExpansionZoom(id);
    return zoom > CLOSEST_ZOOM ? null : zoom;
  }

  gymsIn({ id, count }: Cluster): GymPin[] {
    return this.index.getLeaves(id, count).map((leaf) => leaf.properties);
  }
}
