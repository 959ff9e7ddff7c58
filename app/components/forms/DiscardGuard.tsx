import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../utils/routes';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

/** Asks before the screen is left, for as long as it is mounted. */
export function DiscardGuard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(true, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  const stay = (): void => setLeaving(undefined);
  return (
    <Dialog
      title={t('field.discardTitle')}
      onClose={stay}
      actions={
        <>
          <Button label={t('field.keepTyping')} onPress={stay} />
          <Button
            kind="danger"
            label={t('field.discard')}
            onPress={() => navigation.dispatch(leaving)}
          />
        </>
      }
    />
  );
}
