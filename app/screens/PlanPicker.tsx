import type { Plan } from '@gym-finder/core/contract/catalog';
import type { Day } from '@gym-finder/core/contract/common';
import type { Membership } from '@gym-finder/core/contract/memberships';
import { totalOf } from '@gym-finder/core/rules/billing/price';
import { periodOf } from '@gym-finder/core/rules/billing/term';
import { plusDays } from '@gym-finder/core/rules/calendar';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { AddOnSection } from '../components/checkout/AddOnSection';
import { PlanOptions } from '../components/checkout/PlanOptions';
import { StartDateSection } from '../components/checkout/StartDateSection';
import { TierTiles } from '../components/checkout/TierTiles';
import { TotalBar } from '../components/checkout/TotalBar';
import { Screen } from '../components/frame/Screen';
import { ChangePlanDialog } from '../components/membership/ChangePlanDialog';
import { Button } from '../components/ui/Button';
import { EmptyState, ErrorState, Loading } from '../components/ui/States';
import { useMembershipQuery } from '../store/billingApi';
import { cartEmptied, chose, toggledAddOn } from '../store/cart';
import { useAddOnsQuery, usePlansQuery } from '../store/catalogApi';
import { useAppDispatch, useAppSelector, useToday } from '../store/hooks/state';
import { useCenter } from '../store/hooks/useCenter';
import { useJourneys } from '../store/hooks/useJourneys';
import { useWording } from '../store/hooks/useWording';
import {
  changesNothing,
  type Choices,
  choicesOf,
  fixedStartOf,
  type Offer,
  offerAt,
  type PlanChoice,
  resolveChoice,
} from '../utils/planChoice';
import { type ScreenProps, useAppNavigation } from '../utils/routes';

interface PickerProps {
  title: string;
  offer: Offer;
  choice: PlanChoice;
  /** The membership whose plan is being changed. */
  changing?: Membership;
  choose(choices: Choices): void;
  toggleAddOn(addOnId: string): void;
}

function Picker({ title, offer, choice, changing, choose, toggleAddOn }: PickerProps): ReactNode {
  const { t, day, period } = useWording();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { showMemberships } = useJourneys();
  const today = useToday();
  const [reviewing, setReviewing] = useState(false);

  const { plan, startDate } = choice;
  const totalKrw = totalOf(choice);
  const fixedStart = changing && fixedStartOf(changing, today);
  const picked = { planId: plan.id, addOnIds: choice.addOns.map(({ id }) => id) };
  const choosePlan = ({ id }: Plan): void => choose({ planId: id });
  const chooseStart = (date: Day): void => choose({ startDate: date });

  function dates(): string {
    if (fixedStart) return t('picker.startsOn', { date: day(fixedStart) });
    const first = periodOf(plan, { anchor: startDate, cycle: 0 });
    if (plan.type === 'period') return period(first);
    return t('picker.renewsOn', { start: day(startDate), date: day(plusDays(first.end, 1)) });
  }

  function checkOut(): void {
    // Checkout buys exactly what was on screen, even if the date or the catalogue then moves.
    choose({ ...picked, startDate });
    navigation.navigate('Checkout', { centerId: offer.center.id, seenTotalKrw: totalKrw });
  }

  function finishChange({ id }: Membership): void {
    setReviewing(false);
    dispatch(cartEmptied());
    showMemberships(id);
  }

  const button = changing
    ? {
        label: t('picker.review'),
        disabled: changesNothing(choice, changing),
        onPress: () => setReviewing(true),
      }
    : { label: t('common.buy'), onPress: checkOut };

  return (
    <Screen
      title={title}
      subtitle={offer.center.name}
      icon="pricetags"
      footer={
        <TotalBar
          totalKrw={totalKrw}
          monthly={plan.type === 'monthly'}
          dates={dates()}
          button={button}
        />
      }
    >
      <TierTiles offer={offer} chosen={plan} onChoose={choosePlan} />
      <PlanOptions offer={offer} chosen={plan} currentId={changing?.planId} onChoose={choosePlan} />
      {!fixedStart && <StartDateSection value={startDate} onChange={chooseStart} />}
      <AddOnSection offered={offer.addOns} choice={choice} onToggle={toggleAddOn} />
      {changing && reviewing && (
        <ChangePlanDialog
          membership={changing}
          choice={{ ...picked, homeCenterId: offer.center.id, ...(!fixedStart && { startDate }) }}
          onClose={() => setReviewing(false)}
          onChanged={finishChange}
        />
      )}
    </Screen>
  );
}

/** Reads the cart below the screen's queries, so that a tap does not run them again. */
function CartPicker({
  cartKey,
  ...props
}: Omit<PickerProps, 'choice'> & { cartKey: string }): ReactNode {
  const { title, offer, changing } = props;
  const { t } = useWording();
  const { findCenter } = useJourneys();
  const today = useToday();
  const choices = useAppSelector((state) => state.cart[cartKey]);
  const choice = resolveChoice(offer, { ...(changing && choicesOf(changing)), ...choices }, today);
  if (!choice) {
    return (
      <Screen title={title} icon="pricetags">
        <EmptyState icon="pricetags-outline" title={t('picker.nothing')} text={offer.center.name}>
          <Button label={t('common.findCenter')} onPress={findCenter} />
        </EmptyState>
      </Screen>
    );
  }
  return <Picker {...props} choice={choice} />;
}

export function PlanPicker({ route }: ScreenProps<'PlanPicker'>): ReactNode {
  const { centerId, startDate, changeMembershipId } = route.params;
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const key = changeMembershipId ?? centerId;

  const center = useCenter(centerId);
  const plans = usePlansQuery(center.data?.regionId ?? skipToken);
  const addOns = useAddOnsQuery();
  const membership = useMembershipQuery(changeMembershipId ?? skipToken);
  const offer =
    center.data && plans.data && addOns.data && offerAt(center.data, plans.data, addOns.data);

  const choose = (made: Choices): void => void dispatch(chose({ key, ...made }));
  const changing = membership.data;
  const toggleAddOn = (id: string): void =>
    void dispatch(toggledAddOn({ key, id, initialIds: changing && choicesOf(changing).addOnIds }));
  useLayoutEffect(() => {
    if (startDate) dispatch(chose({ key, startDate }));
  }, [dispatch, key, startDate]);

  const title = t(changeMembershipId ? 'titles.changePlan' : 'titles.planPicker');
  if (!offer || (changeMembershipId && !changing)) {
    const failed = [center, plans, addOns, membership].filter(
      (query) => query.error && !query.data && !query.isFetching,
    );
    return (
      <Screen title={title} icon="pricetags">
        {failed[0] ? (
          <ErrorState
            error={failed[0].error}
            onRetry={() => failed.map((query) => query.refetch())}
          />
        ) : (
          <Loading />
        )}
      </Screen>
    );
  }

  return (
    <CartPicker
      title={title}
      offer={offer}
      cartKey={key}
      changing={changing}
      choose={choose}
      toggleAddOn={toggleAddOn}
    />
  );
}
