import type { Membership } from '@gym-finder/core/contract/memberships';
import type { ChangeQuote, ChangeQuoteRequest } from '@gym-finder/core/contract/quotes';
import { itemsOf, type Priced } from '@gym-finder/core/rules/billing/price';
import { type ReactNode, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { SHOWN_TERMS_VERSION } from '../../locales/termsVersion';
import { api } from '../../store/api';
import { useChangeQuoteQuery } from '../../store/billingApi';
import { useAppDispatch } from '../../store/hooks/state';
import { isAboutCard, useCardChoice } from '../../store/hooks/useCardChoice';
import { useConfirmation } from '../../store/hooks/useConfirmation';
import { useJourneys } from '../../store/hooks/useJourneys';
import { usePayment } from '../../store/hooks/usePayment';
import { useWording } from '../../store/hooks/useWording';
import { useAppNavigation } from '../../utils/routes';
import type { Wording } from '../../utils/text/wording';
import { CardPicker } from '../cards/CardPicker';
import { Terms } from '../checkout/Terms';
import { ConfirmDialog } from '../confirm/ConfirmDialog';
import { OptionBox } from '../ui/OptionBox';
import { FieldError } from '../ui/TextField';
import { changeHeading, laterConsent } from './changeSteps';
import { ChangeSummary } from './ChangeSummary';

interface Props {
  membership: Membership;
  choice: ChangeQuoteRequest;
  /** The choice at the prices that Plan Picker showed. */
  seen?: Priced;
  onClose(): void;
}

/** Why a change that the server has quoted still cannot be made. */
function obstacleIn(
  { t }: Wording,
  quote: ChangeQuote,
): { title: string; text?: string } | undefined {
  if (quote.duplicate)
    return { title: t('failure.duplicate_purchase'), text: t('change.duplicateText') };
  const hasOtherTerms = quote.applies !== 'move' && quote.termsVersion !== SHOWN_TERMS_VERSION;
  return hasOtherTerms
    ? { title: t('failure.update_required'), text: t('change.untouched') }
    : undefined;
}

export function ChangePlanDialog({ membership, choice, seen, onClose }: Props): ReactNode {
  const words = useWording();
  const { t } = words;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { showMemberships } = useJourneys();
  const { submit } = usePayment();
  const cardChoice = useCardChoice(membership.cardId);
  const scroller = useRef<ScrollView>(null);
  const [resume, setResume] = useState(false);
  const { id: membershipId } = membership;
  const confirmation = useConfirmation(
    useChangeQuoteQuery({ membershipId, ...choice }),
    seen && itemsOf(seen),
  );

  const {
    consent,
    refused,
    quote: { data: shown },
  } = confirmation;
  const { card } = cardChoice;
  const onlyMoves = shown?.applies === 'move';
  const resumeMissing = shown?.needsResume && !resume;
  const cardFailed = isAboutCard(refused);

  function send({ plan, applies, totalKrw, fingerprint }: ChangeQuote): ReturnType<typeof submit> {
    const agreed = { expectedTotalKrw: totalKrw, termsVersion: SHOWN_TERMS_VERSION, fingerprint };
    const body = { ...choice, ...agreed, cardId: card?.id, resume };
    const amountKrw = applies === 'new_purchase' ? totalKrw : 0;
    return submit({ kind: 'change', membershipId, body }, { plan, amountKrw, card: card ?? null });
  }

  async function change(): Promise<void> {
    if (!onlyMoves && (!consent.agreed || resumeMissing)) {
      consent.miss();
      requestAnimationFrame(() =>
        resumeMissing ? scroller.current?.scrollTo({ y: 0 }) : scroller.current?.scrollToEnd(),
      );
      return;
    }
    const changed = await confirmation.confirm(send);
    if (!changed) return;
    onClose();
    if (onlyMoves) navigation.goBack();
    else showMemberships(changed.id);
  }

  function close(): void {
    // Plan Picker must not go on showing what the server has just contradicted.
    if (confirmation.obstacle ?? confirmation.before)
      dispatch(api.util.invalidateTags(['Catalog', 'Today']));
    onClose();
  }

  function content(quote: ChangeQuote): ReactNode {
    if (quote.applies === 'move') return <ChangeSummary membership={membership} quote={quote} />;
    const renewsOn = quote.applies === 'new_purchase' ? quote.billingDates[0] : quote.startDate;
    const cardField = <CardPicker choice={cardChoice} open={cardFailed} renewsOn={renewsOn} />;
    const cardFirst = cardFailed || (!card && !cardChoice.cards.isFetching);
    return (
      <>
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
        {consent.missed && resumeMissing && <FieldError text={t('failure.resume_required')} />}
        <ChangeSummary membership={membership} quote={quote} />
        {!cardFirst && cardField}
        <Terms quote={quote} consent={consent} sentence={laterConsent(words, quote)} />
      </>
    );
  }

  const { title, label } = changeHeading(words, shown);
  return (
    <ConfirmDialog
      title={title}
      confirmation={confirmation}
      action={{ pays: true, label, disabled: !card && !onlyMoves, onPress: () => void change() }}
      obstacle={shown && obstacleIn(words, shown)}
      advice={t(cardFailed ? 'change.declinedText' : 'change.untouched')}
      scrollRef={scroller}
      onClose={close}
    >
      {content}
    </ConfirmDialog>
  );
}
