import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';

import { useWording } from '../utils/wording';

export function PlanPicker(): ReactNode {
  const words = useWording();

  return <Screen title={words.t('titles.planPicker')}>{null}</Screen>;
}
