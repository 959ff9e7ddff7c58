import type { Quote } from '@gym-finder/core/contract/quotes';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '../../store/hooks/useWording';
import { planLineOf } from '../../utils/quoteFacts';
import { AmountLines } from '../ui/AmountLines';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Divider } from '../ui/Divider';
import { Tile } from '../ui/Tile';

/** What is being bought, line by line, as the server priced it. */
export function OrderTile({ quote, centerName }: { quote: Quote; centerName?: string }): ReactNode {
  const { t, plan, period, day } = useWording();
  const line = planLineOf(quote);
  const { startDate: start, endDate: end } = quote;
  return (
    <Tile testID="order">
      <Badge label={t(`picker.billing.${end ? 'period' : 'monthly'}`)} />
      <View>
        <AppText variant="heading">{line && plan(line)}</AppText>
        <AppText tone="muted">{centerName}</AppText>
        <AppText tone="muted">
          {end ? period({ start, end }) : t('picker.startsOn', { date: day(start) })}
        </AppText>
      </View>
      <Divider />
      <AmountLines items={quote.items} totalLabel={t('checkout.dueToday')} vatKrw={quote.vatKrw} />
    </Tile>
  );
}
