import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePayment } from '../../store/hooks/usePayment';
import type { ButtonProps } from './Button';
import { OnlineButton } from './OnlineButton';

/** A button that may move money. While any payment is unconfirmed it says so instead. */
export function PayButton(button: ButtonProps): ReactNode {
  const { t } = useTranslation();
  const { confirming } = usePayment();
  if (!confirming) return <OnlineButton {...button} />;
  return <OnlineButton {...button} label={t('confirming.title')} disabled={false} busy />;
}
