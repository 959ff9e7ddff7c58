import type { Plan, Tier } from '@gym-finder/core/contract/catalog';
import { pricePerMonth } from '@gym-finder/core/rules/billing/price';
import { coverageGap } from '@gym-finder/core/rules/coverage';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inverted, usePalette } from '../../context/AppearanceContext';
import { useWording } from '../../store/hooks/useWording';
import { RADIUS, SPACE } from '../../utils/look';
import { type Offer, planInTier, TIERS } from '../../utils/planChoice';
import { AppText, useLargeText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface Props {
  offer: Offer;
  chosen: Plan;
  onChoose(plan: Plan): void;
}

interface FaceProps {
  tier: Tier;
  chosen: boolean;
  gap: ReturnType<typeof coverageGap>;
  centerCount: number;
  fromKrw: number;
}

function TierFace(props: FaceProps): ReactNode {
  const { tier, chosen, gap, centerCount, fromKrw } = props;
  const { t, won, number, tierName } = useWording();
  return (
    <>
      <View style={styles.name}>
        <AppText variant="label" tone={gap ? 'muted' : 'text'} style={styles.heavy}>
          {tierName(tier)}
        </AppText>
        {chosen && <Icon name="checkmark-circle" size={22} />}
      </View>
      <AppText variant="caption" tone={gap ? 'muted' : 'text'}>
        {gap
          ? t(`picker.gap.${gap}`)
          : t(`picker.reach.${tier}`, {
              count: centerCount,
              centers: number(centerCount),
            })}
      </AppText>
      <AppText variant="caption" tone="muted" style={styles.price}>
        {t('picker.from', { amount: won(fromKrw) })}
      </AppText>
    </>
  );
}

/** Standard against premium: how far each reaches, and from what price. */
export function TierTiles({ offer, chosen, onChoose }: Props): ReactNode {
  const { t } = useWording();
  const palette = usePalette();
  const stacked = useLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={t('picker.tier')}
      style={[styles.tiles, stacked && styles.stacked]}
    >
      {TIERS.map((tier) => {
        const plans = offer.plans.filter((plan) => plan.tier === tier);
        if (!plans[0]) return null;
        const target = planInTier(offer, tier, chosen);
        const { admits } = target ?? plans[0];
        const gap = target ? null : coverageGap(plans[0], offer.center);
        const isChosen = tier === chosen.tier;
        const fill = isChosen ? palette.text : palette.card;
        const look = gap
          ? ({ borderColor: palette.outline, borderStyle: 'dashed' } as const)
          : { backgroundColor: fill, borderColor: isChosen ? fill : palette.outline };
        return (
          <Touchable
            key={tier}
            role="radio"
            aria-checked={isChosen}
            disabled={!target}
            onPress={() => target && onChoose(target)}
            style={[styles.tile, !stacked && styles.half, look]}
          >
            <Inverted when={isChosen}>
              <TierFace
                tier={tier}
                chosen={isChosen}
                gap={gap}
                centerCount={admits.centerCount}
                fromKrw={Math.min(...plans.map(pricePerMonth))}
              />
            </Inverted>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', marginBottom: SPACE.xs, gap: SPACE.sm },
  stacked: { flexDirection: 'column' },
  tile: {
    justifyContent: 'flex-start',
    padding: SPACE.md,
    gap: 2,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
  },
  half: { flex: 1 },
  name: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  heavy: { flexShrink: 1, fontWeight: '900' },
  price: { marginTop: 'auto' },
});
