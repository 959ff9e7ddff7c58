import type { QuoteRequest } from '@gym-finder/core/contract/quotes';
import type { ReactNode } from 'react';
import { catalogApi } from '../../store/catalogApi';
import { useToday } from '../../store/hooks/state';
import { useWording } from '../../store/hooks/useWording';
import type { Failure } from '../../utils/failure';
import type { Choices } from '../../utils/planChoice';
import { useAppNavigation } from '../../utils/routes';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const NO_LONGER_VALID = ['start_date_out_of_range', 'plan_unavailable', 'add_on_unavailable'];

/** Whether the server refused the choices themselves, so that asking again would not help. */
export function isOutdated({ code }: Failure): boolean {
  return NO_LONGER_VALID.includes(code);
}

interface Props {
  failure: Failure;
  request: QuoteRequest;
  choose(choices: Choices): void;
}

/** The date, the plan or an add-on has gone since it was picked. One tap mends it. */
export function OutdatedNotice({ failure, request, choose }: Props): ReactNode {
  const { t, day, name } = useWording();
  const navigation = useAppNavigation();
  const knownDay = useToday();
  const addOns = catalogApi.endpoints.addOns.useQueryState().data ?? [];
  const { code, today = knownDay, addOnIds: gone = [] } = failure;

  if (code === 'start_date_out_of_range') {
    return (
      <Notice
        icon="calendar"
        title={t('checkout.stale.title', { date: day(request.startDate) })}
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
    const names = addOns.filter(({ id }) => gone.includes(id)).map((addOn) => name(addOn.name));
    const addOnIds = request.addOnIds.filter((id) => !gone.includes(id));
    return (
      <Notice
        title={t('failure.add_on_unavailable')}
        text={[names.join(', '), t('checkout.notCharged')].filter(Boolean).join('. ')}
      >
        <Button small label={t('checkout.withoutAddOn')} onPress={() => choose({ addOnIds })} />
      </Notice>
    );
  }
  return (
    <Notice title={t('checkout.planGone')} text={t('checkout.notCharged')}>
      <Button small label={t('checkout.otherPlan')} onPress={navigation.goBack} />
    </Notice>
  );
}
