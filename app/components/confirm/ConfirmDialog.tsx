import { type ReactNode, type RefObject, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import type { Confirmation } from '../../store/hooks/useConfirmation';
import { useWording } from '../../store/hooks/useWording';
import { isUnconfirmed } from '../../utils/failure';
import type { AnyQuote } from '../../utils/text/quoteChanges';
import { refusalWords } from '../../utils/text/refusalWords';
import { Button, type ButtonProps } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { NotNow } from '../ui/NotNow';
import { OnlineButton } from '../ui/OnlineButton';
import { PayButton } from '../ui/PayButton';
import { ScreenDialog } from '../ui/ScreenDialog';
import { Loaded } from '../ui/States';
import { ConfirmationNotice } from './ConfirmationNotice';

interface Props<Quoted extends AnyQuote> {
  title: string;
  confirmation: Confirmation<Quoted>;
  /** The Confirm button. One that `pays` waits for any other payment. */
  action: ButtonProps & { pays?: boolean };
  /** Why the step cannot be taken, where the quote's own refusal does not say it. */
  obstacle?: { title: string; text?: string };
  /** Under a refused Confirm, in place of "Nothing was done". */
  advice?: string;
  /** In place of "Not now". */
  dismiss?: ReactNode;
  onClose(): void;
  scrollRef?: RefObject<ScrollView | null>;
  children(quote: Quoted): ReactNode;
}

/** Prints a quote and asks for its confirmation. Whatever goes wrong, it stays open and says so. */
export function ConfirmDialog<Quoted extends AnyQuote>(props: Props<Quoted>): ReactNode {
  const { title, confirmation, advice, dismiss, onClose, children } = props;
  const { pays, ...action } = props.action;
  const { quote, ready, before, refused, sending } = confirmation;
  const words = useWording();
  const ownScroller = useRef<ScrollView>(null);
  const scroller = props.scrollRef ?? ownScroller;
  useEffect(() => {
    if (before || refused) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [before, refused, scroller]);

  const refusedToQuote = confirmation.obstacle && refusalWords(words, confirmation.obstacle);
  // Once a request may have been done, what stands in its way may be its own result.
  const unanswered = refused && isUnconfirmed(refused);
  const obstacle = sending || unanswered ? undefined : (props.obstacle ?? refusedToQuote);
  const Confirm = pays ? PayButton : OnlineButton;
  return (
    <ScreenDialog
      title={title}
      scrollRef={scroller}
      onClose={onClose}
      actions={
        obstacle ? (
          <Button label={words.t('common.close')} onPress={onClose} />
        ) : (
          <>
            <Confirm {...action} busy={sending} disabled={action.disabled || !ready} />
            {dismiss ?? <NotNow onPress={onClose} />}
          </>
        )
      }
    >
      {obstacle ? (
        <Notice {...obstacle} />
      ) : (
        <>
          {refused && <Notice danger={!unanswered} {...refusalWords(words, refused, advice)} />}
          <ConfirmationNotice confirmation={confirmation} />
          <Loaded query={quote}>{children}</Loaded>
        </>
      )}
    </ScreenDialog>
  );
}
