import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../store/hooks/state';
import { SPACE } from '../../utils/look';
import { useAppNavigation } from '../../utils/routes';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';

/** Where receipts go. Confirming or changing the address comes back to this screen. */
export function ReceiptAddress(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profile = useProfile();
  if (!profile) return null;
  const confirmed = Boolean(profile.emailConfirmedAt);
  return (
    <Panel testID="receipt-address" style={styles.panel}>
      <AppText variant="caption" tone="muted">
        {t('contact.receiptTo')}
      </AppText>
      <View style={styles.line}>
        <AppText variant="strong" style={styles.address}>
          {profile.email}
        </AppText>
        <Badge
          kind={confirmed ? 'grey' : 'outlined'}
          label={t(confirmed ? 'contact.confirmed' : 'contact.unconfirmed')}
        />
      </View>
      {!confirmed && <AppText variant="caption">{t('contact.unconfirmedHelp')}</AppText>}
      <View style={styles.line}>
        {!confirmed && (
          <Button
            kind="link"
            label={t('titles.confirmEmail')}
            onPress={() => navigation.navigate('ConfirmEmail')}
          />
        )}
        <Button
          kind="link"
          label={t('titles.changeEmail')}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.xs, paddingBottom: SPACE.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.lg },
  address: { flexGrow: 1, flexShrink: 1 },
});
