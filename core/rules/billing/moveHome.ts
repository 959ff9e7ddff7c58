import type { AddOnTerms } from '../../contract/catalog';
import type { Agreement } from '../../contract/memberships';
import type { ChangeQuoteRequest } from '../../contract/quotes';
import { coverageGap, isOfferedAt } from '../coverage';
import { heldPlan, homeCenterFor } from './agreement';
import { type Books, byId, note, updateMembership } from './books';
import type { MembershipRecord } from './records';
import { remindedAsQuoted } from './renewal';

/** Whether a request is for this very choice at another center, less only what that center lacks. */
function onlyMoves(
  { catalog }: Books,
  held: Agreement,
  request: ChangeQuoteRequest,
  centerId: string,
): boolean {
  const center = catalog.centers.get(centerId);
  const isAccountedFor = ({ id }: AddOnTerms): boolean =>
    request.addOnIds.includes(id) || !isOfferedAt(catalog.addOns.get(id), center);
  return (
    heldPlan(catalog, request.planId, [held]) !== undefined &&
    request.addOnIds.every((id) => byId(held.addOns, id)) &&
    held.addOns.every(isAccountedFor)
  );
}

/** The membership at its new home center, or null if the request asks for more than the move. */
export function movedAlone(
  books: Books,
  membership: MembershipRecord,
  request: ChangeQuoteRequest,
): MembershipRecord | null {
  const { status, agreement, pendingChange, startDate } = membership;
  const { homeCenterId = agreement.homeCenterId } = request;
  const center = books.catalog.centers.get(homeCenterId);
  const keepsStart = status !== 'scheduled' || (request.startDate ?? startDate) === startDate;
  if (homeCenterId === agreement.homeCenterId || !keepsStart) return null;
  if (!center?.active || coverageGap(agreement.plan, center) !== null) return null;

  // A choice of what the member has now withdraws a pending change, as it does without a move.
  const keepsPending =
    pendingChange !== null && onlyMoves(books, pendingChange, request, center.id);
  if (!keepsPending && !onlyMoves(books, agreement, request, center.id)) return null;
  const at = (held: Agreement): Agreement => ({
    ...held,
    homeCenterId: center.id,
    homeCenterName: homeCenterFor(books.catalog, held.plan, center.id).name,
  });
  const moved = {
    ...membership,
    agreement: at(agreement),
    pendingChange: keepsPending ? at(pendingChange) : null,
    closureTold: false,
  };
  return { ...moved, reminder: remindedAsQuoted(books, moved) };
}

export function moveHome(books: Books, moved: MembershipRecord): void {
  const { id, agreement, pendingChange, reminder, closureTold } = moved;
  updateMembership(books, id, { agreement, pendingChange, reminder, closureTold });
  note(books, id, { kind: 'home_center_moved', centerName: agreement.homeCenterName });
}
