import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

/** The way out of a dialog that changes nothing. It never says "Cancel", which here is an action. */
export function NotNow({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return <Button kind="link" label={t('detail.notNow')} onPress={onPress} />;
}
