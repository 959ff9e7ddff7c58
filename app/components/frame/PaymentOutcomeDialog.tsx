import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks/state';
import { useJourneys } from '../../store/hooks/useJourneys';
import { useWording } from '../../store/hooks/useWording';
import { outcomeSeen } from '../../store/payment';
import { refusalWords } from '../../utils/text/refusalWords';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';

/** Tells how a payment ended when the member had closed the app or left its screen meanwhile. */
export function PaymentOutcomeDialog(): ReactNode {
  const words = useWording();
  const { t } = words;
  const dispatch = useAppDispatch();
  const { showMemberships } = useJourneys();
  const outcome = useAppSelector((state) => state.payment.unseen);
  if (!outcome) return null;

  const { membership, failure, about } = outcome;
  const plan = about?.plan ?? membership?.plan;
  const charges = about?.amountKrw !== 0;
  const close = (): void => void dispatch(outcomeSeen());
  const subject = (
    <>
      {plan && (
        <AppText variant="strong" centered>
          {words.plan(plan)}
        </AppText>
      )}
      {about?.card && charges && (
        <AppText centered>{`${words.won(about.amountKrw)} · ${words.card(about.card)}`}</AppText>
      )}
    </>
  );
  if (!membership) {
    return (
      <Dialog
        title={t(charges ? 'confirming.failed' : 'confirming.changeFailed')}
        onClose={close}
        actions={<Button label={t('common.close')} onPress={close} />}
      >
        {subject}
        <Notice danger {...refusalWords(words, failure, t('confirming.notCharged'))} />
      </Dialog>
    );
  }
  const show = (): void => {
    close();
    showMemberships(membership.id);
  };
  return (
    <Dialog
      title={t(charges ? 'confirming.done' : 'confirming.changeDone')}
      onClose={close}
      actions={<Button label={t('confirming.view')} onPress={show} />}
    >
      {subject}
    </Dialog>
  );
}
