import type { ReactNode } from 'react';
import { useToday } from '../../store/hooks/state';
import { useWording } from '../../store/hooks/useWording';
import type { Choices, Picks } from '../../store/planChoice';
import type { Failure } from '../../utils/failure';
import { useAppNavigation } from '../../utils/routes';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface Props {
  failure: Failure;
  picks: Picks;
  choose(choices: Choices): void;
  onStopNothing(): void;
}

/** Something that the purchase names has gone since it was picked. One tap mends it. */
export function OutdatedNotice({ failure, picks, choose, onStopNothing }: Props): ReactNode {
  const words = useWording();
  const { t, day, name } = words;
  const navigation = useAppNavigation();
  const knownDay = useToday();
  const { code, today = knownDay, addOnIds: goneIds = [] } = failure;
  const { addOns = [], startDate = today } = picks;

  if (code === 'start_date_out_of_range') {
    return (
      <Notice
        icon="calendar"
        title={t('checkout.stale.title', { date: day(startDate) })}
        text={t('checkout.stale.text')}
      >
        <Button
          small
          label={t('checkout.stale.fix', { date: day(today) })}
          onPress={() => choose({ startDate: today })}
        />
        <Button
          small
          kind="outline"
          label={t('checkout.stale.other')}
          onPress={navigation.goBack}
        />
      </Notice>
    );
  }
  if (code === 'add_on_unavailable') {
    const gone = addOns.filter(({ id }) => goneIds.includes(id));
    const names = gone.map((addOn) => name(addOn.name)).join(', ');
    const left = addOns.filter((addOn) => !gone.includes(addOn));
    return (
      <Notice
        title={t('failure.add_on_unavailable')}
        text={`${names}. ${t('checkout.notCharged')}`}
      >
        <Button small label={t('checkout.withoutAddOn')} onPress={() => choose({ addOns: left })} />
      </Notice>
    );
  }
  if (code === 'membership_ended' || code === 'not_a_subscription') {
    return (
      <Notice title={t('checkout.stops.gone')} text={t('checkout.notCharged')}>
        <Button small label={t('checkout.stops.goOn')} onPress={onStopNothing} />
      </Notice>
    );
  }
  const title = code === 'plan_unavailable' ? t('checkout.planGone') : words.failure(failure);
  return (
    <Notice title={title} text={t('checkout.notCharged')}>
      <Button small label={t('checkout.otherPlan')} onPress={navigation.goBack} />
    </Notice>
  );
}
