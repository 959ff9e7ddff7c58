import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '../components/forms/FormField';
import { Lead } from '../components/forms/Lead';
import { SandboxHelp } from '../components/forms/SandboxHelp';
import { Submit } from '../components/forms/Submit';
import { useServerForm } from '../components/forms/useServerForm';
import { Screen } from '../components/frame/Screen';
import { Button } from '../components/ui/Button';
import {
  useConfirmResetMutation,
  useRequestResetMutation,
  useSignInMutation,
} from '../store/accountApi';
import type { ScreenProps } from '../utils/routes';

function NewPassword({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const [confirm] = useConfirmResetMutation();
  const savedPassword = useRef<string>(undefined);
  const [signIn] = useSignInMutation();
  const form = useServerForm({
    fields: { code: 'code', password: 'newPassword' },
    fieldOf: { wrong_code: 'code' },
    async send({ code, password }) {
      // The code works once, so a second try after a failed sign-in skips it.
      if (savedPassword.current !== password) await confirm({ email, code, password }).unwrap();
      savedPassword.current = password;
      await signIn({ email, password }).unwrap();
    },
  });
  return (
    <>
      <Lead>{t('auth.resetSent', { email })}</Lead>
      <FormField {...form.field('code')} autoFocus />
      <FormField {...form.field('password')} hint={t('field.newPassword.hint')} />
      <Submit form={form} label={t('auth.savePassword')} />
      <SandboxHelp text={t('auth.sandboxMail')} />
    </>
  );
}

export function ResetPassword({ route }: ScreenProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation();
  const [request] = useRequestResetMutation();
  const [sentTo, setSentTo] = useState<string>();
  const form = useServerForm({
    fields: { email: 'email' },
    initial: route.params,
    async send({ email }) {
      await request({ email }).unwrap();
      setSentTo(email.trim());
    },
  });
  return (
    <Screen title={t('titles.reset')} icon="key" layout="form">
      {sentTo ? (
        <>
          <NewPassword email={sentTo} />
          <Button kind="link" label={t('auth.noCode')} onPress={() => setSentTo(undefined)} />
        </>
      ) : (
        <>
          <Lead>{t('auth.resetLead')}</Lead>
          <FormField {...form.field('email')} />
          <Submit form={form} label={t('auth.sendCode')} />
        </>
      )}
    </Screen>
  );
}
