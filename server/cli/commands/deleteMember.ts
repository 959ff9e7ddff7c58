import { WORDING } from '@gym-finder/core/wording/wording';
import { deleteMember } from '../../support/deleteMember';
import { type OutputOptions, print, table, won } from '../output';
import { withServices } from '../services';

export async function runDeleteMember(profileId: string, options: OutputOptions): Promise<void> {
  const made = await withServices((services) => deleteMember(services, profileId), {
    timeLimits: true,
  });
  const { changed, memberships, chargeInProgressKrw, refundOwedKrw } = made;
  const ended = memberships.map(({ membershipId, plan, homeCenterName, refundKrw }) => [
    membershipId,
    WORDING.en.plan(plan),
    homeCenterName,
    won(refundKrw),
  ]);
  await print(options, made, () => [
    changed
      ? `Member ${made.profileId} is deleted.${ended.length === 0 ? ' No membership was live.' : ''}`
      : `Member ${made.profileId} was deleted already, so nothing was changed.`,
    ended.length > 0 && table([['Ended', 'Plan', 'Center', 'Refund'], ...ended]),
    chargeInProgressKrw > 0 &&
      `A charge of ${won(chargeInProgressKrw)} is under way. If it succeeds, it is refunded in full.`,
    refundOwedKrw > 0 && `${won(refundOwedKrw)} is still owed. "gym-finder audit" says why.`,
  ]);
}
