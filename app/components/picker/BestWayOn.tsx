import type { Membership } from '@gym-finder/core/contract/memberships';
import {
  bestWayOn,
  centersMissed,
  cheapestFor,
  type Way,
} from '@gym-finder/core/rules/billing/wayOn';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../store/hooks/state';
import { useJourneys } from '../../store/hooks/useJourneys';
import { useMemberships } from '../../store/hooks/useMemberships';
import type { Picking } from '../../store/hooks/useOffer';
import { useOtherCenters } from '../../store/hooks/usePlanChoice';
import { useWording } from '../../store/hooks/useWording';
import { honoured, type Offer } from '../../store/planChoice';
import { SPACE } from '../../utils/look';
import { namesOf } from '../../utils/text/places';
import { whatNext } from '../../utils/text/whatNext';
import type { Wording } from '../../utils/text/wording';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Tile } from '../ui/Tile';
import { ChangeRow, KeepRow, PayRow, UpgradeRow } from './WayRows';

const ROWS = { keep: KeepRow, pay: PayRow, upgrade: UpgradeRow, change: ChangeRow };

/** What a second standard subscription here would bring the month to, for weighing premium. */
function secondPlanSentence(
  { t, won }: Wording,
  held: Membership,
  offer: Offer,
): string | undefined {
  const second = cheapestFor(
    honoured(offer).filter(({ type, tier }) => type === 'monthly' && tier === 'standard'),
    [],
  );
  if (!second || !held.nextCharge || second.id === held.planId) return undefined;
  return t('wayOn.second', { amount: won(held.nextCharge.amountKrw + second.priceKrw) });
}

/** For a member who has a plan already: how that plan gets them in here, before they buy another. */
export function BestWayOn({ picking }: { picking: Picking }): ReactNode {
  const { offer } = picking;
  const words = useWording();
  const { t } = words;
  const today = useToday();
  const { checkIn } = useJourneys();
  const centers = [offer.center, ...useOtherCenters(picking)];
  const best = bestWayOn(useMemberships().data ?? [], centers);
  // A row stays while its dialog is open, which has to tell how the step ended.
  const [opened, setOpened] = useState<{ way: Way; from: NonNullable<typeof best> }>();
  const shown = opened?.from ?? best;
  if (!shown) return null;

  const { membership, ways } = shown;
  const missed = centersMissed(membership.plan, centers);
  const facts = { plan: words.plan(membership.plan), centers: namesOf(missed) };
  const situation =
    ways[0] === 'pay'
      ? 'paused'
      : missed.length > 0
        ? 'misses'
        : ways[0] === 'wait'
          ? 'willAdmit'
          : 'admits';
  const detail =
    ways[0] === 'upgrade'
      ? secondPlanSentence(words, membership, offer)
      : whatNext(words, membership, today).join('. ');
  return (
    <Tile shade="grey" testID="way-on" style={styles.tile}>
      <View>
        <AppText variant="strong">{t(`wayOn.${situation}`, facts)}</AppText>
        {detail && <AppText variant="caption">{detail}</AppText>}
      </View>
      {situation === 'admits' && (
        <Button
          small
          kind="outline"
          icon="qr-code-outline"
          label={t('wayOn.checkIn')}
          onPress={checkIn}
        />
      )}
      {ways.map((way) => {
        if (way === 'enter' || way === 'wait') return null;
        const WayRow = ROWS[way];
        return (
          <WayRow
            key={way}
            picking={picking}
            membership={membership}
            open={opened?.way === way}
            onOpen={() => setOpened({ way, from: shown })}
            onClose={() => setOpened(undefined)}
          />
        );
      })}
    </Tile>
  );
}

const styles = StyleSheet.create({ tile: { padding: SPACE.md } });
