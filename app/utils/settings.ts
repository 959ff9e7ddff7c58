import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Empty on the web, where the app is served by its own API. */
export const API_URL: string =
  Platform.OS === 'web' ? '' : (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');

export const BUGSNAG_API_KEY: string | undefined = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;

/** Android's map crashes without a key. */
export const HAS_GOOGLE_MAPS_KEY: boolean = Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

/** A center's photo is an absolute URL or a path on the API. */
export function photoUrl(photo: string): string {
  return photo.startsWith('/') ? API_URL + photo : photo;
}
