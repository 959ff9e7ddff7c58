import type { ReactNode } from 'react';
import { useResumeMutation } from '../../store/billingApi';
import { useCardChoice } from '../../store/hooks/useCardChoice';
import { useWording } from '../../store/hooks/useWording';
import { failureOf } from '../../utils/failure';
import { CardPicker } from '../cards/CardPicker';
import { AppText } from '../ui/AppText';
import { Fact } from '../ui/Fact';
import { Notice } from '../ui/Notice';
import { NotNow } from '../ui/NotNow';
import { OnlineButton } from '../ui/OnlineButton';
import { Panel } from '../ui/Panel';
import { ScreenDialog } from '../ui/ScreenDialog';
import { AmountChanged, isAboutAmount } from './AmountChanged';
import type { MembershipDialogProps as Props } from './dialogProps';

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
      <CardPicker choice={choice} open={membership.card.removed} renewsOn={nextBillingDate} />
    </ScreenDialog>
  );
}
