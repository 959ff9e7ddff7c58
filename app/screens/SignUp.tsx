import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';

import { useWording } from '../utils/wording';

export function SignUp(): ReactNode {
  const words = useWording();

  return <Screen title={words.t('titles.signUp')}>{null}</Screen>;
}
