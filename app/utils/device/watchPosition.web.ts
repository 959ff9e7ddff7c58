import type { LatLng } from '../map/distance';

// On the web, expo-location mixes its watch ids up with the browser's and never reports a failure.
export function watchPosition(onFix: (place: LatLng) => void, onFailure: () => void): () => void {
  const watchId = navigator.geolocation.watchPosition(
    ({ coords }) => onFix({ lat: coords.latitude, lng: coords.longitude }),
    onFailure,
  );
  return () => navigator.geolocation.clearWatch(watchId);
}
