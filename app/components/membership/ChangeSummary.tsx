import type { Membership } from '@gym-finder/core/contract/memberships';
import type { ChangeQuote } from '@gym-finder/core/contract/quotes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../store/hooks/useWording';
import { SPACE } from '../../utils/look';
import { OverlapNotice } from '../checkout/QuoteNotices';
import { OldAndNew } from '../confirm/OldAndNew';
import { AmountLines } from '../ui/AmountLines';
import { AppText, Hint } from '../ui/AppText';
import { Divider } from '../ui/Divider';
import { Fact } from '../ui/Fact';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Steps } from '../ui/Steps';
import { changeSteps } from './changeSteps';

const GROUPS = ['added', 'dropped', 'kept'] as const;

/** What is added, dropped and kept, and the old total beside the new. */
function Difference({ quote }: { quote: ChangeQuote }): ReactNode {
  const { t, won, line } = useWording();
  const {
    previousHomeCenterName: oldHome,
    homeCenterName: home,
    previousTotalKrw,
    totalKrw,
  } = quote;
  const groups = GROUPS.filter((group) => quote[group].length > 0);
  const total = t('changed.fact.total');
  return (
    <Panel testID="difference" style={styles.panel}>
      {oldHome !== home && <OldAndNew label={t('changed.fact.home')} before={oldHome} now={home} />}
      {groups.map((group) => (
        <View key={group}>
          <AppText variant="tag" tone="muted">
            {t(`change.${group}`)}
          </AppText>
          {quote[group].map((item, index) => (
            <Fact key={index} label={line(item)} value={won(item.amountKrw)} />
          ))}
        </View>
      ))}
      {quote.items.length > 0 && (
        <>
          <Divider />
          {previousTotalKrw === totalKrw ? (
            <Fact variant="strong" label={total} value={won(totalKrw)} />
          ) : (
            <OldAndNew label={total} before={won(previousTotalKrw)} now={won(totalKrw)} />
          )}
        </>
      )}
    </Panel>
  );
}

/** What a plan change does: what differs, both steps, and the arithmetic behind a refund. */
export function ChangeSummary({
  membership,
  quote,
}: {
  membership: Membership;
  quote: ChangeQuote;
}): ReactNode {
  const words = useWording();
  const { t, won } = words;
  const { pendingChange } = membership;
  const { applies, netKrw } = quote;
  if (applies === 'move') {
    const renews =
      quote.items.length > 0 &&
      t('next.renews', { date: words.day(quote.startDate), amount: won(quote.totalKrw) });
    return (
      <>
        <AppText centered>{t('move.text')}</AppText>
        <Difference quote={quote} />
        {renews && <Hint>{renews}</Hint>}
      </>
    );
  }
  return (
    <>
      <Difference quote={quote} />
      <Panel style={styles.panel}>
        <Steps steps={changeSteps(words, membership, quote)} />
        {quote.refundKrw > 0 && (
          <>
            <Divider />
            <Fact
              variant="strong"
              label={t(netKrw < 0 ? 'change.youGet' : 'change.youPay')}
              value={won(Math.abs(netKrw))}
            />
          </>
        )}
      </Panel>
      <Hint>{t(applies === 'new_purchase' ? 'change.safe' : 'change.withdrawable')}</Hint>
      {pendingChange && (
        <Notice
          icon="swap-horizontal"
          title={t('change.replaces', { plan: words.plan(pendingChange.plan) })}
        />
      )}
      <OverlapNotice quote={quote} />
      {quote.refundItems.length > 1 && (
        <Panel style={styles.panel}>
          <AmountLines items={quote.refundItems} totalLabel={t('cancel.refund')} />
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({ panel: { padding: SPACE.md, gap: SPACE.sm } });
