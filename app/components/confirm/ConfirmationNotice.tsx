import type { ReactNode } from 'react';
import type { Confirmation } from '../../store/hooks/useConfirmation';
import { useWording } from '../../store/hooks/useWording';
import { quoteChanges } from '../../utils/text/quoteChanges';
import { Notice } from '../ui/Notice';
import { OldAndNew } from './OldAndNew';

/** What has changed in a quote since the member saw it. */
export function ConfirmationNotice({ confirmation }: { confirmation: Confirmation }): ReactNode {
  const words = useWording();
  const { t } = words;
  const { before, quote } = confirmation;
  if (!before || !quote.data) return null;
  return (
    <Notice danger icon="swap-horizontal" title={t('changed.title')} text={t('changed.text')}>
      {quoteChanges(words, before, quote.data).map((change) => (
        <OldAndNew key={change.label} {...change} />
      ))}
    </Notice>
  );
}
