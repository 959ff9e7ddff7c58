import type { Center } from '@gym-finder/core/contract/catalog';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { chose } from '../../store/cart';
import { useAppDispatch } from '../../store/hooks/state';
import { useWording } from '../../store/hooks/useWording';
import { SPACE } from '../../utils/look';
import { CenterSearchDialog } from '../centers/CenterSearchDialog';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { EmptyState } from '../ui/States';

interface Props {
  membershipId: string;
  /** Missing where the home center has closed, so that choosing another is the only way on. */
  center?: Center;
}

/** The home center of a membership that is being changed, and the way to move it. */
export function HomeCenter({ membershipId, center }: Props): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const [searching, setSearching] = useState(false);
  const search = (): void => setSearching(true);

  function move({ id }: Center): void {
    setSearching(false);
    dispatch(chose({ key: membershipId, homeCenterId: id }));
  }
  return (
    <>
      {center ? (
        <Row
          icon="home-outline"
          title={center.name}
          subtitle={t('move.action')}
          onPress={search}
          style={styles.row}
        />
      ) : (
        <EmptyState icon="home-outline" title={t('move.closed')} text={t('move.hint')}>
          <Button label={t('move.choose')} onPress={search} />
        </EmptyState>
      )}
      {searching && (
        <CenterSearchDialog
          title={t('move.choose')}
          hint={t('move.hint')}
          onChoose={move}
          onClose={() => setSearching(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.sm } });
