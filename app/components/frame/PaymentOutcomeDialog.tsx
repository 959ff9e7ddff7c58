import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks/state';
import { useJourneys } from '../../store/hooks/useJourneys';
import { useWording } from '../../store/hooks/useWording';
import { outcomeSeen } from '../../store/payment';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { FailureNotice } from '../ui/Notice';

/** Tells how a payment ended when the member had closed the app or left its screen meanwhile. */
export function PaymentOutcomeDialog(): ReactNode {
  const { t, plan } = useWording();
  const dispatch = useAppDispatch();
  const { showMemberships } = useJourneys();
  const outcome = useAppSelector((state) => state.payment.unseen);
  if (!outcome) return null;

  const { membership, failure } = outcome;
  const close = (): void => void dispatch(outcomeSeen());
  if (!membership) {
    return (
      <Dialog
        title={t('confirming.failed')}
        onClose={close}
        actions={<Button label={t('common.close')} onPress={close} />}
      >
        <FailureNotice error={failure} />
        <AppText centered>
          {t(failure.code === 'membership_ended' ? 'confirming.refunded' : 'confirming.notCharged')}
        </AppText>
      </Dialog>
    );
  }
  const show = (): void => {
    close();
    showMemberships(membership.id);
  };
  return (
    <Dialog
      title={t('confirming.done')}
      onClose={close}
      actions={<Button label={t('confirming.view')} onPress={show} />}
    >
      <AppText centered>{`${plan(membership.plan)} · ${membership.homeCenterName}`}</AppText>
    </Dialog>
  );
}
