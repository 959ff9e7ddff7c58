import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeContact } from '../components/account/ChangeContact';
import { Screen } from '../components/frame/Screen';

export function ChangePhone(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('titles.changePhone')} icon="call" layout="form">
      <ChangeContact of="phone" />
    </Screen>
  );
}
