import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeForm } from '../components/forms/CodeForm';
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

export function ResetPassword({ route }: ScreenProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation();
  const [request] = useRequestResetMutation();
  const [confirm] = useConfirmResetMutation();
  const [signIn] = useSignInMutation();
  const saved = useRef<string>(undefined);
  const [sentTo, setSentTo] = useState<string>();
  const form = useServerForm({
    fields: { email: 'email' },
    initial: route.params,
    async send({ email }) {
      await request({ email }).unwrap();
      setSentTo(email.trim());
    },
  });

  async function saveAndSignIn(email: string, code: string, password: string): Promise<void> {
    // The code works once, so a second try after a failed sign-in skips it.
    if (saved.current !== code + password) await confirm({ email, code, password }).unwrap();
    saved.current = code + password;
    await signIn({ email, password }).unwrap();
  }

  return (
    <Screen title={t('titles.reset')} icon="key" layout="form">
      {sentTo ? (
        <>
          <CodeForm
            withPassword
            lead={t('auth.resetSent', { email: sentTo })}
            label={t('auth.savePassword')}
            confirm={({ code, password }) => saveAndSignIn(sentTo, code, password)}
            sendAgain={() => request({ email: sentTo }).unwrap()}
          />
          <Button kind="link" label={t('auth.noCode')} onPress={() => setSentTo(undefined)} />
          <SandboxHelp text={t('auth.sandboxMail')} />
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
