import type { Membership } from '@gym-finder/core/contract/memberships';
import type { ReactNode } from 'react';
import { useToday } from '../store/hooks';
import type { Failure } from '../utils/failure';
import { retrySentence, whatNext } from '../utils/whatNext';
import { useWording } from '../utils/wording';
import { AppText, Hint } from './AppText';
import { Button } from './Button';
import { CardChoiceField, ScreenDialog, useCardChoice } from './CardChoice';
import { Notice } from './Notice';
import { NotNow } from './NotNow';
import { PayButton } from './OnlineButton';

interface Props {
  membership: Membership;
  pastDue: NonNullable<Membership['pastDue']>;
  /** Why the last try failed. */
  failure?: Failure;
  onPay(cardId: string): void;
  onClose(): void;
}

/** Pays a past-due subscription with any saved card, or a new one. */
export function PayDialog({ membership, pastDue, failure, onPay, onClose }: Props): ReactNode {
  const words = useWording();
  const { t } = words;
  const choice = useCardChoice(membership.cardId, true);
  const { card } = choice;
  const { plan, homeCenterName } = membership.pendingChange ?? membership;
  return (
    <ScreenDialog
      title={t('pastDue.payNow')}
      onClose={onClose}
      actions={
        <>
          <PayButton
            label={t('pastDue.pay', { amount: words.won(pastDue.amountKrw) })}
            disabled={!card}
            onPress={() => card && onPay(card.id)}
          />
          <NotNow onPress={onClose} />
        </>
      }
    >
      <AppText tone="muted" centered>{`${words.plan(plan)} · ${homeCenterName}`}</AppText>
      {failure ? (
        <Notice
          danger
          title={words.failure(failure)}
          text={failure.code === 'card_declined' ? t('pastDue.declinedText') : undefined}
        />
      ) : (
        <AppText variant="caption" centered>
          {`${t('pastDue.paused')} ${retrySentence(words, pastDue)}`}
        </AppText>
      )}
      <CardChoiceField choice={choice} open />
      <Hint>{t('pastDue.cardStays')}</Hint>
    </ScreenDialog>
  );
}

export function PaidDialog(props: { membership: Membership; onClose(): void }): ReactNode {
  const { membership, onClose } = props;
  const words = useWording();
  const { t } = words;
  return (
    <ScreenDialog
      title={t('confirming.done')}
      onClose={onClose}
      actions={<Button label={t('common.done')} onPress={onClose} />}
    >
      <AppText centered>{t('pastDue.paidText')}</AppText>
      <AppText variant="strong" centered>
        {whatNext(words, membership, useToday()).join('\n')}
      </AppText>
    </ScreenDialog>
  );
}
