import AsyncStorage from '@react-native-async-storage/async-storage';
import { catalogApi } from './catalogApi';
import type { AppStore } from './store';

const KEY = 'cache/regions';

/** Loads what earlier runs saved, then saves what this run fetches. */
export async function startOfflineCache(store: AppStore): Promise<void> {
  const kept = await AsyncStorage.getItem(KEY);
  if (kept)
    await store.dispatch(catalogApi.util.upsertQueryData('regions', undefined, JSON.parse(kept)));
  let saved: unknown;
  store.subscribe(() => {
    const { data } = catalogApi.endpoints.regions.select()(store.getState());
    if (!data || data === saved) return;
    saved = data;
    void AsyncStorage.setItem(KEY, JSON.stringify(data));
  });
}
