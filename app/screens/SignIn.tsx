import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormField } from '../components/forms/FormField';
import { SandboxHelp } from '../components/forms/SandboxHelp';
import { Submit } from '../components/forms/Submit';
import { useServerForm } from '../components/forms/useServerForm';
import { Screen } from '../components/frame/Screen';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { Notice } from '../components/ui/Notice';
import { Tile } from '../components/ui/Tile';
import { useSignInMutation } from '../store/accountApi';
import { useAppSelector } from '../store/hooks/state';
import { SPACE } from '../utils/look';
import type { ScreenProps } from '../utils/routes';

const SAMPLE_MEMBER = { email: 'sample@example.com', password: 'sample-password' };

export function SignIn({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const expired = useAppSelector((state) => state.session.expired);
  const [signIn] = useSignInMutation();
  const form = useServerForm({
    fields: { email: 'email', password: 'password' },
    fieldOf: { wrong_credentials: 'password' },
    send: (values) => signIn(values).unwrap(),
  });
  const open = (screen: 'SignUp' | 'ResetPassword'): void =>
    navigation.navigate(screen, { email: form.values.email });

  return (
    <Screen title={t('appName')} icon="barbell" layout="form">
      <Tile style={styles.promise}>
        <AppText variant="figure">{t('auth.headline')}</AppText>
        <AppText tone="muted">{t('auth.promise')}</AppText>
      </Tile>
      {expired && <Notice title={t('auth.expired')} />}
      <FormField {...form.field('email')} />
      <FormField {...form.field('password')} />
      <Submit form={form} label={t('titles.signIn')} />
      <View style={styles.links}>
        <Button kind="link" label={t('titles.signUp')} onPress={() => open('SignUp')} />
        <Button kind="link" label={t('auth.forgot')} onPress={() => open('ResetPassword')} />
      </View>
      <SandboxHelp text={t('auth.sandboxMember', SAMPLE_MEMBER)}>
        <Button
          kind="outline"
          small
          label={t('auth.useSample')}
          onPress={() => form.submit(SAMPLE_MEMBER)}
        />
      </SandboxHelp>
    </Screen>
  );
}

const styles = StyleSheet.create({
  promise: { marginBottom: SPACE.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.xl },
});
