export interface Position {
  lat: number;
  lng: number;
}

const round = (degrees: number) => Math.round(degrees * 1000) / 1000;

/** About 100 m: enough to sort gyms, and the server never learns which door is the member's. */
export const roundedPosition = (coords: {
  latitude: number;
  longitude: number;
}): Position => ({
  lat: round(coords.latitude),
  lng: round(coords.longitude),
});
