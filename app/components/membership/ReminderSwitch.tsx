import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { useReminderStateQuery, useWantRemindersMutation } from '../../store/reminderApi';
import { Button } from '../ui/Button';
import { FailureNotice, Notice } from '../ui/Notice';
import { Row } from '../ui/Row';

export function ReminderSwitch(): ReactNode {
  const { t } = useTranslation();
  const { text, outline, page } = usePalette();
  const { data: state = 'off', isFetching } = useReminderStateQuery();
  const [want, { isLoading, originalArgs, error }] = useWantRemindersMutation();
  const saving = (isLoading || isFetching) && originalArgs;
  return (
    <>
      <Row
        title={t('reminder.label')}
        subtitle={t('reminder.text')}
        trailing={
          <Switch
            aria-label={t('reminder.label')}
            value={saving ? saving.wanted : state !== 'off'}
            trackColor={{ true: text, false: outline }}
            thumbColor={page}
            ios_backgroundColor={outline}
            onValueChange={(wanted) => void want({ wanted, channelName: t('reminder.channel') })}
          />
        }
      />
      <FailureNotice error={error} />
      {state === 'blocked' && (
        <Notice icon="notifications-off" title={t('reminder.blocked')}>
          <Button kind="outline" small label={t('reminder.settings')} onPress={openSettings} />
        </Notice>
      )}
    </>
  );
}
