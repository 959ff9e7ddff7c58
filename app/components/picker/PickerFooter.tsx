import type { Membership } from '@gym-finder/core/contract/memberships';
import { totalOf } from '@gym-finder/core/rules/billing/price';
import { periodOf } from '@gym-finder/core/rules/billing/term';
import { plusDays } from '@gym-finder/core/rules/calendar';
import { type ReactNode, useState } from 'react';
import { useToday } from '../../store/hooks/state';
import type { Picking } from '../../store/hooks/useOffer';
import { useChoose, usePlanChoice } from '../../store/hooks/usePlanChoice';
import { useWording } from '../../store/hooks/useWording';
import { changeIn, fixedStartOf, idsOf, type PlanChoice } from '../../store/planChoice';
import { useAppNavigation } from '../../utils/routes';
import type { Wording } from '../../utils/text/wording';
import { ChangePlanDialog } from '../membership/ChangePlanDialog';
import { LostChoices } from './LostChoices';
import { TotalBar } from './TotalBar';

function datesOf({ t, day, period }: Wording, { plan, startDate }: PlanChoice): string {
  const first = periodOf(plan, { anchor: startDate, cycle: 0 });
  if (plan.type === 'period') return period(first);
  return t('picker.renewsOn', { start: day(startDate), date: day(plusDays(first.end, 1)) });
}

interface Props {
  picking: Picking;
  choice: PlanChoice;
}

function BuyBar({ picking, choice }: Props): ReactNode {
  const words = useWording();
  const navigation = useAppNavigation();
  const { choose } = useChoose(picking);
  function checkOut(): void {
    // Checkout buys exactly what was on screen, even if the date or the catalogue then moves.
    choose(choice);
    navigation.navigate('Checkout', { centerId: picking.offer.center.id });
  }
  return (
    <TotalBar
      totalKrw={totalOf(choice)}
      monthly={choice.plan.type === 'monthly'}
      dates={datesOf(words, choice)}
      button={{ label: words.t('common.buy'), onPress: checkOut }}
    />
  );
}

function ChangeBar({
  picking: { offer },
  choice,
  changing,
}: Props & { changing: Membership }): ReactNode {
  const words = useWording();
  const { t } = words;
  const fixedStart = fixedStartOf(changing, useToday());
  // The dialog keeps to what was picked, whatever the catalogue does meanwhile.
  const [reviewed, setReviewed] = useState<PlanChoice>();
  const change = changeIn(choice, offer, changing);
  const dates = fixedStart
    ? t('picker.startsOn', { date: words.day(fixedStart) })
    : datesOf(words, choice);
  return (
    <>
      <TotalBar
        {...(change === 'move'
          ? { totalKrw: 0, monthly: false, dates: t('picker.moveIsFree') }
          : { totalKrw: totalOf(choice), monthly: choice.plan.type === 'monthly', dates })}
        button={{
          label: t('picker.review'),
          disabled: change === 'nothing',
          onPress: () => setReviewed(choice),
        }}
      />
      {reviewed && (
        <ChangePlanDialog
          membership={changing}
          choice={{
            planId: reviewed.plan.id,
            addOnIds: idsOf(reviewed.addOns),
            homeCenterId: offer.center.id,
            ...(!fixedStart && { startDate: reviewed.startDate }),
          }}
          seen={reviewed}
          onClose={() => setReviewed(undefined)}
        />
      )}
    </>
  );
}

/** The running total and the way on. */
export function PickerFooter({ picking }: Pick<Props, 'picking'>): ReactNode {
  const choice = usePlanChoice(picking);
  const { changing } = picking;
  if (!choice) return null;
  return (
    <>
      <LostChoices picking={picking} choice={choice} />
      {changing ? (
        <ChangeBar picking={picking} choice={choice} changing={changing} />
      ) : (
        <BuyBar picking={picking} choice={choice} />
      )}
    </>
  );
}
