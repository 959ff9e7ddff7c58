import type { Center, Region } from '@gym-finder/core/contract/catalog';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRegionsQuery } from '../../store/catalogApi';
import { usePosition } from '../../store/hooks/usePosition';
import { useRegionCatalog } from '../../store/hooks/useRegionCatalog';
import { useServerNow } from '../../store/hooks/useServerNow';
import { useWording } from '../../store/hooks/useWording';
import { SPACE } from '../../utils/look';
import { nearestFirst } from '../../utils/map/centerSearch';
import { textSearchOver } from '../../utils/map/textSearch';
import { AppText, Hint } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Loaded } from '../ui/States';
import { useShowMore } from '../ui/useShowMore';
import { CenterRow } from './CenterRow';
import { MissingCenters } from './MissingCenters';
import { SearchField } from './SearchField';

interface Search {
  /** Which centers may be chosen. */
  filter?(center: Center): boolean;
  onChoose(center: Center): void;
}

interface Props extends Search {
  title: string;
  hint?: string;
  onClose(): void;
}

const FIRST_SHOWN = 5;

function Matches({
  centers,
  text,
  filter,
  onChoose,
}: Search & { centers: Center[]; text: string }): ReactNode {
  const { t, number } = useWording();
  const position = usePosition();
  const now = useServerNow();
  const search = useMemo(
    () => textSearchOver(nearestFirst(centers, position)),
    [centers, position],
  );
  const found = filter ? search(text).filter(filter) : search(text);
  const [shown, showMore] = useShowMore(FIRST_SHOWN, found.length);
  return (
    <>
      <AppText role="status" variant="caption" tone="muted">
        {found.length > 0
          ? t('home.count', { count: found.length, total: number(found.length) })
          : t('home.search.none')}
      </AppText>
      {found.slice(0, shown).map((center) => (
        <CenterRow key={center.id} {...{ center, position, now }} onOpen={onChoose} />
      ))}
      {showMore}
    </>
  );
}

function AllRegions({
  regions,
  ...search
}: Search & { regions: Region[]; text: string }): ReactNode {
  const catalog = useRegionCatalog(regions.filter((it) => it.centerCount > 0).map(({ id }) => id));
  return (
    <Loaded query={catalog}>
      {({ centers }) => (
        <>
          {catalog.error ? <MissingCenters {...catalog} /> : null}
          <Matches centers={centers} {...search} />
        </>
      )}
    </Loaded>
  );
}

/** Finds one center, by its name or address, in any region. */
export function CenterSearchDialog({ title, hint, onClose, ...search }: Props): ReactNode {
  const { t } = useWording();
  const regions = useRegionsQuery();
  const [text, setText] = useState('');
  // A tall dialog keeps its field at the top, clear of the keyboard, however few centers match.
  const minHeight = useWindowDimensions().height / 2;
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={<Button kind="outline" label={t('common.close')} onPress={onClose} />}
    >
      {hint ? <Hint>{hint}</Hint> : null}
      <SearchField text={text} onChange={setText} />
      <View style={[styles.results, { minHeight }]}>
        <Loaded query={regions}>
          {(all) => <AllRegions regions={all} text={text} {...search} />}
        </Loaded>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ results: { gap: SPACE.sm } });
