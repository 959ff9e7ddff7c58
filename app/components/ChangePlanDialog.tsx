import type {
  ChangeQuote,
  ChangeQuoteRequest,
  Membership,
} from '@gym-finder/core/contract/memberships';
import { type ReactNode, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { api } from '../store/api';
import { useChangeQuoteQuery } from '../store/billingApi';
import { useAppDispatch, usePayment } from '../store/hooks';
import { laterConsent, newPlanName } from '../utils/changeSteps';
import { termsKey } from '../utils/checkoutFacts';
import { type Failure, failureOf } from '../utils/failure';
import { useWording } from '../utils/wording';
import { AmountChanged, isAboutAmount } from './AmountChanged';
import { AppText } from './AppText';
import { Button } from './Button';
import { CardChoiceField, ScreenDialog, useCardChoice } from './CardChoice';
import { ChangeSummary } from './ChangeSummary';
import { isOutdated } from './CheckoutNotices';
import { Terms } from './CheckoutTerms';
import { Dialog } from './Dialog';
import { Notice } from './Notice';
import { NotNow } from './NotNow';
import { PayButton } from './OnlineButton';
import { OptionBox } from './OptionBox';
import { ErrorState, Loading } from './States';

interface Props {
  membership: Membership;
  choice: ChangeQuoteRequest;
  onClose(): void;
  /** Given the new membership where the change is a new purchase. */
  onChanged(membership: Membership): void;
}

/** The change cannot be made as chosen, so the only way on is back. */
function Impossible(props: { title: string; text?: string; onClose(): void }): ReactNode {
  const { title, text, onClose } = props;
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const close = (): void => {
    dispatch(api.util.invalidateTags(['Catalog', 'Today', 'Billing']));
    onClose();
  };
  return (
    <Dialog
      title={t('titles.changePlan')}
      onClose={close}
      actions={<Button label={t('change.chooseAgain')} onPress={close} />}
    >
      <Notice title={title} text={text} />
    </Dialog>
  );
}

interface ReviewProps extends Props {
  quote: ChangeQuote;
  /** A newer quote is on its way. */
  stale: boolean;
  onSending(sending: boolean): void;
}

function Review(props: ReviewProps): ReactNode {
  const { membership, choice, quote, stale, onSending, onClose, onChanged } = props;
  const words = useWording();
  const { t } = words;
  const { submit, confirming } = usePayment();
  const cardChoice = useCardChoice(membership.cardId);
  const scroller = useRef<ScrollView>(null);
  const [agreedTo, setAgreedTo] = useState<string>();
  const [resume, setResume] = useState(false);
  const [missed, setMissed] = useState(false);
  const [refused, setRefused] = useState<Failure>();

  const { card } = cardChoice;
  const buysNow = quote.applies === 'new_purchase';
  const agreed = agreedTo === termsKey(quote);
  const cardFailed = refused?.code === 'card_declined' || refused?.code === 'card_expired';

  async function confirm(): Promise<void> {
    if (!card || !agreed || (quote.needsResume && !resume)) {
      setMissed(true);
      requestAnimationFrame(() => scroller.current?.scrollToEnd());
      return;
    }
    const seen = { expectedTotalKrw: quote.totalKrw, expectedRefundKrw: quote.refundKrw };
    const body = { ...choice, ...seen, cardId: card.id, resume };
    onSending(true);
    const outcome = await submit({ kind: 'change', membershipId: membership.id, body });
    if (outcome?.membership) return onChanged(outcome.membership);
    onSending(false);
    setRefused(outcome?.failure);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  const cardField = (
    <CardChoiceField
      choice={cardChoice}
      open={cardFailed}
      chargedOn={buysNow ? quote.billingDates[0] : quote.startDate}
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
          <PayButton label={label} disabled={stale} onPress={() => void confirm()} />
          {confirming ? (
            <Button kind="link" label={t('common.close')} onPress={onClose} />
          ) : (
            <NotNow onPress={onClose} />
          )}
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
      {cardFailed && cardField}
      <ChangeSummary membership={membership} quote={quote} />
      {!cardFailed && cardField}
      <Terms
        quote={quote}
        consent={laterConsent(words, quote)}
        agreed={agreed}
        missed={missed}
        onToggle={() => setAgreedTo(agreed ? undefined : termsKey(quote))}
      />
      {quote.needsResume && (
        <OptionBox
          role="checkbox"
          title={t('change.resume')}
          subtitle={t('change.resumeText', { date: words.day(membership.period.end) })}
          chosen={resume}
          onPress={() => setResume(!resume)}
        />
      )}
      {quote.needsResume && missed && !resume && (
        <AppText role="alert" variant="caption" tone="danger">
          {t('failure.resume_required')}
        </AppText>
      )}
    </ScreenDialog>
  );
}

export function ChangePlanDialog(props: Props): ReactNode {
  const { membership, choice, onClose } = props;
  const { t, failure } = useWording();
  // While the change is being made, a new quote would describe a membership that is going.
  const [sent, setSent] = useState<ChangeQuote>();
  const query = useChangeQuoteQuery({ membershipId: membership.id, ...choice }, { skip: !!sent });
  const quote = sent ?? query.data;
  const refusal = query.error && failureOf(query.error);

  if (refusal && (isOutdated(refusal) || refusal.code === 'membership_ended')) {
    const text = isOutdated(refusal) ? t('change.untouched') : undefined;
    return <Impossible title={failure(refusal)} text={text} onClose={onClose} />;
  }
  if (quote?.duplicate) {
    const title = t('failure.duplicate_purchase');
    return <Impossible title={title} text={t('change.duplicateText')} onClose={onClose} />;
  }
  if (!quote) {
    return (
      <Dialog
        title={t('titles.changePlan')}
        onClose={onClose}
        actions={<NotNow onPress={onClose} />}
      >
        {refusal && !query.isFetching ? (
          <ErrorState error={refusal} onRetry={query.refetch} />
        ) : (
          <Loading />
        )}
      </Dialog>
    );
  }
  return (
    <Review
      {...props}
      quote={quote}
      stale={query.isFetching}
      onSending={(sending) => setSent(sending ? quote : undefined)}
    />
  );
}
