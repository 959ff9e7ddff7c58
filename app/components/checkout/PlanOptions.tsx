import type { Plan } from '@gym-finder/core/contract/catalog';
import { pricePerMonth, savingAgainstMonthly } from '@gym-finder/core/rules/billing/price';
import { coverageGap } from '@gym-finder/core/rules/coverage';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRegionsQuery } from '../../store/catalogApi';
import { useWording } from '../../store/hooks/useWording';
import { SPACE } from '../../utils/look';
import type { Offer } from '../../utils/planChoice';
import { AppText, Hint } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { OptionBox } from '../ui/OptionBox';

interface Props {
  offer: Offer;
  chosen: Plan;
  /** The plan of the membership that is being changed. */
  currentId?: string;
  onChoose(plan: Plan): void;
}

interface OptionProps extends Pick<Props, 'offer' | 'onChoose'> {
  plan: Plan;
  chosen: boolean;
  current: boolean;
}

function PlanOption(props: OptionProps): ReactNode {
  const { offer, plan, chosen, current, onChoose } = props;
  const { t, won } = useWording();
  const gap = coverageGap(plan, offer.center);
  const saving = gap ? 0 : (savingAgainstMonthly(plan, offer.plans) ?? 0);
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
      {saving > 0 && <AppText variant="tag">{t('picker.saves', { amount: won(saving) })}</AppText>}
      {saving < 0 && (
        <AppText variant="caption" tone="muted">
          {t('picker.costsMore', { amount: won(-saving) })}
        </AppText>
      )}
      {current && <Badge label={t('picker.current')} />}
    </OptionBox>
  );
}

/** The chosen tier's plans side by side, and where the chosen one admits. */
export function PlanOptions({ offer, chosen, currentId, onChoose }: Props): ReactNode {
  const { t, name, number } = useWording();
  const allRegions = useRegionsQuery().data;
  const { centerCount, regionIds } = chosen.admits;
  const regions = allRegions?.filter(({ id }) => regionIds.includes(id)) ?? [];

  return (
    <>
      <View role="radiogroup" aria-label={t('titles.planPicker')} style={styles.list}>
        {offer.plans
          .filter(({ tier }) => tier === chosen.tier)
          .map((plan) => (
            <PlanOption
              key={plan.id}
              offer={offer}
              plan={plan}
              chosen={plan.id === chosen.id}
              current={plan.id === currentId}
              onChoose={onChoose}
            />
          ))}
      </View>
      {regions.length > 0 && (
        <Hint>
          {t('picker.admits', {
            count: centerCount,
            centers: number(centerCount),
            regions: regions.map((region) => name(region.name)).join(', '),
          })}
        </Hint>
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm } });
