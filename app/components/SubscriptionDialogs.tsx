import type { ReactNode } from 'react';
import {
  useResumeMutation,
  useSwitchCardMutation,
  useWithdrawChangeMutation,
} from '../store/billingApi';
import { failureOf } from '../utils/failure';
import { useWording } from '../utils/wording';
import { AmountChanged, isAboutAmount } from './AmountChanged';
import { Fact } from './AmountLines';
import { AppText } from './AppText';
import type { MembershipDialogProps as Props } from './CancelDialog';
import { CardChoiceField, ScreenDialog, useCardChoice } from './CardChoice';
import { FailureNotice, Notice } from './Notice';
import { NotNow } from './NotNow';
import { OnlineButton } from './OnlineButton';
import { Panel } from './Row';

/** Undoes a cancel. */
export function KeepDialog({ membership, onClose, onDone }: Props): ReactNode {
  const { t, day, won, failure } = useWording();
  const { id: membershipId, cardId, nextBillingDate, chargeIfKept } = membership;
  const choice = useCardChoice(cardId);
  const [resume, { isLoading, error }] = useResumeMutation();
  if (chargeIfKept === null || nextBillingDate === null) return null;

  const request = { membershipId, cardId: choice.card?.id, expectedTotalKrw: chargeIfKept };
  const confirm = async (): Promise<void> => {
    if ((await resume(request)).data) onDone(t('keep.done'));
  };
  const refused = error && failureOf(error);
  return (
    <ScreenDialog
      title={t('keep.title')}
      onClose={onClose}
      actions={
        <>
          {refused && !isAboutAmount(refused) && (
            <Notice
              danger
              title={failure(refused)}
              text={refused.code === 'duplicate_purchase' ? t('keep.duplicateText') : undefined}
            />
          )}
          <OnlineButton
            label={t('keep.action')}
            busy={isLoading}
            disabled={!choice.card}
            onPress={() => void confirm()}
          />
          <NotNow onPress={onClose} />
        </>
      }
    >
      <AmountChanged kind="price" amountKrw={chargeIfKept} />
      <Panel>
        <Fact
          variant="strong"
          label={t('keep.chargeOn', { date: day(nextBillingDate) })}
          value={won(chargeIfKept)}
        />
        <AppText variant="caption">{t('keep.text')}</AppText>
      </Panel>
      <CardChoiceField choice={choice} open={membership.card.removed} chargedOn={nextBillingDate} />
    </ScreenDialog>
  );
}

export function SwitchCardDialog({ membership, onClose, onDone }: Props): ReactNode {
  const words = useWording();
  const { t } = words;
  const { id: membershipId, nextCharge } = membership;
  const choice = useCardChoice(membership.cardId);
  const [switchCard, { isLoading, error }] = useSwitchCardMutation();
  if (!nextCharge) return null;

  const { card } = choice;
  const confirm = async (): Promise<void> => {
    if (!card || !(await switchCard({ membershipId, cardId: card.id })).data) return;
    onDone(t('switchCard.done'), t('timeline.cardChangedText', { card: words.card(card) }));
  };
  return (
    <ScreenDialog
      title={t('detail.changeCard')}
      onClose={onClose}
      actions={
        <>
          <FailureNotice error={error} />
          <OnlineButton
            label={t('switchCard.confirm')}
            busy={isLoading}
            disabled={!card || card.id === membership.cardId}
            onPress={() => void confirm()}
          />
          <NotNow onPress={onClose} />
        </>
      }
    >
      <AppText variant="caption" centered>
        {t('switchCard.text', {
          amount: words.won(nextCharge.amountKrw),
          date: words.day(nextCharge.date),
        })}
      </AppText>
      <CardChoiceField choice={choice} open chargedOn={nextCharge.date} />
    </ScreenDialog>
  );
}

export function WithdrawDialog({ membership, onClose, onDone }: Props): ReactNode {
  const { t, day, won, plan } = useWording();
  const { id, pendingChange, totalKrw } = membership;
  const [withdraw, { isLoading, error }] = useWithdrawChangeMutation();
  if (!pendingChange) return null;

  const confirm = async (): Promise<void> => {
    const { data } = await withdraw(id);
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
