import type { Hours, Weekday } from '@gym-finder/core/contract/catalog';
import { WEEKDAYS } from '@gym-finder/core/rules/calendar';

export type DayHours = Hours[Weekday];

const CLOSED = /^(closed|휴무|휴관|휴무일)$/i;
const ALWAYS = /^(24 ?h(ours)?|24시간)$/i;
const TIME = String.raw`(\d{1,2}):([0-5]\d)`;
const RANGE = new RegExp(String.raw`^${TIME}\s*[-–—~∼〜]\s*${TIME}$`);

function readRange(text: string): DayHours[number] | null {
  const [, openHour, openMinute, closeHour, closeMinute] = RANGE.exec(text.trim()) ?? [];
  if (!openHour || !closeHour) return null;
  const open = `${openHour.padStart(2, '0')}:${openMinute}`;
  const close = `${closeHour.padStart(2, '0')}:${closeMinute}`;
  return open < '24:00' && close <= '24:00' ? { open, close } : null;
}

/** Reads `06:00-23:00`, `6:00~12:00|14:00~22:00`, the same with a comma, or `closed`; null for anything else. */
export function readDayHours(text: string): DayHours | null {
  if (CLOSED.test(text)) return [];
  if (ALWAYS.test(text)) return [{ open: '00:00', close: '24:00' }];
  const ranges = text
    .normalize('NFKC')
    .split(/[|,;、]/)
    .map(readRange);
  return ranges.every((range) => range !== null) ? ranges : null;
}

export function writeDayHours(ranges: DayHours): string {
  return ranges.map(({ open, close }) => `${open}-${close}`).join('|') || 'closed';
}

export function weekOf(hoursOn: (day: Weekday) => DayHours): Hours {
  return Object.fromEntries(WEEKDAYS.map((day) => [day, hoursOn(day)])) as Hours;
}
