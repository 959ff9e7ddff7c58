import type { Membership } from '@gym-finder/core/contract/memberships';
import type { ChangeQuote, ChangeQuoteRequest } from '@gym-finder/core/contract/quotes';
import { type ReactNode, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { api } from '../../store/api';
import { useChangeQuoteQuery } from '../../store/billingApi';
import { useAppDispatch } from '../../store/hooks/state';
import { useCardChoice } from '../../store/hooks/useCardChoice';
import { usePayment } from '../../store/hooks/usePayment';
import { useWording } from '../../store/hooks/useWording';
import { type Failure, failureOf } from '../../utils/failure';
import type { Wording } from '../../utils/text/wording';
import { CardPicker } from '../cards/CardPicker';
import { isOutdated } from '../checkout/OutdatedNotice';
import { Terms } from '../checkout/Terms';
import { useConsent } from '../checkout/useConsent';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { NotNow } from '../ui/NotNow';
import { OptionBox } from '../ui/OptionBox';
import { PayButton } from '../ui/PayButton';
import { ScreenDialog } from '../ui/ScreenDialog';
import { Loaded } from '../ui/States';
import { AmountChanged, isAboutAmount } from './AmountChanged';
import { laterConsent, newPlanName } from './changeSteps';
import { ChangeSummary } from './ChangeSummary';

interface Props {
  membership: Membership;
  choice: ChangeQuoteRequest;
  onClose(): void;
  /** Given the new membership where the change is a new purchase. */
  onChanged(membership: Membership): void;
}

/** Why the change cannot be made as chosen, so that the only way on is back. */
function obstacleOf(
  { t, failure }: Wording,
  quote: ChangeQuote | undefined,
  refusal: Failure | undefined,
): { title: string; text?: string } | undefined {
  if (refusal?.code === 'membership_ended') return { title: failure(refusal) };
  if (refusal && isOutdated(refusal))
    return { title: failure(refusal), text: t('change.untouched') };
  if (!quote?.duplicate) return undefined;
  return { title: t('failure.duplicate_purchase'), text: t('change.duplicateText') };
}

/** Every branch returns the same kind of dialog, since iOS cannot open one while another closes. */
export function ChangePlanDialog({ membership, choice, onClose, onChanged }: Props): ReactNode {
  const words = useWording();
  const { t } = words;
  const dispatch = useAppDispatch();
  const { submit } = usePayment();
  const cardChoice = useCardChoice(membership.cardId);
  const scroller = useRef<ScrollView>(null);
  const [resume, setResume] = useState(false);
  const [refused, setRefused] = useState<Failure>();
  // While the change is being made, a new quote would describe a membership that is going.
  const [sent, setSent] = useState<ChangeQuote>();
  const query = useChangeQuoteQuery({ membershipId: membership.id, ...choice }, { skip: !!sent });
  const quote = sent ?? query.data;
  const consent = useConsent(quote);

  const obstacle = obstacleOf(words, quote, query.error && failureOf(query.error));
  if (obstacle) {
    const chooseAgain = (): void => {
      dispatch(api.util.invalidateTags(['Catalog', 'Today', 'Billing']));
      onClose();
    };
    return (
      <ScreenDialog
        title={t('titles.changePlan')}
        scrollRef={scroller}
        onClose={chooseAgain}
        actions={<Button label={t('change.chooseAgain')} onPress={chooseAgain} />}
      >
        <Notice {...obstacle} />
      </ScreenDialog>
    );
  }
  if (!quote) {
    return (
      <ScreenDialog
        title={t('titles.changePlan')}
        scrollRef={scroller}
        onClose={onClose}
        actions={<NotNow onPress={onClose} />}
      >
        <Loaded query={query}>{() => null}</Loaded>
      </ScreenDialog>
    );
  }

  const { card } = cardChoice;
  const buysNow = quote.applies === 'new_purchase';
  const cardFailed = refused?.code === 'card_declined' || refused?.code === 'card_expired';
  const cardFirst = cardFailed || (!card && !cardChoice.cards.isFetching);
  const resumeMissing = quote.needsResume && !resume;
  const showTop = (): void => scroller.current?.scrollTo({ y: 0, animated: false });

  const confirm = async (): Promise<void> => {
    if (!card || !consent.agreed || resumeMissing) {
      consent.miss();
      requestAnimationFrame(resumeMissing ? showTop : () => scroller.current?.scrollToEnd());
      return;
    }
    const seen = {
      expectedTotalKrw: quote.totalKrw,
      expectedRefundKrw: quote.refundKrw,
      expectedStartDate: quote.startDate,
    };
    const body = { ...choice, ...seen, cardId: card.id, resume };
    setRefused(undefined);
    setSent(quote);
    const outcome = await submit({ kind: 'change', membershipId: membership.id, body });
    if (outcome?.membership) return onChanged(outcome.membership);
    setSent(undefined);
    setRefused(outcome?.failure);
    showTop();
  };

  const cardField = (
    <CardPicker
      choice={cardChoice}
      open={cardFailed}
      renewsOn={buysNow ? quote.billingDates[0] : quote.startDate}
    />
  );
  const label = buysNow
    ? t('change.confirmPay', { amount: words.won(quote.totalKrw) })
    : t('change.confirm');
  return (
    <ScreenDialog
      title={t('change.title', { plan: newPlanName(words, quote) })}
      scrollRef={scroller}
      onClose={onClose}
      actions={
        <>
          <PayButton
            label={label}
            disabled={query.isFetching || !card}
            onPress={() => void confirm()}
          />
          <NotNow onPress={onClose} />
        </>
      }
    >
      <AmountChanged kind="price" amountKrw={quote.totalKrw} />
      <AmountChanged kind="refund" amountKrw={quote.refundKrw} />
      {refused && !isAboutAmount(refused) && (
        <Notice
          danger
          title={words.failure(refused)}
          text={t(cardFailed ? 'change.declinedText' : 'change.untouched')}
        />
      )}
      {cardFirst && cardField}
      {quote.needsResume && (
        <OptionBox
          role="checkbox"
          title={t('change.resume')}
          subtitle={t('change.resumeText', { date: words.day(membership.period.end) })}
          chosen={resume}
          onPress={() => setResume(!resume)}
        />
      )}
      {consent.missed && resumeMissing && (
        <AppText role="alert" variant="caption" tone="danger">
          {t('failure.resume_required')}
        </AppText>
      )}
      <ChangeSummary membership={membership} quote={quote} />
      {!cardFirst && cardField}
      <Terms quote={quote} consent={consent} sentence={laterConsent(words, quote)} />
    </ScreenDialog>
  );
}
