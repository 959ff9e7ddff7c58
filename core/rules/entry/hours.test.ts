import { expect, test } from 'vitest';
import type { Hours } from '../../contract/catalog';
import { isOpenAt } from './hours';

const span = (open: string, close: string) => ({ open, close });
const hours: Hours = {
  mon: [span('06:00', '12:00'), span('14:00', '22:00')],
  tue: [span('00:00', '24:00')],
  wed: [],
  thu: [span('09:00', '09:00')],
  fri: [span('18:00', '00:00')],
  sat: [],
  sun: [span('20:00', '02:00')],
};

// 1 March 2027 is a Monday.
test.each([
  ['01', '01:59', true, "Sunday's hours run into Monday"],
  ['01', '02:00', false, 'their closing minute'],
  ['01', '05:59', false, 'before opening'],
  ['01', '06:00', true, 'the opening minute'],
  ['01', '12:00', false, 'the break'],
  ['01', '21:59', true, 'the last minute'],
  ['01', '22:00', false, 'the closing minute'],
  ['02', '00:00', true, 'the start of a whole day'],
  ['02', '23:59', true, 'the end of a whole day'],
  ['03', '00:00', false, '24:00 does not run on'],
  ['04', '08:59', false, 'before a span that closes when it opens'],
  ['05', '08:59', true, 'that span lasts 24 hours'],
  ['05', '09:00', false, 'and no longer'],
  ['05', '23:59', true, 'closing at 00:00'],
  ['06', '00:00', false, 'which is midnight'],
  ['07', '01:00', false, "Sunday's early hours belong to Saturday"],
])('on %s March at %s in Seoul, open is %s: %s', (date, time, open) => {
  expect(isOpenAt(hours, new Date(`2027-03-${date}T${time}:30+09:00`))).toBe(open);
});
