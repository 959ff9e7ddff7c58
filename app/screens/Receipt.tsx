import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { AmountLines } from '../components/AmountLines';
import { Loaded } from '../components/States';
import { usePaymentQuery } from '../store/billingApi';
import type { ScreenProps } from '../utils/routes';
import { useWording } from '../utils/wording';

export function Receipt({ route }: ScreenProps<'Receipt'>): ReactNode {
  const words = useWording();
  const query = usePaymentQuery(route.params.paymentId);
  return (
    <Screen title={words.t('titles.receipt')}>
      <Loaded query={query}>{(it) => <AmountLines items={it.items} vatKrw={it.vatKrw} />}</Loaded>
    </Screen>
  );
}
