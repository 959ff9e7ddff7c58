import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline, usePayment } from '../store/hooks';
import { SPACE } from '../utils/look';
import { Hint } from './AppText';
import { Button, type ButtonProps } from './Button';

/** A button that needs the server. Offline it is disabled, and says why. */
export function OnlineButton({ style, ...button }: ButtonProps): ReactNode {
  const { t } = useTranslation();
  const waitsForConnection = !useOnline() && !button.busy;
  return (
    <View style={[styles.stack, style]}>
      <Button {...button} disabled={button.disabled || waitsForConnection} />
      {waitsForConnection && <Hint>{t('common.needsConnection')}</Hint>}
    </View>
  );
}

/** A button that may move money. While any payment is unconfirmed it says so instead. */
export function PayButton(button: ButtonProps): ReactNode {
  const { t } = useTranslation();
  const { confirming } = usePayment();
  if (!confirming) return <OnlineButton {...button} />;
  return <OnlineButton {...button} label={t('confirming.title')} disabled={false} busy />;
}

const styles = StyleSheet.create({ stack: { gap: SPACE.xs } });
