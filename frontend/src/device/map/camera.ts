import type { Position } from "../position";

/** A place on the Web Mercator square, from 0 to 1 eastward and southward. */
export interface Point {
  x: number;
  y: number;
}

/** At zoom 0 the world is one tile wide, and each step doubles it. */
export interface Camera extends Point {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export const TILE = 256;
const WIDEST_ZOOM = 1;
export const CLOSEST_ZOOM = 18;
const NEIGHBOURHOOD_ZOOM = 14;
const MOST_LATITUDE = 85;
const RADIAN = Math.PI / 180;

const clamp = (value: number, least: number, most: number) =>
  Math.min(most, Math.max(least, value));

export function toPoint({ lat, lng }: Position): Point {
  const angle = clamp(lat, -MOST_LATITUDE, MOST_LATITUDE) * RADIAN;
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(angle)) / (2 * Math.PI),
  };
}

export const toPosition = ({ x, y }: Point): Position => ({
  lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIAN,
  lng: (x - 0.5) * 360,
});

export const worldWidth = ({ zoom }: Camera) => TILE * 2 ** zoom;

/** The top left and bottom right of what is in view. */
export function cornersOf(camera: Camera, size: Size): [Point, Point] {
  const across = size.width / worldWidth(camera) / 2;
  const down = size.height / worldWidth(camera) / 2;
  return [
    { x: camera.x - across, y: camera.y - down },
    { x: camera.x + across, y: camera.y + down },
  ];
}

export const dragged = (camera: Camera, by: Point): Camera => ({
  zoom: camera.zoom,
  x: clamp(camera.x - by.x / worldWidth(camera), 0, 1),
  y: clamp(camera.y - by.y / worldWidth(camera), 0, 1),
});

export const zoomed = (camera: Camera, steps: number): Camera => ({
  ...camera,
  zoom: clamp(camera.zoom + steps, WIDEST_ZOOM, CLOSEST_ZOOM),
});

/** Shows all the places, `margin` points clear of the edges. */
export function framing(
  places: Position[],
  size: Size,
  margin: number,
): Camera {
  const points = places.map(toPoint);
  const along = (axis: keyof Point, room: number) => {
    const values = points.map((point) => point[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    const usable = Math.max(room - 2 * margin, room / 2);
    return {
      middle: (least + most) / 2,
      zoom: Math.log2(usable / TILE / (most - least)),
    };
  };
  const [x, y] = [along("x", size.width), along("y", size.height)];
  const zoom = clamp(Math.min(x.zoom, y.zoom), WIDEST_ZOOM, NEIGHBOURHOOD_ZOOM);
  return { x: x.middle, y: y.middle, zoom };
}
