import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '../components/FormField';
import { Lead, Submit } from '../components/FormParts';
import { Screen } from '../components/Screen';
import { useLanguage } from '../context/LanguageContext';
import { useSignUpMutation } from '../store/accountApi';
import { useServerForm } from '../utils/forms';
import type { ScreenProps } from '../utils/routes';

export function SignUp({ route }: ScreenProps<'SignUp'>): ReactNode {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const [signUp] = useSignUpMutation();
  const form = useServerForm(
    { email: route.params?.email ?? '', password: '' },
    (values) => signUp({ ...values, language }).unwrap(),
    { email_taken: 'email' },
  );
  return (
    <Screen title={t('titles.signUp')} icon="person-add" layout="form">
      <Lead>{t('auth.signUpLead')}</Lead>
      <FormField control={form.control} name="email" kind="email" {...form.leadsTo('password')} />
      <FormField
        control={form.control}
        name="password"
        kind="newPassword"
        hint={t('field.newPassword.hint')}
        onSubmitEditing={form.submit}
      />
      <Submit form={form} label={t('auth.signUp')} />
    </Screen>
  );
}
