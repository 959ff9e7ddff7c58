import type { CodeSent } from '@gym-finder/core/contract/accounts';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeContactMutation, useConfirmCodeMutation } from '../../store/accountApi';
import { useProfile } from '../../store/hooks/state';
import { useAppNavigation } from '../../utils/routes';
import { hyphenated } from '../../utils/text/phone';
import { CodeForm } from '../forms/CodeForm';
import { DiscardGuard } from '../forms/DiscardGuard';
import { FormField } from '../forms/FormField';
import { Lead } from '../forms/Lead';
import { Submit } from '../forms/Submit';
import { useServerForm } from '../forms/useServerForm';
import { Button } from '../ui/Button';

const LABELS = { email: 'contact.newEmail', phone: 'contact.newPhone' } as const;

/** Takes a new address or number with the password, then its code, and goes back. */
export function ChangeContact({ of }: { of: 'email' | 'phone' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const current = useProfile()?.[of] ?? '';
  const [change] = useChangeContactMutation();
  const [confirm, { isSuccess, isLoading: sending, error }] = useConfirmCodeMutation();
  const [sent, setSent] = useState<CodeSent>();
  const sendCode = ({ to, password }: Record<'to' | 'password', string>): Promise<CodeSent> =>
    change(of === 'email' ? { email: to, password } : { phone: to, password }).unwrap();
  const form = useServerForm({
    fields: { to: of, password: 'password' },
    fieldOf: { [of]: 'to', email_taken: 'to', wrong_password: 'password' },
    send: async (values) => setSent(await sendCode(values)),
  });
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  return (
    <>
      {sent ? (
        <>
          <CodeForm
            sent={sent}
            lead={t('code.sent', { to: form.values.to.trim() })}
            label={t('contact.confirm')}
            confirm={({ code }) => confirm({ of, code }).unwrap()}
            sendAgain={() => sendCode(form.values)}
          />
          <Button kind="link" label={t('auth.noCode')} onPress={() => setSent(undefined)} />
        </>
      ) : (
        <>
          <Lead>{t(`contact.${of}Lead`, { current: hyphenated(current) })}</Lead>
          <FormField {...form.field('to')} label={t(LABELS[of])} />
          <FormField {...form.field('password')} />
          <Submit form={form} label={t('auth.sendCode')} />
        </>
      )}
      {Boolean(form.values.to) && !isSuccess && (
        <DiscardGuard saving={{ sending, failure: error }} />
      )}
    </>
  );
}
