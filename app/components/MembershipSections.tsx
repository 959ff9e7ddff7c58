import type { Membership } from '@gym-finder/core/contract/memberships';
import type { ReactNode } from 'react';
import { droppedSentence } from '../utils/timelineWords';
import { useWording } from '../utils/wording';
import { AmountLines, Fact } from './AmountLines';
import { AppText } from './AppText';
import { Notice } from './Notice';
import { OnlineButton } from './OnlineButton';
import { ReminderSwitch } from './ReminderSwitch';
import { Panel, Row } from './Row';
import { Section } from './Section';

interface Props {
  membership: Membership;
  onAsk(dialog: 'card' | 'withdraw'): void;
}

/** What the member should know about a membership, beyond its tile. */
export function MembershipNotices({ membership, onAsk }: Props): ReactNode {
  const words = useWording();
  const { t, day, won, plan } = words;
  const { card, nextCharge, pastDue, pendingChange, refundOwedKrw } = membership;
  return (
    <>
      {membership.paymentInProgress && (
        <Notice icon="hourglass" title={t('detail.inProgress')} text={t('detail.inProgressText')} />
      )}
      {refundOwedKrw > 0 && (
        <Notice
          icon="arrow-undo"
          title={t('next.refundOwed', { amount: won(refundOwedKrw) })}
          text={t('detail.refundOwedText')}
        />
      )}
      {nextCharge?.cardWillHaveExpired && !pastDue && (
        <Notice
          danger
          title={t('detail.cardExpires')}
          text={t('detail.cardExpiresText', {
            card: words.card(card),
            expiry: words.expiry(card),
            date: day(nextCharge.date),
          })}
        >
          <OnlineButton small label={t('detail.changeCard')} onPress={() => onAsk('card')} />
        </Notice>
      )}
      {pendingChange && (
        <Notice
          icon="swap-horizontal"
          title={t('change.pending', { date: day(pendingChange.date) })}
          text={t('change.pendingText', {
            plan: plan(membership.plan),
            next: plan(pendingChange.plan),
            amount: won(pendingChange.totalKrw),
          })}
        >
          <OnlineButton
            kind="outline"
            small
            label={t('change.withdraw')}
            onPress={() => onAsk('withdraw')}
          />
        </Notice>
      )}
    </>
  );
}

export function NextCharge({ membership, onAsk }: Props): ReactNode {
  const words = useWording();
  const { t } = words;
  const { card, nextCharge } = membership;
  if (!nextCharge) return null;
  const dropped = droppedSentence(words, nextCharge.droppedAddOns);
  return (
    <Section title={t('detail.nextCharge')}>
      <Panel>
        <AmountLines items={nextCharge.items} totalLabel={words.weekdayAndDay(nextCharge.date)} />
        {dropped && <AppText variant="caption">{dropped}</AppText>}
      </Panel>
      <Row
        icon="card-outline"
        title={words.card(card)}
        subtitle={t('detail.changeCard')}
        onPress={() => onAsk('card')}
      />
      <ReminderSwitch />
    </Section>
  );
}

export function PlanFacts({ membership }: { membership: Membership }): ReactNode {
  const { t, won, fullDay, name } = useWording();
  const { plan, addOns, totalKrw, startDate, endDate } = membership;
  const price = plan.type === 'monthly' ? 'detail.perMonth' : 'detail.paidOnce';
  return (
    <Section title={t('detail.about')}>
      <Panel>
        <Fact label={t('detail.price')} value={t(price, { amount: won(totalKrw) })} />
        {addOns.length > 0 && (
          <Fact
            label={t('detail.addOns')}
            value={addOns.map((addOn) => name(addOn.name)).join(', ')}
          />
        )}
        <Fact label={t('detail.startDate')} value={fullDay(startDate)} />
        {endDate && <Fact label={t('detail.lastDay')} value={fullDay(endDate)} />}
      </Panel>
    </Section>
  );
}
