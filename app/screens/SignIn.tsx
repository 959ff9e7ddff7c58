import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { FormField } from '../components/FormField';
import { SandboxHelp, Submit } from '../components/FormParts';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { Tile } from '../components/Tile';
import { useSignInMutation } from '../store/accountApi';
import { useAppSelector } from '../store/hooks';
import { useServerForm } from '../utils/forms';
import { SPACE } from '../utils/look';
import type { ScreenProps } from '../utils/routes';

const SAMPLE_MEMBER = { email: 'sample@example.com', password: 'sample-password' };

export function SignIn({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const expired = useAppSelector((state) => state.session.expired);
  const [signIn] = useSignInMutation();
  const form = useServerForm({
    fields: { email: 'email', password: 'password' },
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
