import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useCycleQuoteQuery, useResumeMutation } from '../../store/billingApi';
import { useCardChoice } from '../../store/hooks/useCardChoice';
import { useConfirmation } from '../../store/hooks/useConfirmation';
import { useWording } from '../../store/hooks/useWording';
import { CardPicker } from '../cards/CardPicker';
import { ConfirmDialog } from '../confirm/ConfirmDialog';
import { AppText } from '../ui/AppText';
import { CycleLines } from './CycleLines';
import type { MembershipDialogProps as Props } from './dialogProps';

/** Undoes a cancel. */
export function KeepDialog({ membership, onClose, onDone }: Props): ReactNode {
  const { t, day } = useWording();
  const { id: membershipId } = membership;
  const choice = useCardChoice(membership.cardId);
  const cardId = choice.card?.id;
  const waitsForCards = !choice.cards.data && !choice.cards.error;
  const confirmation = useConfirmation(
    useCycleQuoteQuery(waitsForCards ? skipToken : { membershipId, step: 'resume', cardId }),
  );
  const [resume] = useResumeMutation();

  async function keep(): Promise<void> {
    const kept = await confirmation.confirm(({ fingerprint }) =>
      resume({ membershipId, cardId, fingerprint }),
    );
    if (kept) onDone(t('keep.done'));
  }
  const duplicate = confirmation.refused?.code === 'duplicate_purchase';
  return (
    <ConfirmDialog
      title={t('keep.title')}
      confirmation={confirmation}
      action={{ label: t('keep.action'), disabled: !cardId, onPress: () => void keep() }}
      advice={duplicate ? t('keep.duplicateText') : undefined}
      onClose={onClose}
    >
      {(quote) => (
        <>
          <CycleLines charge={quote} label={t('keep.chargeOn', { date: day(quote.date) })} />
          <AppText variant="caption" centered>
            {t('keep.text')}
          </AppText>
          <CardPicker choice={choice} open={cardId !== membership.cardId} renewsOn={quote.date} />
        </>
      )}
    </ConfirmDialog>
  );
}
