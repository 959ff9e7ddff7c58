import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { isUnconfirmed } from '../../utils/failure';
import { useAppNavigation } from '../../utils/routes';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

interface Props {
  /** The form whose Submit saves. What it has sent cannot be left unsaved any more. */
  saving?: { sending: boolean; failure: unknown };
}

/** Asks before the screen is left, for as long as it is mounted. */
export function DiscardGuard({ saving }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(true, ({ data }) => {
    // Its Done key would save from under the question.
    Keyboard.dismiss();
    setLeaving(data.action);
  });
  if (!leaving) return null;
  const isSent = saving?.sending || isUnconfirmed(saving?.failure);
  const stay = (): void => setLeaving(undefined);
  return (
    <Dialog
      title={t(isSent ? 'field.sentTitle' : 'field.discardTitle')}
      onClose={stay}
      actions={
        <>
          <Button label={t(isSent ? 'field.stay' : 'field.keepTyping')} onPress={stay} />
          <Button
            kind="danger"
            label={t('field.discard')}
            onPress={() => navigation.dispatch(leaving)}
          />
        </>
      }
    >
      {isSent && <AppText centered>{t('field.sentText')}</AppText>}
    </Dialog>
  );
}
