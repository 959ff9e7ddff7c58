import { useIsFocused } from '@react-navigation/native';
import { Camera } from 'expo-camera';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { useEffect, useRef, useState } from 'react';
import { useAppSelector } from './state';

export type PermissionKind = 'location' | 'camera';
export type PermissionState = 'granted' | 'denied' | 'undetermined';

const SYSTEM = {
  location: { read: getForegroundPermissionsAsync, ask: requestForegroundPermissionsAsync },
  camera: { read: Camera.getCameraPermissionsAsync, ask: Camera.requestCameraPermissionsAsync },
};

/**
 * Undefined until it has been read. It is read again whenever the member comes back to the screen,
 * perhaps from the phone's settings. With `asks`, one that was never decided is asked for, once.
 */
export function usePermission(kind: PermissionKind, asks = false): PermissionState | undefined {
  const [state, setState] = useState<PermissionState>();
  const appInFront = useAppSelector((app) => app.api.config.focused);
  const screenInFront = useIsFocused();
  const asked = useRef(false);
  useEffect(() => {
    if (!appInFront || !screenInFront) return;
    const check = async (): Promise<void> => {
      const { status } = await SYSTEM[kind].read();
      setState(status);
      if (!asks || asked.current || status !== 'undetermined') return;
      asked.current = true;
      setState((await SYSTEM[kind].ask()).status);
    };
    // A browser on plain http has neither.
    check().catch(() => setState('denied'));
  }, [kind, asks, appInFront, screenInFront]);
  return state;
}
