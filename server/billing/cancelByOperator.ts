import { eq } from 'drizzle-orm';
import { id as idSchema } from '@gym-finder/core/contract/common';
import type { Membership } from '@gym-finder/core/contract/memberships';
import { Refusal } from '@gym-finder/core/contract/refusals';
import { membershipIn } from '@gym-finder/core/rules/billing/books';
import { leave } from '@gym-finder/core/rules/billing/cancellation';
import { membershipView } from '@gym-finder/core/rules/billing/views';
import { memberships } from '../db/schema/billing';
import type { Services } from '../services';
import { takeOverRenewals } from './audit/reconcile';
import { applyRule } from './engine/applyRule';

export interface OperatorCancel {
  membership: Membership;
  refundKrw: number;
  /** False where it had been cancelled, or had ended, before. */
  changed: boolean;
}

/** The member's own cancel, with the operator's reason on the timeline. */
export async function cancelByOperator(
  services: Services,
  membershipId: string,
  leaving: { reason: string; noFee?: boolean },
): Promise<OperatorCancel> {
  const typed = idSchema.safeParse(membershipId.trim()).data;
  const [row] = typed
    ? await services.db.select().from(memberships).where(eq(memberships.id, typed))
    : [];
  if (!row) throw new Refusal('not_found', { message: `No membership has the id ${membershipId}` });

  const { id, profileId } = row;
  await takeOverRenewals(services, profileId);
  const { books, result: changed } = await applyRule(
    services,
    { profileId, membershipIds: [id] },
    (open) => {
      const before = membershipIn(open, id);
      leave(open, before, { cause: 'operator', ...leaving });
      return membershipIn(open, id) !== before;
    },
  );
  return {
    membership: membershipView(books, id),
    refundKrw: membershipIn(books, id).cancelRefundKrw ?? 0,
    changed,
  };
}
