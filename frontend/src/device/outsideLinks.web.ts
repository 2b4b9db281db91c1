export function openPage(url: string) {
  window.open(url, "_blank", "noopener,noreferrer");
}

/** Each of these addresses opens its maker's app where that is installed. */
export function openInMaps(place: { name: string; lat: number; lng: number }) {
  const position = `${place.lat},${place.lng}`;
  openPage(
    /iPhone|iPad|Macintosh/.test(navigator.userAgent)
      ? `https://maps.apple.com/?ll=${position}&q=${encodeURIComponent(place.name)}`
      : `https://www.google.com/maps/search/?api=1&query=${position}`,
  );
}
