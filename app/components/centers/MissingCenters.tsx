import type { ReactNode } from 'react';
import { useWording } from '../../store/hooks/useWording';
import type { Loadable } from '../../utils/loadable';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** For when only some of the regions could be loaded. */
export function MissingCenters({
  error,
  refetch,
}: Pick<Loadable<unknown>, 'error' | 'refetch'>): ReactNode {
  const { t, failure } = useWording();
  return (
    <Notice title={t('home.partial')} text={failure(error)}>
      <Button small kind="outline" label={t('common.retry')} onPress={refetch} />
    </Notice>
  );
}
