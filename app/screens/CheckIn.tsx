import type { CheckInRequest, CheckInResult } from '@gym-finder/core/contract/checkins';
import {
  cleanEntryCode,
  ENTRY_CODE_LENGTH,
  readEntryPayload,
} from '@gym-finder/core/rules/entry/entryCode';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { EntryResult } from '../components/checkin/EntryResult';
import { Scanner } from '../components/checkin/Scanner';
import { Screen } from '../components/frame/Screen';
import { AppText, Hint } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { Notice } from '../components/ui/Notice';
import { OnlineButton } from '../components/ui/OnlineButton';
import { Panel } from '../components/ui/Panel';
import { SettingsLink } from '../components/ui/SettingsLink';
import { Loading } from '../components/ui/States';
import { TextField } from '../components/ui/TextField';
import { useCheckInMutation } from '../store/accountApi';
import { useOnline, useSandbox } from '../store/hooks/state';
import { usePermission } from '../store/hooks/usePermission';
import { useWording } from '../store/hooks/useWording';
import { failureOf } from '../utils/failure';
import type { ScreenProps } from '../utils/routes';

type Attempt =
  | { state: 'sending'; request: CheckInRequest }
  | { state: 'answered'; entry: CheckInResult }
  | { state: 'failed'; request: CheckInRequest; error: unknown }
  | { state: 'foreign' };

export function CheckIn({ navigation }: ScreenProps<'CheckIn'>): ReactNode {
  const { t, failure } = useWording();
  const online = useOnline();
  const sandbox = useSandbox();
  const inFront = useIsFocused();
  const camera = usePermission('camera', true);
  const [checkIn] = useCheckInMutation();
  const [attempt, setAttempt] = useState<Attempt>();
  const [typed, setTyped] = useState('');
  const [incomplete, setIncomplete] = useState(false);
  const sending = useRef(false);
  // The next visit starts at the scanner, not at the last visit's result.
  useEffect(() => navigation.addListener('blur', () => setAttempt(undefined)), [navigation]);

  async function send(request: CheckInRequest): Promise<void> {
    if (sending.current) return;
    sending.current = true;
    setAttempt({ state: 'sending', request });
    const { data: entry, error } = await checkIn(request);
    sending.current = false;
    setAttempt(entry ? { state: 'answered', entry } : { state: 'failed', request, error });
    if (entry?.result === 'ok') setTyped('');
    if (!navigation.isFocused()) return;
    const reason = entry ? entry.reasonCode : failureOf(error).code;
    if (reason === 'verification_required') navigation.navigate('VerifyIdentity');
    if (reason === 'card_required') navigation.navigate('AddCard');
  }

  function sendScanned(text: string): void {
    const payload = readEntryPayload(text);
    if (payload) void send({ ...payload, method: 'qr' });
    else setAttempt({ state: 'foreign' });
  }

  function sendTyped(): void {
    const code = cleanEntryCode(typed);
    setIncomplete(code.length !== ENTRY_CODE_LENGTH);
    if (code.length !== ENTRY_CODE_LENGTH || !online) return;
    Keyboard.dismiss();
    void send({ code, method: 'code' });
  }

  const canScan = camera === 'granted' && online;
  const busy = attempt?.state === 'sending';
  return (
    <Screen title={t('titles.checkIn')} icon="qr-code" tab layout="form">
      {canScan && inFront && !attempt && <Scanner onScan={sendScanned} />}
      {canScan && busy && (
        <View>
          <Loading />
          <Hint>{t('checkIn.checking')}</Hint>
        </View>
      )}
      {attempt?.state === 'answered' && <EntryResult entry={attempt.entry} />}
      {attempt?.state === 'foreign' && (
        <Notice danger title={t('checkIn.foreign')} text={t('checkIn.foreignHelp')} />
      )}
      {attempt?.state === 'failed' && (
        <Notice danger title={failure(attempt.error)}>
          <OnlineButton small label={t('common.retry')} onPress={() => send(attempt.request)} />
        </Notice>
      )}
      {canScan && attempt && !busy && (
        <Button
          kind="outline"
          icon="scan"
          label={t('checkIn.again')}
          onPress={() => setAttempt(undefined)}
        />
      )}
      <TextField
        label={t('checkIn.code')}
        hint={t('checkIn.codeHint')}
        error={incomplete ? t('checkIn.codeLength') : undefined}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setIncomplete(false);
        }}
        onSubmitEditing={sendTyped}
        // Room for the spaces and hyphens that people add.
        maxLength={2 * ENTRY_CODE_LENGTH + 4}
        autoCapitalize="characters"
        autoComplete="off"
        keyboardType="ascii-capable"
        returnKeyType="go"
        style={styles.code}
      />
      <OnlineButton
        label={t('checkIn.submit')}
        busy={busy && attempt.request.method === 'code'}
        onPress={sendTyped}
      />
      {camera && camera !== 'granted' && (
        <View>
          <Hint>{t('checkIn.cameraDenied')}</Hint>
          <SettingsLink />
        </View>
      )}
      {sandbox && (
        <Panel>
          <AppText variant="caption" tone="muted">
            {t('checkIn.sandbox')}
          </AppText>
        </Panel>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 56, fontSize: 24, fontWeight: '900', letterSpacing: 3, textAlign: 'center' },
});
