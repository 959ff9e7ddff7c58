import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { Row } from '../components/Row';
import { Loaded } from '../components/States';
import { allItems } from '../store/api';
import { usePaymentsInfiniteQuery } from '../store/billingApi';
import type { ScreenProps } from '../utils/routes';
import { useWording } from '../utils/wording';

export function Payments({ navigation }: ScreenProps<'Payments'>): ReactNode {
  const words = useWording();
  const query = usePaymentsInfiniteQuery();
  return (
    <Screen title={words.t('titles.payments')}>
      <Loaded query={query}>
        {(data) =>
          allItems(data).map((it) => (
            <Row
              key={it.id}
              title={words.won(it.amountKrw)}
              subtitle={words.instant(it.paidAt)}
              onPress={() => navigation.navigate('Receipt', { paymentId: it.id })}
            />
          ))
        }
      </Loaded>
    </Screen>
  );
}
