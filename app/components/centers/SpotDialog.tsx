import type { Center } from '@gym-finder/core/contract/catalog';
import type { ReactNode } from 'react';
import type { CanEnter } from '../../store/hooks/useAdmission';
import { useServerNow } from '../../store/hooks/useServerNow';
import { useWording } from '../../store/hooks/useWording';
import type { LatLng } from '../../utils/map/distance';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { CenterRow } from './CenterRow';

interface Props {
  centers: Center[];
  position: LatLng | undefined;
  canEnter: CanEnter;
  onOpen(center: Center): void;
  onClose(): void;
}

/** Centers that share one point of the map. */
export function SpotDialog({ centers, position, canEnter, onOpen, onClose }: Props): ReactNode {
  const { t, number } = useWording();
  const now = useServerNow();
  return (
    <Dialog
      title={t('home.together', { total: number(centers.length) })}
      onClose={onClose}
      actions={<Button kind="outline" label={t('common.close')} onPress={onClose} />}
    >
      {centers.map((center) => (
        <CenterRow
          key={center.id}
          {...{ center, position, now }}
          mine={canEnter(center)}
          onOpen={() => {
            onClose();
            onOpen(center);
          }}
        />
      ))}
    </Dialog>
  );
}
