import type { Membership } from '@gym-finder/core/contract/memberships';
import type { ReactNode } from 'react';
import { useWording } from '../../store/hooks/useWording';
import { Fact } from '../ui/Fact';
import { Panel } from '../ui/Panel';
import { Section } from '../ui/Section';

export function PlanFacts({ membership }: { membership: Membership }): ReactNode {
  const { t, won, fullDay, name } = useWording();
  const { plan, addOns, totalKrw, startDate, endDate } = membership;
  const price = plan.type === 'monthly' ? 'detail.perMonth' : 'detail.paidOnce';
  return (
    <Section title={t('detail.about')}>
      <Panel>
        <Fact label={t('detail.price')} value={t(price, { amount: won(totalKrw) })} />
        {addOns.length > 0 && (
          <Fact
            label={t('detail.addOns')}
            value={addOns.map((addOn) => name(addOn.name)).join(', ')}
          />
        )}
        <Fact label={t('detail.startDate')} value={fullDay(startDate)} />
        {endDate && <Fact label={t('detail.lastDay')} value={fullDay(endDate)} />}
      </Panel>
    </Section>
  );
}
