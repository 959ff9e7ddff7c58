import { type ReactNode, type RefObject, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import type { Confirmation } from '../../store/hooks/useConfirmation';
import { useWording } from '../../store/hooks/useWording';
import type { AnyQuote } from '../../utils/text/quoteChanges';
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
  refusedText?: string;
  /** In place of "Not now". */
  dismiss?: ReactNode;
  onClose(): void;
  scrollRef?: RefObject<ScrollView | null>;
  children(quote: Quoted): ReactNode;
}

/** Prints a quote and asks for its confirmation. Whatever goes wrong, it stays open and says so. */
export function ConfirmDialog<Quoted extends AnyQuote>(props: Props<Quoted>): ReactNode {
  const { title, confirmation, refusedText, dismiss, onClose, children } = props;
  const { pays, ...action } = props.action;
  const { quote, ready, before, refused, sending } = confirmation;
  const { t, failure, decline } = useWording();
  const ownScroller = useRef<ScrollView>(null);
  const scroller = props.scrollRef ?? ownScroller;
  useEffect(() => {
    if (before || refused) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [before, refused, scroller]);

  const refusedToQuote = confirmation.obstacle && { title: failure(confirmation.obstacle) };
  const obstacle = sending ? undefined : (props.obstacle ?? refusedToQuote);
  const Confirm = pays ? PayButton : OnlineButton;
  // A failure with no status may have been a lost reply, so it promises nothing.
  const outcome = refusedText ?? (refused?.status ? t('changed.nothingDone') : undefined);
  return (
    <ScreenDialog
      title={title}
      scrollRef={scroller}
      onClose={onClose}
      actions={
        obstacle ? (
          <Button label={t('common.close')} onPress={onClose} />
        ) : (
          <>
            <Confirm {...action} busy={sending} disabled={action.disabled || !ready} />
            {dismiss ?? <NotNow onPress={onClose} />}
          </>
        )
      }
    >
      {obstacle ? (
        <Notice text={t('changed.nothingDone')} {...obstacle} />
      ) : (
        <>
          {refused && (
            <Notice
              danger
              title={failure(refused)}
              text={[refused.card && decline(refused.card, refused.reason), outcome]
                .filter(Boolean)
                .join(' ')}
            />
          )}
          <ConfirmationNotice confirmation={confirmation} />
          <Loaded query={quote}>{children}</Loaded>
        </>
      )}
    </ScreenDialog>
  );
}
