import { createHmac, timingSafeEqual } from 'node:crypto';

interface Door {
  id: string;
  qrSecret: string;
}

/** Derived from the secret, so rotating that also shuts out a lost tablet. */
function doorKey({ id, qrSecret }: Door): string {
  return createHmac('sha256', qrSecret).update(`door page ${id}`).digest('hex').slice(0, 32);
}

export function doorPath(center: Door): string {
  return `/door/${center.id}?key=${doorKey(center)}`;
}

export function opensDoor(center: Door, key: string): boolean {
  const [given, right] = [Buffer.from(key), Buffer.from(doorKey(center))];
  return given.length === right.length && timingSafeEqual(given, right);
}
