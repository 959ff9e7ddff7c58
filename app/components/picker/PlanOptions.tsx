import type { Center, Plan } from '@gym-finder/core/contract/catalog';
import { pricePerMonth, savingAgainstMonthly } from '@gym-finder/core/rules/billing/price';
import { centersMissed, cheapestFor } from '@gym-finder/core/rules/billing/wayOn';
import { coverageGap } from '@gym-finder/core/rules/coverage';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../store/hooks/useWording';
import { honoured, type Offer } from '../../store/planChoice';
import { SPACE } from '../../utils/look';
import { AppText, Subtitle } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { OptionBox } from '../ui/OptionBox';
import { Misses } from './Misses';

interface Props {
  offer: Offer;
  chosen: Plan;
  otherCenters: Center[];
  /** The plan of the membership that is being changed. */
  currentId?: string;
  onChoose(plan: Plan): void;
}

interface OptionProps extends Omit<Props, 'chosen'> {
  plan: Plan;
  chosen: boolean;
}

function Marks({
  offer,
  plan,
  otherCenters,
  currentId,
}: Omit<OptionProps, 'chosen' | 'onChoose'>): ReactNode {
  const { t, won } = useWording();
  const buyable = honoured(offer);
  const saving = savingAgainstMonthly(plan, buyable) ?? 0;
  const missed = centersMissed(plan, otherCenters);
  return (
    <>
      {saving > 0 && <AppText variant="tag">{t('picker.saves', { amount: won(saving) })}</AppText>}
      {saving < 0 && <Subtitle text={t('picker.costsMore', { amount: won(-saving) })} />}
      {missed.length > 0 && <Misses centers={missed} />}
      {otherCenters.length > 0 && plan === cheapestFor(buyable, otherCenters) && (
        <Badge label={t('picker.cheapest')} />
      )}
      {plan.id === currentId && <Badge label={t('picker.current')} />}
    </>
  );
}

function PlanOption({
  chosen,
  onChoose,
  offer,
  plan,
  otherCenters,
  currentId,
}: OptionProps): ReactNode {
  const { t, won } = useWording();
  const gap = coverageGap(plan, offer.center);
  const terms = [
    t(`picker.billing.${plan.type}`),
    t('picker.perMonth', { amount: won(pricePerMonth(plan)) }),
  ];
  return (
    <OptionBox
      title={t(`picker.term.${plan.type}`, { months: plan.months })}
      value={won(plan.priceKrw)}
      subtitle={gap ? t(`picker.gap.${gap}`) : terms.join(' · ')}
      chosen={chosen}
      disabled={gap !== null}
      onPress={() => onChoose(plan)}
    >
      {!gap && (
        <Marks offer={offer} plan={plan} otherCenters={otherCenters} currentId={currentId} />
      )}
    </OptionBox>
  );
}

/** The chosen tier's plans side by side. */
export function PlanOptions({ chosen, ...shared }: Props): ReactNode {
  const { t } = useWording();
  return (
    <View role="radiogroup" aria-label={t('titles.planPicker')} style={styles.list}>
      {shared.offer.plans
        .filter(({ tier }) => tier === chosen.tier)
        .map((plan) => (
          <PlanOption key={plan.id} {...shared} plan={plan} chosen={plan.id === chosen.id} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm } });
