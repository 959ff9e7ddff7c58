import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';

import { useWording } from '../utils/wording';

export function SignIn(): ReactNode {
  const words = useWording();

  return <Screen title={words.t('titles.signIn')}>{null}</Screen>;
}
