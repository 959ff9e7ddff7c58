import type { Region } from '@gym-finder/core/contract/catalog';
import { laterOf } from '@gym-finder/core/rules/calendar';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CenterFilterBar } from '../components/centers/CenterFilterBar';
import { CenterResults } from '../components/centers/CenterResults';
import { NEAR_ME, RegionPicker, type RegionPickerProps } from '../components/centers/RegionPicker';
import { Screen } from '../components/frame/Screen';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { Notice } from '../components/ui/Notice';
import { Loaded, Loading } from '../components/ui/States';
import { Tile } from '../components/ui/Tile';
import { useMembershipsInfiniteQuery } from '../store/billingApi';
import { useAddOnsQuery, useRegionsQuery } from '../store/catalogApi';
import { useToday } from '../store/hooks/state';
import { type Locating, useLocating, usePosition } from '../store/hooks/usePosition';
import { useRegionCatalog } from '../store/hooks/useRegionCatalog';
import { useWording } from '../store/hooks/useWording';
import { usePreference } from '../utils/device/preference';
import { SPACE } from '../utils/look';
import type { CenterFilters } from '../utils/map/centerSearch';
import { regionsNear } from '../utils/map/distance';

const UNREAD = { selectFromResult: () => ({}) };

interface PickerPageProps {
  title: string;
  text: string;
  picker: RegionPickerProps;
}

function PickerPage({ title, text, picker }: PickerPageProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <Tile>
        <AppText role="heading" variant="figure">
          {title}
        </AppText>
        <AppText tone="muted">{text}</AppText>
      </Tile>
      <RegionPicker {...picker} />
    </ScrollView>
  );
}

function Finder({ regions, locating }: { regions: Region[]; locating: Locating }): ReactNode {
  const { t, failure } = useWording();
  const today = useToday();
  const position = usePosition();
  const [lastRegion, rememberRegion] = usePreference<string>('region', '');
  const [chosenArea, setChosenArea] = useState(NEAR_ME);
  const [chosen, setChosen] = useState<CenterFilters>({});
  // A start date of today becomes tomorrow's at midnight.
  const filters = { ...chosen, startDate: chosen.startDate && laterOf(chosen.startDate, today) };

  const nearMe = chosenArea === NEAR_ME && (locating === 'found' || locating === 'searching');
  const regionId = chosenArea === NEAR_ME ? lastRegion : chosenArea;
  const region = nearMe ? undefined : regions.find(({ id }) => id === regionId);
  const shown = region ? [region] : nearMe && position ? regionsNear(position, regions) : [];
  const catalog = useRegionCatalog(shown.map(({ id }) => id));
  const picker: RegionPickerProps = {
    regions,
    locating,
    area: nearMe ? NEAR_ME : region?.id,
    onChoose(area) {
      setChosenArea(area);
      if (area !== NEAR_ME) rememberRegion(area);
    },
  };

  if (lastRegion === undefined) return <Loading />;
  if (!picker.area) {
    return <PickerPage title={t('home.choose.region')} text={t('home.welcome')} picker={picker} />;
  }
  const searching = nearMe && !position;
  if (!searching && catalog.data?.centers.length === 0) {
    return <PickerPage title={t('home.empty')} text={t('home.tryAnother')} picker={picker} />;
  }
  const notice = catalog.error ? (
    <Notice title={t('home.partial')} text={failure(catalog.error)}>
      <Button small kind="outline" label={t('common.retry')} onPress={catalog.refetch} />
    </Notice>
  ) : undefined;
  return (
    <>
      <CenterFilterBar
        picker={picker}
        centers={catalog.data?.centers ?? []}
        filters={filters}
        onChange={setChosen}
      />
      {searching ? (
        <Loading />
      ) : (
        <Loaded query={catalog}>
          {(data) => (
            <CenterResults
              key={picker.area}
              {...data}
              {...{ nearMe, filters, notice }}
              onClearFilters={() => setChosen({})}
            />
          )}
        </Loaded>
      )}
    </>
  );
}

export function Home(): ReactNode {
  const { t } = useWording();
  const regions = useRegionsQuery();
  const locating = useLocating();
  // Fetched here, on the first screen, so that they are saved before the connection goes.
  useAddOnsQuery(undefined, UNREAD);
  useMembershipsInfiniteQuery(undefined, UNREAD);
  return (
    <Screen title={t('titles.centers')} icon="location" tab layout="fixed">
      <Loaded query={regions}>{(all) => <Finder regions={all} locating={locating} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl, gap: SPACE.md },
});
