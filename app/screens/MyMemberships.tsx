import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { Row } from '../components/Row';
import { Loaded } from '../components/States';
import { allItems } from '../store/api';
import { useMembershipsInfiniteQuery } from '../store/billingApi';
import type { ScreenProps } from '../utils/routes';
import { useWording } from '../utils/wording';

export function MyMemberships({ navigation }: ScreenProps<'MyMemberships'>): ReactNode {
  const words = useWording();
  const query = useMembershipsInfiniteQuery({});
  return (
    <Screen title={words.t('titles.memberships')} tab>
      <Loaded query={query}>
        {(data) =>
          allItems(data).map((it) => (
            <Row
              key={it.id}
              title={words.plan(it.plan)}
              subtitle={words.t(`status.${it.status}`)}
              onPress={() => navigation.navigate('MembershipDetail', { membershipId: it.id })}
            />
          ))
        }
      </Loaded>
    </Screen>
  );
}
