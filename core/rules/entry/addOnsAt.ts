import type { AddOnTerms } from '../../contract/catalog';
import type { Books } from '../billing/books';
import { isUsable } from '../billing/statuses';
import { type CenterFacts, coverageGap, isOfferedAt } from '../coverage';

/** The member's add-ons that are good at this center today, from every membership that admits. */
export function addOnsAt({ memberships, catalog }: Books, center: CenterFacts): AddOnTerms[] {
  const good = memberships
    .filter((held) => isUsable(held) && coverageGap(held.agreement.plan, center) === null)
    .flatMap(({ agreement: { addOns, homeCenterId } }) =>
      addOns.filter(({ kind }) => kind !== 'locker' || homeCenterId === center.id),
    )
    .filter(({ id }) => isOfferedAt(catalog.addOns.get(id), center));
  return [...new Map(good.map((addOn) => [addOn.id, addOn])).values()];
}
