import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../store/hooks/state';
import { SPACE } from '../../utils/look';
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

const styles = StyleSheet.create({ stack: { gap: SPACE.xs } });
