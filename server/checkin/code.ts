import { createHmac } from 'node:crypto';
import type { Day } from '@gym-finder/core/contract/common';
import { ENTRY_CODE_ALPHABET, ENTRY_CODE_LENGTH } from '@gym-finder/core/rules/entry/entryCode';

export function entryCodeFor(center: { id: string; qrSecret: string }, day: Day): string {
  const digest = createHmac('sha256', center.qrSecret).update(`${center.id}:${day}`).digest();
  let code = '';
  for (let place = 0; place < ENTRY_CODE_LENGTH; place++) {
    code += ENTRY_CODE_ALPHABET[digest.readUInt32BE(place * 4) % ENTRY_CODE_ALPHABET.length];
  }
  return code;
}
