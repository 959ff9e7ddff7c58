import { Accuracy, watchPositionAsync } from 'expo-location';
import type { LatLng } from '../map/distance';

/** Returns the function that stops it. */
export function watchPosition(onFix: (place: LatLng) => void, onFailure: () => void): () => void {
  const watching = watchPositionAsync(
    { accuracy: Accuracy.Balanced, distanceInterval: 50, mayShowUserSettingsDialog: false },
    ({ coords }) => onFix({ lat: coords.latitude, lng: coords.longitude }),
    onFailure,
  ).catch(onFailure);
  return () => void watching.then((watch) => watch?.remove());
}
