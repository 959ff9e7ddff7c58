import type { Membership } from '@gym-finder/core/contract/memberships';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAddOnsQuery } from '../../store/catalogApi';
import { useWording } from '../../store/hooks/useWording';
import { addOnPlace } from '../../utils/text/places';
import { AppText, Subtitle } from '../ui/AppText';
import { Divider } from '../ui/Divider';
import { Fact } from '../ui/Fact';
import { Panel } from '../ui/Panel';
import { Section } from '../ui/Section';

export function PlanFacts({ membership }: { membership: Membership }): ReactNode {
  const words = useWording();
  const { t, won, fullDay, name } = words;
  const { plan, addOns, totalKrw, startDate, endDate, homeCenterName } = membership;
  const { data: published = [] } = useAddOnsQuery(undefined, { skip: addOns.length === 0 });
  const price = plan.type === 'monthly' ? 'detail.perMonth' : 'detail.paidOnce';
  return (
    <Section title={t('detail.about')}>
      <Panel>
        <Fact label={t('detail.price')} value={t(price, { amount: won(totalKrw) })} />
        <Fact label={t('detail.startDate')} value={fullDay(startDate)} />
        {endDate && <Fact label={t('detail.lastDay')} value={fullDay(endDate)} />}
        {addOns.length > 0 && <Divider />}
        {addOns.map((addOn) => (
          <View key={addOn.id} accessible>
            <AppText variant="strong">{name(addOn.name)}</AppText>
            <Subtitle
              text={addOnPlace(
                words,
                published.find(({ id }) => id === addOn.id) ?? addOn,
                homeCenterName,
              )}
            />
          </View>
        ))}
      </Panel>
    </Section>
  );
}
