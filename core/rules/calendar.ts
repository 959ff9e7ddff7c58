import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addMonths } from 'date-fns/addMonths';
import type { Weekday } from '../contract/catalog';
import type { Day, Instant } from '../contract/common';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
export const WEEKDAYS: readonly Weekday[] = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

// Korea has no daylight saving, and Hermes cannot be relied on for named zones.
const SEOUL_OFFSET_MS = 9 * 60 * MINUTE_MS;

function utcDay(time: number): Day {
  return new Date(time).toISOString().slice(0, 10);
}

export function seoulDay(at: Date | Instant): Day {
  return utcDay(new Date(at).getTime() + SEOUL_OFFSET_MS);
}

/** The time of day in Seoul, `HH:MM`. */
export function seoulTime(at: Date | Instant): string {
  return new Date(new Date(at).getTime() + SEOUL_OFFSET_MS).toISOString().slice(11, 16);
}

export function startOfSeoulDay(day: Day): Date {
  return new Date(Date.parse(day) - SEOUL_OFFSET_MS);
}

export function plusDays(day: Day, days: number): Day {
  return utcDay(Date.parse(day) + days * DAY_MS);
}

// Every quote and membership lists twelve billing dates, and a day's members share the same few.
const shiftedDays = new Map<string, Day>();

/** Clamps to the last day of a shorter month. */
export function plusMonths(day: Day, months: number): Day {
  const key = `${day}+${months}`;
  const shifted =
    shiftedDays.get(key) ?? utcDay(addMonths(new UTCDateMini(Date.parse(day)), months).getTime());
  shiftedDays.set(key, shifted);
  return shifted;
}

export function daysFrom(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function laterOf(one: Day, other: Day): Day {
  return one > other ? one : other;
}

export function weekdayOf(day: Day): Weekday {
  return WEEKDAYS[(new Date(day).getUTCDay() + 6) % 7] as Weekday;
}

export function isRealDay(day: string): boolean {
  const time = Date.parse(day);
  return !Number.isNaN(time) && utcDay(time) === day;
}
