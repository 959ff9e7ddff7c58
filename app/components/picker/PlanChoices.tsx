import type { Center, Plan } from '@gym-finder/core/contract/catalog';
import { type ReactNode, type RefObject, useDeferredValue, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useToday } from '../../store/hooks/state';
import type { Picking } from '../../store/hooks/useOffer';
import { useChoose, useOtherCenters, usePlanChoice } from '../../store/hooks/usePlanChoice';
import { useWording } from '../../store/hooks/useWording';
import { fixedStartOf, idsOf } from '../../store/planChoice';
import { SPACE } from '../../utils/look';
import { CenterSearchDialog } from '../centers/CenterSearchDialog';
import { AdmitsLine } from '../checkout/AdmitsLine';
import { Chip, ChipRow } from '../ui/Chip';
import { AddOnSection } from './AddOnSection';
import { OtherCenters } from './OtherCenters';
import { PlanOptions } from './PlanOptions';
import { StartDateSection } from './StartDateSection';
import { TierTiles } from './TierTiles';

function NameCenter({ picking }: { picking: Picking }): ReactNode {
  const { t } = useWording();
  const named = useOtherCenters(picking);
  const { choose } = useChoose(picking);
  const [searching, setSearching] = useState(false);
  const taken = idsOf([picking.offer.center, ...named]);

  function add(center: Center): void {
    setSearching(false);
    choose({ alsoAt: [...named, center] });
  }
  return (
    <>
      <Chip
        role="button"
        icon="add"
        label={t('picker.otherCenters')}
        onPress={() => setSearching(true)}
      />
      {searching && (
        <CenterSearchDialog
          title={t('picker.whereElse')}
          hint={t('picker.whereElseHint')}
          filter={({ id }) => !taken.includes(id)}
          onChoose={add}
          onClose={() => setSearching(false)}
        />
      )}
    </>
  );
}

interface Props {
  picking: Picking;
  scroller: RefObject<ScrollView | null>;
}

/** Everything that can be picked, under a row that leads to what is out of the first view. */
export function PlanChoices({ picking, scroller }: Props): ReactNode {
  const { offer, changing } = picking;
  const { t } = useWording();
  const today = useToday();
  const choice = usePlanChoice(picking);
  // What only follows from the plan is drawn a frame after the tick and the total.
  const followed = useDeferredValue(choice?.plan);
  const otherCenters = useOtherCenters(picking);
  const { choose, toggleAddOn } = useChoose(picking);
  const all = useRef<View>(null);
  const start = useRef<View>(null);
  const addOns = useRef<View>(null);
  const picksStart = !changing || fixedStartOf(changing, today) === null;

  function show(section: RefObject<View | null>): void {
    if (!all.current) return;
    section.current?.measureLayout(all.current, (_, y) => scroller.current?.scrollTo({ y }));
  }
  const choosePlan = (plan: Plan): void => choose({ plan });
  const shortcuts = (
    <ChipRow scroll>
      {picksStart && (
        <Chip
          role="button"
          icon="arrow-down"
          label={t('picker.toStart')}
          onPress={() => show(start)}
        />
      )}
      {offer.addOns.length > 0 && (
        <Chip
          role="button"
          icon="arrow-down"
          label={t('picker.addOns')}
          onPress={() => show(addOns)}
        />
      )}
      <NameCenter picking={picking} />
    </ChipRow>
  );

  if (!choice || !followed) return null;
  const { plan } = choice;
  return (
    <View ref={all} style={styles.all}>
      {shortcuts}
      {otherCenters.length > 0 && (
        <OtherCenters offer={offer} centers={otherCenters} chosen={plan} choose={choose} />
      )}
      <TierTiles
        offer={offer}
        chosen={followed}
        otherCenters={otherCenters}
        onChoose={(tier) => choose({ plan: { ...followed, tier } })}
      />
      <PlanOptions
        offer={offer}
        chosen={plan}
        otherCenters={otherCenters}
        currentId={changing?.planId}
        onChoose={choosePlan}
      />
      <AdmitsLine plan={followed} admits={followed.admits} />
      {picksStart && (
        <View ref={start}>
          <StartDateSection value={choice.startDate} choose={choose} />
        </View>
      )}
      <View ref={addOns}>
        <AddOnSection offer={offer} plan={followed} chosen={choice.addOns} onToggle={toggleAddOn} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ all: { gap: SPACE.md } });
