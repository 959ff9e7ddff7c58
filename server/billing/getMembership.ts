import { and, eq } from 'drizzle-orm';
import type { MembershipDetail } from '@gym-finder/core/contract/memberships';
import { membershipView, timelineView } from '@gym-finder/core/rules/billing/views';
import { timelineEvents } from '../db/schema/billing';
import type { Services } from '../services';
import { readBooks } from './engine/readBooks';

export async function getMembership(
  services: Services,
  profileId: string,
  id: string,
): Promise<MembershipDetail> {
  const membership = membershipView(await readBooks(services, profileId, [id]), id);
  const events = await services.db
    .select()
    .from(timelineEvents)
    .where(and(eq(timelineEvents.profileId, profileId), eq(timelineEvents.membershipId, id)))
    .orderBy(timelineEvents.seq);
  return { ...membership, timeline: events.map(timelineView) };
}
