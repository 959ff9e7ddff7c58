import type { Membership } from '@gym-finder/core/contract/memberships';
import type { ChangeQuote } from '@gym-finder/core/contract/quotes';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '../../store/hooks/useWording';
import { SPACE } from '../../utils/look';
import { QuoteNotices } from '../checkout/QuoteNotices';
import { AmountLines } from '../ui/AmountLines';
import { Hint } from '../ui/AppText';
import { Divider } from '../ui/Divider';
import { Fact } from '../ui/Fact';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Steps } from '../ui/Steps';
import { changeSteps } from './changeSteps';

/** What a plan change does: both steps, then the arithmetic behind their amounts. */
export function ChangeSummary(props: { membership: Membership; quote: ChangeQuote }): ReactNode {
  const { membership, quote } = props;
  const words = useWording();
  const { t, won } = words;
  const { pendingChange } = membership;
  const buysNow = quote.applies === 'new_purchase';
  const netKrw = quote.totalKrw - quote.refundKrw;
  return (
    <>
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
      <Hint>{t(buysNow ? 'change.safe' : 'change.withdrawable')}</Hint>
      {pendingChange && (
        <Notice
          icon="swap-horizontal"
          title={t('change.replaces', { plan: words.plan(pendingChange.plan) })}
        />
      )}
      {/* The replacement's start date is not free to move here, so no later one is offered. */}
      <QuoteNotices
        quote={{ ...quote, startAfterOverlaps: null }}
        seenKrw={undefined}
        choose={() => {}}
      />
      {quote.items.length > 1 && (
        <Panel style={styles.panel}>
          <AmountLines items={quote.items} vatKrw={quote.vatKrw} />
        </Panel>
      )}
      {quote.refundItems.length > 1 && (
        <Panel style={styles.panel}>
          <AmountLines items={quote.refundItems} totalLabel={t('cancel.refund')} />
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({ panel: { padding: SPACE.md, gap: SPACE.sm } });
