import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SellerDetails } from '../components/account/SellerDetails';
import { FormField } from '../components/forms/FormField';
import { Lead } from '../components/forms/Lead';
import { Submit } from '../components/forms/Submit';
import { useServerForm } from '../components/forms/useServerForm';
import { Screen } from '../components/frame/Screen';
import { useLanguage } from '../context/LanguageContext';
import { useSignUpMutation } from '../store/accountApi';
import type { ScreenProps } from '../utils/routes';

export function SignUp({ route }: ScreenProps<'SignUp'>): ReactNode {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const [signUp] = useSignUpMutation();
  const form = useServerForm({
    fields: { email: 'email', password: 'newPassword' },
    initial: route.params,
    fieldOf: { email_taken: 'email' },
    send: (values) => signUp({ ...values, language }).unwrap(),
  });
  return (
    <Screen title={t('titles.signUp')} icon="person-add" layout="form">
      <Lead>{t('auth.signUpLead')}</Lead>
      <FormField {...form.field('email')} />
      <FormField {...form.field('password')} hint={t('field.newPassword.hint')} />
      <Submit form={form} label={t('auth.signUp')} />
      <SellerDetails />
    </Screen>
  );
}
