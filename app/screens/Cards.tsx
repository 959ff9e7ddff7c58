import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { Row } from '../components/Row';
import { Loaded } from '../components/States';
import { useCardsQuery } from '../store/billingApi';
import { useWording } from '../utils/wording';

export function Cards(): ReactNode {
  const words = useWording();
  const query = useCardsQuery();
  return (
    <Screen title={words.t('titles.cards')}>
      <Loaded query={query}>
        {(cards) =>
          cards.map((it) => <Row key={it.id} title={words.card(it)} subtitle={words.expiry(it)} />)
        }
      </Loaded>
    </Screen>
  );
}
