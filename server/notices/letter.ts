import type { Happening } from '@gym-finder/core/contract/timeline';
import type { NoticeFacts } from '@gym-finder/core/rules/records';

type Kind = Happening['kind'];
export type Of<Wanted extends Kind> = Extract<Happening, { kind: Wanted }>;

/** A line is left out where it is false or null. */
export interface Letter {
  subject: string;
  lines: (string | false | null)[];
}

/** The kinds that are e-mailed. The others only show on the timeline. */
export type Mailed =
  | 'purchased'
  | 'renewal_reminder'
  | 'renewed'
  | 'declined'
  | 'canceled'
  | 'change_scheduled'
  | 'change_withdrawn'
  | 'refunded';

/** One language's e-mails. */
export type Letters = { [Each in Mailed]: (happening: Of<Each>, about: NoticeFacts) => Letter };

export function partsOf(day: string): { year: number; month: number; date: number } {
  return { year: +day.slice(0, 4), month: +day.slice(5, 7), date: +day.slice(8) };
}
