import type { Membership } from '@gym-finder/core/contract/memberships';
import { type ReactNode, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useToday } from '../../store/hooks/state';
import { useCardChoice } from '../../store/hooks/useCardChoice';
import { useWording } from '../../store/hooks/useWording';
import type { Failure } from '../../utils/failure';
import { retrySentence, whatNext } from '../../utils/text/whatNext';
import { CardPicker } from '../cards/CardPicker';
import { AppText, Hint } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { NotNow } from '../ui/NotNow';
import { PayButton } from '../ui/PayButton';
import { ScreenDialog } from '../ui/ScreenDialog';

interface Props {
  membership: Membership;
  /** Why the last try failed. */
  failure?: Failure;
  onPay(cardId: string): void;
  onClose(): void;
}

/** Pays a past-due subscription with any saved card or a new one, and then says that it is paid. */
export function PayDialog({ membership, failure, onPay, onClose }: Props): ReactNode {
  const words = useWording();
  const { t } = words;
  const today = useToday();
  const choice = useCardChoice(membership.cardId, true);
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (failure) scroller.current?.scrollTo({ y: 0 });
  }, [failure]);

  const { pastDue } = membership;
  if (!pastDue) {
    return (
      <ScreenDialog
        title={t('confirming.done')}
        onClose={onClose}
        actions={<Button label={t('common.done')} onPress={onClose} />}
      >
        <AppText centered>{t('pastDue.paidText')}</AppText>
        <AppText variant="strong" centered>
          {whatNext(words, membership, today).join('\n')}
        </AppText>
      </ScreenDialog>
    );
  }

  const { card } = choice;
  const { plan, homeCenterName } = membership.pendingChange ?? membership;
  return (
    <ScreenDialog
      title={t('pastDue.payNow')}
      scrollRef={scroller}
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
      <AppText variant="caption" tone="muted" centered>
        {`${words.plan(plan)} · ${homeCenterName}`}
      </AppText>
      {failure ? (
        <Notice
          danger
          title={words.failure(failure)}
          text={failure.code === 'card_declined' ? t('pastDue.declinedText') : undefined}
        />
      ) : (
        <AppText variant="caption" centered>
          {`${t('pastDue.paused')}\n${retrySentence(words, pastDue)}`}
        </AppText>
      )}
      <CardPicker choice={choice} open />
      <Hint>{t('pastDue.cardStays')}</Hint>
    </ScreenDialog>
  );
}
