import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeContact } from '../components/account/ChangeContact';
import { Screen } from '../components/frame/Screen';

export function ChangeEmail(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('titles.changeEmail')} icon="mail" layout="form">
      <ChangeContact of="email" />
    </Screen>
  );
}
