import type { Membership } from '@gym-finder/core/contract/memberships';
import type { Offer } from '@gym-finder/core/contract/quotes';
import { premiumLike } from '@gym-finder/core/rules/billing/wayOn';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useChangeQuoteQuery, useCycleQuoteQuery, useQuoteQuery } from '../../store/billingApi';
import { usePlansQuery } from '../../store/catalogApi';
import { useToday } from '../../store/hooks/state';
import type { Picking } from '../../store/hooks/useOffer';
import { usePayNow } from '../../store/hooks/usePayNow';
import { useChoose } from '../../store/hooks/usePlanChoice';
import { useWording } from '../../store/hooks/useWording';
import { idsOf } from '../../store/planChoice';
import { SPACE } from '../../utils/look';
import { useAppNavigation } from '../../utils/routes';
import { ChangePlanDialog } from '../membership/ChangePlanDialog';
import { KeepDialog } from '../membership/KeepDialog';
import { PayDialog } from '../membership/PayDialog';
import { Subtitle } from '../ui/AppText';
import { Row } from '../ui/Row';

// Each row's price is the server's quote for that very step, and a step that it refuses has no row.

interface Props {
  picking: Picking;
  membership: Membership;
  /** Whether the row's dialog is open. */
  open: boolean;
  onOpen(): void;
  onClose(): void;
}

/** Which of the member's add-ons a price includes, and which it cannot. */
function AddOnsCarried({ membership, quote }: { membership: Membership; quote: Offer }): ReactNode {
  const { t, name } = useWording();
  const quoted = quote.items.flatMap((item) => (item.kind === 'add_on' ? item.addOnId : []));
  const sentences = (['with', 'without'] as const).flatMap((side) => {
    const addOns = membership.addOns.filter(({ id }) => quoted.includes(id) === (side === 'with'));
    const names = addOns.map((addOn) => name(addOn.name)).join(', ');
    return names ? t(`wayOn.${side}`, { names }) : [];
  });
  return <Subtitle text={sentences.join(' · ')} />;
}

export function KeepRow({ membership, open, onOpen, onClose }: Props): ReactNode {
  const { t, won, day } = useWording();
  const { data: quote, isError } = useCycleQuoteQuery({
    membershipId: membership.id,
    step: 'resume',
  });
  return (
    <>
      {quote && !isError && (
        <Row
          title={t('keep.action')}
          subtitle={t('wayOn.later', { amount: won(quote.totalKrw), date: day(quote.date) })}
          onPress={onOpen}
          style={styles.row}
        />
      )}
      {open && <KeepDialog membership={membership} onClose={onClose} onDone={onClose} />}
    </>
  );
}

export function PayRow({ membership, open, onOpen, onClose }: Props): ReactNode {
  const { t, won, period } = useWording();
  const payNow = usePayNow(membership.id);
  const quote = payNow.confirmation.quote.data;
  return (
    <>
      {quote && (
        <Row
          title={t('pastDue.payNow')}
          subtitle={t('changed.fact.paidFor', {
            amount: won(quote.totalKrw),
            period: period(quote.period),
          })}
          onPress={onOpen}
          style={styles.row}
        />
      )}
      {open && <PayDialog membership={membership} payNow={payNow} onClose={onClose} />}
    </>
  );
}

export function UpgradeRow({ picking, membership }: Props): ReactNode {
  const words = useWording();
  const navigation = useAppNavigation();
  const { choose } = useChoose(picking);
  const startDate = useToday();
  const { center, plans, addOns: offered } = picking.offer;
  const plan = premiumLike(plans, membership.plan);
  const addOns = offered.filter(({ id }) => membership.addOnIds.includes(id));
  const stopsRenewalOf = membership.id;
  const { data: quote, isError } = useQuoteQuery(
    plan
      ? {
          planId: plan.id,
          homeCenterId: center.id,
          addOnIds: idsOf(addOns),
          startDate,
          stopsRenewalOf,
        }
      : skipToken,
  );
  if (!plan || !quote || isError || quote.duplicate) return null;

  const checkOut = (): void => {
    choose({ plan, addOns, startDate });
    navigation.navigate('Checkout', { centerId: center.id, stopsRenewalOf });
  };
  return (
    <Row
      title={words.t('wayOn.upgrade', { plan: words.plan(plan) })}
      subtitle={words.t('wayOn.upgradeText', {
        amount: words.won(quote.totalKrw),
        plan: words.plan(membership.plan),
      })}
      onPress={checkOut}
      style={styles.row}
    >
      <AddOnsCarried membership={membership} quote={quote} />
    </Row>
  );
}

/** The home center and the add-ons stay, unless that center has closed. */
export function ChangeRow({
  picking: { offer },
  membership,
  open,
  onOpen,
  onClose,
}: Props): ReactNode {
  const words = useWording();
  const { t, won, day } = words;
  const { id: membershipId, closure, nextCharge } = membership;
  const moves = closure !== null && !closure.ofChange;
  const { data: plans = [] } = usePlansQuery(
    moves ? offer.center.regionId : membership.plan.regionId,
  );
  const plan = premiumLike(
    plans.filter(({ active }) => active),
    membership.plan,
  );
  const kept = membership.addOns.filter(
    ({ name }) => !moves && !nextCharge?.droppedAddOns.includes(name),
  );
  const choice = plan && {
    planId: plan.id,
    addOnIds: idsOf(kept),
    homeCenterId: moves ? offer.center.id : membership.homeCenterId,
  };
  const { data: quote, isError } = useChangeQuoteQuery(
    choice ? { membershipId, ...choice } : skipToken,
  );
  const facts = quote && {
    amount: won(quote.totalKrw),
    refund: won(quote.refundKrw),
    date: day(quote.startDate),
  };
  return (
    <>
      {quote && !isError && !quote.duplicate && (
        <Row
          title={t('wayOn.change', { plan: words.plan(quote.plan) })}
          subtitle={t(quote.applies === 'new_purchase' ? 'wayOn.replace' : 'wayOn.later', facts)}
          onPress={onOpen}
          style={styles.row}
        >
          <AddOnsCarried membership={membership} quote={quote} />
        </Row>
      )}
      {open && choice && (
        <ChangePlanDialog membership={membership} choice={choice} onClose={onClose} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { padding: SPACE.md } });
