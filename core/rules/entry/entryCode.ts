import type { Day, Instant } from '../../contract/common';
import { MINUTE_MS, seoulDay } from '../calendar';

export const ENTRY_CODE_LENGTH = 8;

/** Leaves out each character that can be taken for another: 0 O Q, 1 I L, 2 Z, 5 S, 8 B, U V. */
export const ENTRY_CODE_ALPHABET = '34679ACDEFGHJKMNPRTWXY';

const GRACE_MS = 5 * MINUTE_MS;

/** A typed code without its case, spaces and hyphens. */
export function cleanEntryCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\s\u2010-\u2015-]/g, '')
    .toUpperCase();
}

export function entryPayload(centerId: string, code: string): string {
  return `fitpass:${centerId}:${code}`;
}

/** Null for a QR code that is not one of ours. */
export function readEntryPayload(scanned: string): { centerId: string; code: string } | null {
  const [, centerId, code] =
    /^fitpass:([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}):([\da-z]{8})$/i.exec(scanned.trim()) ?? [];
  return centerId && code ? { centerId: centerId.toLowerCase(), code: code.toUpperCase() } : null;
}

/** The days whose codes are good: today's, and yesterday's for five minutes past midnight. */
export function entryCodeDays(at: Date | Instant): Day[] {
  return [...new Set([seoulDay(at), seoulDay(new Date(new Date(at).getTime() - GRACE_MS))])];
}
