import type { CodeSent } from '@gym-finder/core/contract/accounts';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeForm } from '../components/forms/CodeForm';
import { Lead } from '../components/forms/Lead';
import { Submit } from '../components/forms/Submit';
import { useServerForm } from '../components/forms/useServerForm';
import { Screen } from '../components/frame/Screen';
import { Button } from '../components/ui/Button';
import { useConfirmCodeMutation, useSendEmailCodeMutation } from '../store/accountApi';
import { useProfile } from '../store/hooks/state';
import type { ScreenProps } from '../utils/routes';

export function ConfirmEmail({ navigation }: ScreenProps<'ConfirmEmail'>): ReactNode {
  const { t } = useTranslation();
  const email = useProfile()?.email;
  const [sendCode] = useSendEmailCodeMutation();
  const [confirm, { isSuccess }] = useConfirmCodeMutation();
  const [sent, setSent] = useState<CodeSent>();
  const form = useServerForm({ fields: {}, send: async () => setSent(await sendCode().unwrap()) });
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  return (
    <Screen title={t('titles.confirmEmail')} icon="mail" layout="form">
      {sent ? (
        <CodeForm
          sent={sent}
          lead={t('code.sent', { to: email })}
          label={t('contact.confirm')}
          confirm={({ code }) => confirm({ of: 'address', code }).unwrap()}
          sendAgain={() => sendCode().unwrap()}
        />
      ) : (
        <>
          <Lead>{t('contact.confirmLead', { email })}</Lead>
          <Submit form={form} label={t('auth.sendCode')} />
        </>
      )}
      <Button
        kind="link"
        label={t('contact.wrongAddress')}
        onPress={() => navigation.replace('ChangeEmail')}
      />
    </Screen>
  );
}
