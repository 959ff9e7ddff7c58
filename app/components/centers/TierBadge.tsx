import type { Tier } from '@gym-finder/core/contract/catalog';
import type { ReactNode } from 'react';
import { useWording } from '../../store/hooks/useWording';
import { isKnownTier } from '../../utils/map/admission';
import type { Wording } from '../../utils/text/wording';
import { Badge } from '../ui/Badge';

export function tierLabel(tier: Tier, { t, tierName }: Wording): string {
  return isKnownTier(tier) ? tierName(tier) : t('center.otherTier');
}

export function TierBadge({ tier }: { tier: Tier }): ReactNode {
  const words = useWording();
  return <Badge kind={tier === 'premium' ? 'filled' : 'outlined'} label={tierLabel(tier, words)} />;
}
