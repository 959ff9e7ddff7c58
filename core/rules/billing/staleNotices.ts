import { type Books, byId } from './books';
import { closedAgreement } from './closure';
import { fingerprintOf } from './consent';
import { reminderOf } from './dueWork';
import type { NoticeFacts } from './records';
import { isLive } from './statuses';

/** Reminders and warnings speak of the future. The other e-mails stay true. */
export function canGoStale({ happening: event }: NoticeFacts): boolean {
  if (event.kind === 'declined') return event.retryDates.length > 0;
  return ['renewal_reminder', 'pass_ending', 'home_center_closed'].includes(event.kind);
}

/** For a notice that `canGoStale`. */
export function isStillTrue(
  books: Books,
  { happening: event, membershipId }: NoticeFacts,
): boolean {
  const membership = byId(books.memberships, membershipId);
  if (!membership || !isLive(membership)) return false;
  switch (event.kind) {
    case 'declined':
      return membership.dunning?.retryOn === event.retryDates[0];
    case 'home_center_closed':
      return closedAgreement(books, membership) !== undefined;
    default:
      return fingerprintOf(books, reminderOf(books, membership)) === fingerprintOf(books, event);
  }
}
