import type { MailedEvent } from '@gym-finder/core/contract/timeline';
import type { NoticeFacts } from '@gym-finder/core/rules/billing/records';

export type Mailed = MailedEvent['kind'];
export type Of<Wanted extends Mailed> = Extract<MailedEvent, { kind: Wanted }>;

/** A line is left out where it is not a string. */
export interface Letter {
  subject: string;
  lines: (string | false | null | undefined)[];
}

/** One language's e-mails. */
export type Letters = { [Each in Mailed]: (event: Of<Each>, about: NoticeFacts) => Letter };
