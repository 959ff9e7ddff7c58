import type { Payment } from '@gym-finder/core/contract/payments';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { PaymentBadge } from '../components/PaymentBadge';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { EmptyState, ErrorState, Loaded, Loading } from '../components/States';
import { allItems } from '../store/api';
import { usePaymentsInfiniteQuery } from '../store/billingApi';
import { SPACE } from '../utils/look';
import { useAppNavigation, useJourneys, useRefetchOnReturn } from '../utils/routes';
import { useWording } from '../utils/wording';

function PaymentRow({ payment }: { payment: Payment }): ReactNode {
  const { t, won, plan, instant } = useWording();
  const navigation = useAppNavigation();
  return (
    <Row
      title={won(payment.amountKrw)}
      testID="payment"
      onPress={() => navigation.navigate('Receipt', { paymentId: payment.id })}
    >
      <AppText variant="caption">{`${plan(payment.plan)} · ${payment.centerName}`}</AppText>
      <View style={styles.facts}>
        <PaymentBadge status={payment.status} />
        <AppText variant="caption" tone="muted">
          {`${t(`payments.purpose.${payment.purpose}`)} · ${instant(payment.paidAt)}`}
        </AppText>
      </View>
    </Row>
  );
}

export function Payments(): ReactNode {
  const { t } = useWording();
  const { findCenter } = useJourneys();
  const query = usePaymentsInfiniteQuery();
  const { hasNextPage, isFetching, isError, error, fetchNextPage } = query;
  useRefetchOnReturn(query.refetch);

  const empty = (
    <EmptyState icon="receipt-outline" title={t('payments.empty')} text={t('payments.emptyText')}>
      <Button label={t('common.findCenter')} onPress={findCenter} />
    </EmptyState>
  );
  const failed = isError && !isFetching;
  const more = failed ? <ErrorState error={error} onRetry={fetchNextPage} /> : <Loading />;
  return (
    <Screen title={t('titles.payments')} icon="receipt" layout="fixed">
      <Loaded query={query}>
        {(data) => (
          <FlatList
            testID="payments"
            data={allItems(data)}
            renderItem={({ item }) => <PaymentRow payment={item} />}
            contentContainerStyle={styles.list}
            ListEmptyComponent={empty}
            ListFooterComponent={hasNextPage ? more : null}
            onEndReached={() => hasNextPage && !failed && void fetchNextPage()}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl, gap: SPACE.md },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
    marginTop: SPACE.xs,
  },
});
