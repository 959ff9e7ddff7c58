import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { Button } from '../components/Button';
import { Row } from '../components/Row';
import { useAppDispatch } from '../store/hooks';
import { signOut } from '../store/session';
import type { ScreenProps } from '../utils/routes';
import { useWording } from '../utils/wording';

export function Account({ navigation }: ScreenProps<'Account'>): ReactNode {
  const words = useWording();
  const dispatch = useAppDispatch();
  return (
    <Screen title={words.t('titles.account')}>
      <Row title={words.t('titles.payments')} onPress={() => navigation.navigate('Payments')} />
      <Row title={words.t('titles.cards')} onPress={() => navigation.navigate('Cards')} />
      <Button
        kind="outline"
        label={words.t('common.signOut')}
        onPress={() => dispatch(signOut())}
      />
    </Screen>
  );
}
