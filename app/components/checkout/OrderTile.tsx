import type { Quote } from '@gym-finder/core/contract/quotes';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '../../store/hooks/useWording';
import { AmountLines } from '../ui/AmountLines';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Divider } from '../ui/Divider';
import { Tile } from '../ui/Tile';
import { AdmitsLine } from './AdmitsLine';

/** What is being bought, line by line, as the server priced it. */
export function OrderTile({ quote }: { quote: Quote }): ReactNode {
  const { t, plan, period, day } = useWording();
  const { startDate: start, endDate: end } = quote;
  return (
    <Tile testID="order">
      <Badge label={t(`picker.billing.${end ? 'period' : 'monthly'}`)} />
      <View>
        <AppText variant="heading">{plan(quote.plan)}</AppText>
        <AppText tone="muted">{quote.homeCenterName}</AppText>
        <AppText tone="muted">
          {end ? period({ start, end }) : t('picker.startsOn', { date: day(start) })}
        </AppText>
      </View>
      <AdmitsLine plan={quote.plan} admits={quote.admits} />
      <Divider />
      <AmountLines items={quote.items} totalLabel={t('checkout.dueToday')} vatKrw={quote.vatKrw} />
    </Tile>
  );
}
