import type { ReactNode } from 'react';
import { useWithdrawChangeMutation } from '../../store/billingApi';
import { useWording } from '../../store/hooks/useWording';
import { AppText } from '../ui/AppText';
import { FailureNotice } from '../ui/Notice';
import { NotNow } from '../ui/NotNow';
import { OnlineButton } from '../ui/OnlineButton';
import { ScreenDialog } from '../ui/ScreenDialog';
import type { MembershipDialogProps as Props } from './dialogProps';

export function WithdrawDialog({ membership, onClose, onDone }: Props): ReactNode {
  const { t, day, won, plan } = useWording();
  const { id, pendingChange, totalKrw } = membership;
  const [withdraw, { isLoading, error }] = useWithdrawChangeMutation();
  if (!pendingChange) return null;

  const confirm = async (): Promise<void> => {
    const { data } = await withdraw({ membershipId: id });
    // The server has nothing to withdraw once the new plan has been charged.
    if (data?.membership.period.start === membership.period.start) onDone(t('change.withdrawn'));
    else if (data) onDone(t('change.tooLate'));
  };
  return (
    <ScreenDialog
      title={t('change.withdrawTitle')}
      onClose={onClose}
      actions={
        <>
          <FailureNotice error={error} />
          <OnlineButton
            label={t('change.withdraw')}
            busy={isLoading}
            onPress={() => void confirm()}
          />
          <NotNow onPress={onClose} />
        </>
      }
    >
      <AppText centered>
        {t('change.withdrawText', {
          plan: plan(membership.plan),
          date: day(pendingChange.date),
          amount: won(totalKrw),
        })}
      </AppText>
    </ScreenDialog>
  );
}
