import { openSettings } from 'expo-linking';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Hint } from './AppText';
import { Button } from './Button';

/** Opens the phone's settings for this app. A page cannot open a browser's, so it says where they are. */
export function SettingsLink(): ReactNode {
  const { t } = useTranslation();
  const [explained, setExplained] = useState(false);
  return (
    <View>
      <Button
        kind="link"
        icon="settings-outline"
        label={t('permission.openSettings')}
        onPress={() => (Platform.OS === 'web' ? setExplained(true) : void openSettings())}
      />
      {explained && <Hint>{t('permission.inBrowser')}</Hint>}
    </View>
  );
}
