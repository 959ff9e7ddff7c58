import AsyncStorage from '@react-native-async-storage/async-storage';
import { useIsFocused } from '@react-navigation/native';
import { Camera } from 'expo-camera';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useAppSelector } from './state';

export type PermissionKind = 'location' | 'camera';
export type PermissionState = 'granted' | 'denied' | 'undetermined';

const SYSTEM = {
  location: { read: getForegroundPermissionsAsync, ask: requestForegroundPermissionsAsync },
  camera: { read: Camera.getCameraPermissionsAsync, ask: Camera.requestCameraPermissionsAsync },
};

const refusalKey = (kind: PermissionKind): string => `refused/${kind}`;

/** Android reports a lapsed "Only this time" just as it does a first "Don't allow". */
async function hasLapsed(kind: PermissionKind, canAskAgain: boolean): Promise<boolean> {
  return (
    Platform.OS === 'android' && canAskAgain && !(await AsyncStorage.getItem(refusalKey(kind)))
  );
}

/**
 * Undefined until it has been read. It is read again whenever the member comes back to the screen,
 * perhaps from the phone's settings. With `asks`, one that was never decided or has lapsed is
 * asked for, once.
 */
export function usePermission(kind: PermissionKind, asks = false): PermissionState | undefined {
  const [state, setState] = useState<PermissionState>();
  const appInFront = useAppSelector((app) => app.api.config.focused);
  const screenInFront = useIsFocused();
  const asked = useRef(false);
  useEffect(() => {
    if (!appInFront || !screenInFront) return;
    const check = async (): Promise<void> => {
      const { status, canAskAgain } = await SYSTEM[kind].read();
      const isOpen =
        status === 'undetermined' || (status === 'denied' && (await hasLapsed(kind, canAskAgain)));
      setState(isOpen ? 'undetermined' : status);
      if (status === 'granted') void AsyncStorage.removeItem(refusalKey(kind));
      if (!asks || asked.current || !isOpen) return;
      asked.current = true;
      const answer = (await SYSTEM[kind].ask()).status;
      setState(answer);
      if (answer === 'denied') void AsyncStorage.setItem(refusalKey(kind), 'yes');
    };
    // A browser on plain http has neither.
    check().catch(() => setState('denied'));
  }, [kind, asks, appInFront, screenInFront]);
  return state;
}
