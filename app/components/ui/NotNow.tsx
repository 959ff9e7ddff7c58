import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePayment } from '../../store/hooks/usePayment';
import { Button } from './Button';

/** A dialog's way out. It never says "Cancel", which here is an action. */
export function NotNow({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  // Closing does not stop a payment that is under way, so the label must not suggest it.
  const label = t(usePayment().confirming ? 'common.close' : 'detail.notNow');
  return <Button kind="link" label={label} onPress={onPress} />;
}
