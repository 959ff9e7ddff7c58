import type { Membership } from '@gym-finder/core/contract/memberships';
import { isUsable } from '@gym-finder/core/rules/billing/statuses';
import type { ReactNode } from 'react';
import { useToday } from '../../store/hooks/state';
import { isAboutCard } from '../../store/hooks/useCardChoice';
import type { PayNow } from '../../store/hooks/usePayNow';
import { useWording } from '../../store/hooks/useWording';
import { pastDueSentences, whatNext } from '../../utils/text/whatNext';
import { CardPicker } from '../cards/CardPicker';
import { ConfirmDialog } from '../confirm/ConfirmDialog';
import { AppText, Hint } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ScreenDialog } from '../ui/ScreenDialog';
import { CycleLines } from './CycleLines';

interface Props {
  membership: Membership;
  payNow: PayNow;
  onClose(): void;
}

/** Pays a past-due subscription with any saved card or a new one, and then says that it is paid. */
export function PayDialog({ membership, payNow, onClose }: Props): ReactNode {
  const words = useWording();
  const { t } = words;
  const today = useToday();
  const { confirmation, cardChoice, paid, pay } = payNow;
  const { pastDue } = membership;

  if (paid) {
    return (
      <ScreenDialog
        title={t('confirming.done')}
        onClose={onClose}
        actions={<Button label={t('common.done')} onPress={onClose} />}
      >
        {isUsable(paid) && <AppText centered>{t('pastDue.paidText')}</AppText>}
        <AppText variant="strong" centered>
          {whatNext(words, paid, today).join('\n')}
        </AppText>
      </ScreenDialog>
    );
  }

  const {
    refused,
    quote: { data: shown },
  } = confirmation;
  const label = shown
    ? t('pastDue.pay', { amount: words.won(shown.totalKrw) })
    : t('pastDue.payNow');
  return (
    <ConfirmDialog
      title={t('pastDue.payNow')}
      confirmation={confirmation}
      action={{ pays: true, label, disabled: !shown?.card, onPress: pay }}
      advice={isAboutCard(refused) ? t('pastDue.declinedText') : undefined}
      onClose={onClose}
    >
      {(quote) => (
        <>
          {pastDue && !refused && (
            <AppText variant="caption" centered>
              {`${t('pastDue.paused')}. ${pastDueSentences(words, pastDue)}`}
            </AppText>
          )}
          <CardPicker choice={cardChoice} open />
          <CycleLines charge={quote} label={t('checkout.dueToday')} />
          <AppText variant="caption" centered>
            {t('checkout.step.paysFor', { period: words.period(quote.period) })}
          </AppText>
          <Hint>{t('pastDue.cardStays')}</Hint>
        </>
      )}
    </ConfirmDialog>
  );
}
