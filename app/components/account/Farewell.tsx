import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks/state';
import { useWording } from '../../store/hooks/useWording';
import { signedOut } from '../../store/session';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

/** Confirms a deletion, with what is coming back, once it has signed the member out. */
export function Farewell(): ReactNode {
  const { t, won } = useWording();
  const dispatch = useAppDispatch();
  const deleted = useAppSelector((state) => state.session.deleted);
  if (!deleted) return null;
  const { refundKrw, chargeInProgressKrw } = deleted;
  const close = (): void => void dispatch(signedOut());
  return (
    <Dialog
      title={t('account.deletion.done')}
      onClose={close}
      actions={<Button label={t('common.done')} onPress={close} />}
    >
      {refundKrw > 0 && (
        <AppText variant="strong" centered>
          {t('account.deletion.comingBack', { amount: won(refundKrw) })}
        </AppText>
      )}
      {chargeInProgressKrw > 0 && (
        <AppText centered>
          {t('account.deletion.inProgress', { amount: won(chargeInProgressKrw) })}
        </AppText>
      )}
      <AppText centered>
        {t(`account.deletion.${refundKrw + chargeInProgressKrw > 0 ? 'mailed' : 'nothingMore'}`)}
      </AppText>
    </Dialog>
  );
}
