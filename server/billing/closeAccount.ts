import type { Confirmation } from '@gym-finder/core/contract/quotes';
import { closeAccount as closeAccountRule } from '@gym-finder/core/rules/billing/cancellation';
import type { Services } from '../services';
import { applyRule } from './engine/applyRule';

/** One write sets `deletionRequestedAt` and ends every membership; refunds and revocations follow. */
export async function closeAccount(
  services: Services,
  profileId: string,
  request?: Confirmation,
): Promise<void> {
  await applyRule(services, { profileId }, (books) => closeAccountRule(books, request));
}
