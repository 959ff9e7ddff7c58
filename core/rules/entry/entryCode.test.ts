import { expect, test } from 'vitest';
import { cleanEntryCode, entryCodeDays, entryPayload, readEntryPayload } from './entryCode';

const centerId = '3f2b8c1e-5a4d-4e6f-9b7a-0c1d2e3f4a5b';

test.each(['ac34xy79', ' AC34-XY79 ', 'ac34 xy79', 'ＡＣ３４–ＸＹ７９'])(
  '%j is AC34XY79',
  (typed) => {
    expect(cleanEntryCode(typed)).toBe('AC34XY79');
  },
);

test('a payload reads back, also from a scanner that gives capitals', () => {
  const payload = entryPayload(centerId, 'AC34XY79');
  expect(payload).toBe(`fitpass:${centerId}:AC34XY79`);
  expect(readEntryPayload(payload)).toEqual({ centerId, code: 'AC34XY79' });
  expect(readEntryPayload(`${payload.toUpperCase()}\n`)).toEqual({ centerId, code: 'AC34XY79' });
});

test.each([
  '',
  'https://example.com',
  'fitpass:12:AC34XY79',
  `fitpass:${centerId}:AC34`,
  `fitpass:${centerId}:AC34XY79:more`,
])('%j is not one of our QR codes', (scanned) => {
  expect(readEntryPayload(scanned)).toBeNull();
});

test("yesterday's code is good for five minutes past midnight in Seoul", () => {
  expect(entryCodeDays('2027-02-28T14:59:59Z')).toEqual(['2027-02-28']);
  expect(entryCodeDays('2027-02-28T15:04:59Z')).toEqual(['2027-03-01', '2027-02-28']);
  expect(entryCodeDays('2027-02-28T15:05:00Z')).toEqual(['2027-03-01']);
});
