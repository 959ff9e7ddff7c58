import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { useState } from 'react';
import { Chip, ChipRow } from '../components/Chip';
import { Row } from '../components/Row';
import { useCentersQuery, useRegionsQuery } from '../store/catalogApi';
import type { ScreenProps } from '../utils/routes';
import { useWording } from '../utils/wording';

export function Home({ navigation }: ScreenProps<'Home'>): ReactNode {
  const words = useWording();
  const [regionId, setRegionId] = useState('');
  const regions = useRegionsQuery();
  const centers = useCentersQuery(regionId, { skip: !regionId });
  return (
    <Screen title={words.t('titles.centers')} tab>
      <ChipRow>
        {regions.data?.map((it) => (
          <Chip
            key={it.id}
            label={words.name(it.name)}
            chosen={it.id === regionId}
            onPress={() => setRegionId(it.id)}
          />
        ))}
      </ChipRow>
      {centers.data?.map((it) => (
        <Row
          key={it.id}
          title={it.name}
          subtitle={it.address}
          onPress={() => navigation.navigate('CenterDetail', { centerId: it.id })}
        />
      ))}
    </Screen>
  );
}
