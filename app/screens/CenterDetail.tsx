import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { Button } from '../components/Button';
import { Row } from '../components/Row';
import { Loaded } from '../components/States';
import { useCenter } from '../store/hooks';
import { type ScreenProps, useJourneys } from '../utils/routes';
import { useWording } from '../utils/wording';

export function CenterDetail({ route }: ScreenProps<'CenterDetail'>): ReactNode {
  const words = useWording();
  const center = useCenter(route.params.centerId);
  const { buy } = useJourneys();
  return (
    <Screen
      title={words.t('titles.centers')}
      footer={<Button label={words.t('common.buy')} onPress={() => buy(route.params)} />}
    >
      <Loaded query={center}>{(it) => <Row title={it.name} subtitle={it.address} />}</Loaded>
    </Screen>
  );
}
