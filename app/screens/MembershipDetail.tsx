import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { Row } from '../components/Row';
import { Loaded } from '../components/States';
import { useMembershipQuery } from '../store/billingApi';
import type { ScreenProps } from '../utils/routes';
import { useWording } from '../utils/wording';

export function MembershipDetail({ route }: ScreenProps<'MembershipDetail'>): ReactNode {
  const words = useWording();
  const query = useMembershipQuery(route.params.membershipId);
  return (
    <Screen title={words.t('titles.membership')}>
      <Loaded query={query}>
        {(it) => <Row title={words.plan(it.plan)} subtitle={words.period(it.period)} />}
      </Loaded>
    </Screen>
  );
}
