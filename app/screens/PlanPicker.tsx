import { type ReactNode, useLayoutEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Screen } from '../components/frame/Screen';
import { BestWayOn } from '../components/picker/BestWayOn';
import { HomeCenter } from '../components/picker/HomeCenter';
import { PickerFooter } from '../components/picker/PickerFooter';
import { PlanChoices } from '../components/picker/PlanChoices';
import { Button } from '../components/ui/Button';
import { EmptyState, Loaded } from '../components/ui/States';
import { choicesDropped, chose } from '../store/cart';
import { useAppDispatch, useAppSelector } from '../store/hooks/state';
import { useJourneys } from '../store/hooks/useJourneys';
import { type Picking, useOffer } from '../store/hooks/useOffer';
import { useWording } from '../store/hooks/useWording';
import { honoured } from '../store/planChoice';
import { failureOf } from '../utils/failure';
import type { ScreenProps } from '../utils/routes';

/** Only the choices and the footer read what is picked, so that a tap draws little else. */
export function PlanPicker({ route }: ScreenProps<'PlanPicker'>): ReactNode {
  const { centerId, startDate, changeMembershipId } = route.params;
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const { findCenter } = useJourneys();
  const scroller = useRef<ScrollView>(null);
  const key = changeMembershipId ?? centerId;
  const movedTo = useAppSelector((state) => state.cart[key]?.homeCenterId);
  const query = useOffer(movedTo ?? centerId, changeMembershipId);

  // Neither a date from Home's filter nor a change that was given up is there on the next visit.
  useLayoutEffect(() => {
    if (changeMembershipId) return () => void dispatch(choicesDropped(key));
    if (!startDate) return;
    dispatch(chose({ key, startDate }));
    return () => void dispatch(chose({ key, startDate: undefined }));
  }, [dispatch, key, startDate, changeMembershipId]);

  const onSale = query.data && honoured(query.data.offer).length > 0 ? query.data : undefined;
  const isGone = query.data
    ? !onSale
    : Boolean(query.error) && failureOf(query.error).code === 'not_found';

  function content(picking: Picking): ReactNode {
    const { offer, changing } = picking;
    if (!onSale) {
      return (
        <EmptyState icon="pricetags-outline" title={t('picker.nothing')}>
          <Button label={t('common.findCenter')} onPress={findCenter} />
        </EmptyState>
      );
    }
    return (
      <>
        {changing ? (
          <HomeCenter membershipId={changing.id} center={offer.center} />
        ) : (
          <BestWayOn picking={picking} />
        )}
        <PlanChoices picking={picking} scroller={scroller} />
      </>
    );
  }

  return (
    <Screen
      title={t(changeMembershipId ? 'titles.changePlan' : 'titles.planPicker')}
      subtitle={changeMembershipId ? undefined : query.data?.offer.center.name}
      icon="pricetags"
      scrollRef={scroller}
      footer={onSale && <PickerFooter picking={onSale} />}
    >
      {changeMembershipId && isGone ? (
        <HomeCenter membershipId={changeMembershipId} />
      ) : (
        <Loaded query={query}>{content}</Loaded>
      )}
    </Screen>
  );
}
