import { useEffect, useState, useSyncExternalStore } from 'react';
import { watchPosition } from '../../utils/device/watchPosition';
import { type LatLng, metresBetween } from '../../utils/map/distance';
import { useAppSelector } from './state';
import { usePermission } from './usePermission';

export type Locating = 'searching' | 'found' | 'denied' | 'unavailable';

const MOVE_M = 200;
const PATIENCE_MS = 8_000;

// Only ever in memory: the position is neither saved nor sent.
let position: LatLng | undefined;
/** Home may be open twice, and the position is kept until both have closed. */
let holders = 0;
const listeners = new Set<() => void>();

function publish(next: LatLng | undefined): void {
  position = next;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function hold(): () => void {
  holders++;
  return () => {
    if (--holders === 0) publish(undefined);
  };
}

/** Where distances are measured from. It follows the phone in steps of more than 200 m. */
export function usePosition(): LatLng | undefined {
  return useSyncExternalStore(subscribe, () => position);
}

/** Asks for the permission, and feeds `usePosition` while the app is in front. Home calls it. */
export function useLocating(): Locating {
  const permission = usePermission('location', true);
  const granted = permission === 'granted';
  const inFront = useAppSelector((state) => state.api.config.focused);
  const found = usePosition() !== undefined;
  const [gaveUp, setGaveUp] = useState(false);

  useEffect(() => {
    if (!granted || !inFront) return;
    const giveUp = (): void => setGaveUp(true);
    const timer = setTimeout(giveUp, PATIENCE_MS);
    const stop = watchPosition((fix) => {
      if (!position || metresBetween(position, fix) > MOVE_M) publish(fix);
    }, giveUp);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [granted, inFront]);
  useEffect(() => (granted ? hold() : undefined), [granted]);

  if (permission && !granted) return 'denied';
  if (found) return 'found';
  return gaveUp ? 'unavailable' : 'searching';
}
