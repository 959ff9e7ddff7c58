import type { CycleQuote } from '@gym-finder/core/contract/quotes';
import type { ReactNode } from 'react';
import { useWording } from '../../store/hooks/useWording';
import { droppedSentence } from '../../utils/text/timelineWords';
import { AmountLines } from '../ui/AmountLines';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';

interface Props {
  charge: Pick<CycleQuote, 'items' | 'droppedAddOns'>;
  /** Beside the total. */
  label: string;
}

/** A subscription's next charge, line by line, and what it leaves out. */
export function CycleLines({ charge, label }: Props): ReactNode {
  const dropped = droppedSentence(useWording(), charge.droppedAddOns);
  return (
    <Panel>
      <AmountLines items={charge.items} totalLabel={label} />
      {dropped && <AppText variant="caption">{dropped}</AppText>}
    </Panel>
  );
}
