import type { ReactNode } from 'react';
import { useCycleQuoteQuery, useWithdrawChangeMutation } from '../../store/billingApi';
import { useConfirmation } from '../../store/hooks/useConfirmation';
import { useWording } from '../../store/hooks/useWording';
import { ConfirmDialog } from '../confirm/ConfirmDialog';
import { AppText } from '../ui/AppText';
import { CycleLines } from './CycleLines';
import type { MembershipDialogProps as Props } from './dialogProps';

export function WithdrawDialog({ membership, onClose, onDone }: Props): ReactNode {
  const { t, day, weekdayAndDay, won, plan } = useWording();
  const { id: membershipId } = membership;
  const confirmation = useConfirmation(useCycleQuoteQuery({ membershipId, step: 'withdraw' }));
  const [withdrawChange] = useWithdrawChangeMutation();

  async function withdraw(): Promise<void> {
    const done = await confirmation.confirm(({ fingerprint }) =>
      withdrawChange({ membershipId, fingerprint }),
    );
    if (done) onDone(t('change.withdrawn'));
  }
  return (
    <ConfirmDialog
      title={t('change.withdrawTitle')}
      confirmation={confirmation}
      action={{ label: t('change.withdraw'), onPress: () => void withdraw() }}
      onClose={onClose}
    >
      {(quote) => (
        <>
          <AppText centered>
            {t('change.withdrawText', {
              plan: plan(quote.plan),
              date: day(quote.date),
              amount: won(quote.totalKrw),
            })}
          </AppText>
          <CycleLines charge={quote} label={weekdayAndDay(quote.date)} />
        </>
      )}
    </ConfirmDialog>
  );
}
