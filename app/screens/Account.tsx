import type { Profile } from '@gym-finder/core/contract/accounts';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeleteAccountDialog } from '../components/account/DeleteAccountDialog';
import { ReceiptAddress } from '../components/account/ReceiptAddress';
import { SellerDetails } from '../components/account/SellerDetails';
import { Screen } from '../components/frame/Screen';
import { ReminderSwitch } from '../components/membership/ReminderSwitch';
import { AppText } from '../components/ui/AppText';
import { Badge } from '../components/ui/Badge';
import { Button } from '../components/ui/Button';
import { Fact } from '../components/ui/Fact';
import { OnlineButton } from '../components/ui/OnlineButton';
import { OptionBox } from '../components/ui/OptionBox';
import { Panel } from '../components/ui/Panel';
import { Row } from '../components/ui/Row';
import { Section } from '../components/ui/Section';
import { SettingsLink } from '../components/ui/SettingsLink';
import { Tile } from '../components/ui/Tile';
import { useAppearance } from '../context/AppearanceContext';
import { useLanguage } from '../context/LanguageContext';
import { useAppDispatch, useProfile } from '../store/hooks/state';
import { type PermissionKind, usePermission } from '../store/hooks/usePermission';
import { useWording } from '../store/hooks/useWording';
import { signOut } from '../store/session';
import { SPACE } from '../utils/look';
import { type ScreenProps, useAppNavigation } from '../utils/routes';
import { hyphenated } from '../utils/text/phone';

function ProfileTile({ profile }: { profile: Profile }): ReactNode {
  const { t, fullDay } = useWording();
  const navigation = useAppNavigation();
  const { legalName, phone, birthDate, verifiedAt } = profile;
  return (
    <Tile>
      <View style={styles.name}>
        {legalName && (
          <AppText variant="figure" style={styles.shrinks}>
            {legalName}
          </AppText>
        )}
        <Badge label={t(verifiedAt ? 'account.verified' : 'account.unverified')} />
      </View>
      {phone && <Fact label={t('account.phone')} value={hyphenated(phone)} />}
      {birthDate && <Fact label={t('account.birthDate')} value={fullDay(birthDate)} />}
      {verifiedAt ? (
        <Button
          small
          kind="outline"
          label={t('titles.changePhone')}
          onPress={() => navigation.navigate('ChangePhone')}
        />
      ) : (
        <Button
          small
          label={t('checkIn.verify')}
          onPress={() => navigation.navigate('VerifyIdentity')}
        />
      )}
    </Tile>
  );
}

function PermissionFact({ kind }: { kind: PermissionKind }): ReactNode {
  const { t } = useWording();
  const state = usePermission(kind);
  return <Fact label={t(`permission.${kind}`)} value={state ? t(`permission.${state}`) : ''} />;
}

interface SettingProps<Choice> {
  title: string;
  names: Record<Choice & string, string>;
  choice: Choice;
  choose(choice: Choice): void;
}

function Setting<Choice extends string>(props: SettingProps<Choice>): ReactNode {
  const { title, names, choice, choose } = props;
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.choices}>
        {(Object.keys(names) as Choice[]).map((it, index) => (
          <OptionBox
            key={it}
            title={names[it]}
            chosen={it === choice}
            onPress={() => choose(it)}
            style={index === 0 ? styles.whole : styles.half}
          />
        ))}
      </View>
    </Section>
  );
}

export function Account({ navigation }: ScreenProps<'Account'>): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const profile = useProfile();
  const appearance = useAppearance();
  const language = useLanguage();
  const [deleting, setDeleting] = useState(false);
  return (
    <Screen title={t('titles.account')} icon="person">
      {profile && <ProfileTile profile={profile} />}
      <ReceiptAddress />
      <Row
        icon="receipt-outline"
        title={t('titles.payments')}
        onPress={() => navigation.navigate('Payments')}
      />
      <Row
        icon="card-outline"
        title={t('titles.cards')}
        onPress={() => navigation.navigate('Cards')}
      />
      <Section title={t('permission.title')}>
        <Panel>
          <PermissionFact kind="location" />
          <PermissionFact kind="camera" />
        </Panel>
        <SettingsLink />
      </Section>
      <ReminderSwitch />
      <Setting
        title={t('account.theme')}
        names={t('account.themes', { returnObjects: true })}
        {...appearance}
      />
      <Setting
        title={t('account.language')}
        names={t('account.languages', { returnObjects: true })}
        {...language}
      />
      <View style={styles.leaving}>
        <Button kind="outline" label={t('common.signOut')} onPress={() => dispatch(signOut())} />
        <OnlineButton kind="danger" label={t('account.delete')} onPress={() => setDeleting(true)} />
      </View>
      <SellerDetails />
      {deleting && <DeleteAccountDialog onClose={() => setDeleting(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  shrinks: { flexShrink: 1 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  whole: { flexBasis: '100%' },
  half: { flexGrow: 1, flexBasis: '40%' },
  leaving: { marginTop: SPACE.xl, gap: SPACE.md },
});
