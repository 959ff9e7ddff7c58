import type { Center, Plan } from '@gym-finder/core/contract/catalog';
import { cheapestFor } from '@gym-finder/core/rules/billing/wayOn';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '../../store/hooks/useWording';
import { type Choices, honoured, type Offer } from '../../store/planChoice';
import { SPACE } from '../../utils/look';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Touchable } from '../ui/Touchable';

interface Props {
  offer: Offer;
  centers: Center[];
  chosen: Plan;
  choose(choices: Choices): void;
}

/** The other centers that the member has named, and the cheapest plan that admits to them all. */
export function OtherCenters({ offer, centers, chosen, choose }: Props): ReactNode {
  const { t, plan, won } = useWording();
  const cheapest = cheapestFor(honoured(offer), centers);
  return (
    <Panel testID="other-centers" style={styles.panel}>
      <AppText variant="tag" tone="muted">
        {t('picker.alsoAt')}
      </AppText>
      {centers.map((center) => (
        <Touchable
          key={center.id}
          aria-label={t('picker.removeCenter', { center: center.name })}
          onPress={() => choose({ alsoAt: centers.filter((other) => other !== center) })}
          style={styles.center}
        >
          <AppText variant="strong" style={styles.name}>
            {center.name}
          </AppText>
          <Icon name="close-circle" size={22} tone="muted" />
        </Touchable>
      ))}
      <AppText variant="caption">
        {cheapest
          ? t('picker.cheapestIs', {
              plan: plan(cheapest),
              amount: won(cheapest.priceKrw),
            })
          : t('picker.noneForAll')}
      </AppText>
      {cheapest && cheapest !== chosen && (
        <Button
          small
          kind="outline"
          label={t('picker.choose', { plan: plan(cheapest) })}
          onPress={() => choose({ plan: cheapest })}
          style={styles.button}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACE.md, gap: 0 },
  center: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  name: { flex: 1 },
  button: { marginTop: SPACE.sm },
});
