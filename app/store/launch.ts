import NetInfo from '@react-native-community/netinfo';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { keptSession } from './effects';
import { startOfflineCache } from './offlineCache';
import { sessionRestored } from './session';
import type { AppStore } from './store';

/** Brings back what the device kept from the last run. The first screen waits for this. */
export async function restore(store: AppStore): Promise<void> {
  const member = await keptSession();
  if (member) store.dispatch(sessionRestored(member));
  await startOfflineCache(store);
}

/** Tells the cache when the app comes to the front and when the connection comes and goes. */
export function watchDevice(store: AppStore): () => void {
  // NetInfo would otherwise probe a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return setupListeners(
    store.dispatch,
    (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
      const front = AppState.addEventListener('change', (state) =>
        dispatch(state === 'active' ? onFocus() : onFocusLost()),
      );
      const stopWatching = NetInfo.addEventListener(({ isConnected }) => {
        const online = isConnected !== false;
        if (online !== store.getState().api.config.online)
          dispatch(online ? onOnline() : onOffline());
      });
      return () => {
        front.remove();
        stopWatching();
      };
    },
  );
}
