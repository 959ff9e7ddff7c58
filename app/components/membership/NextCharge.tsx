import type { Membership } from '@gym-finder/core/contract/memberships';
import type { ReactNode } from 'react';
import { useWording } from '../../store/hooks/useWording';
import { droppedSentence } from '../../utils/text/timelineWords';
import { AmountLines } from '../ui/AmountLines';
import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { ReminderSwitch } from './ReminderSwitch';

interface Props {
  membership: Membership;
  onAsk(dialog: 'card'): void;
}

export function NextCharge({ membership, onAsk }: Props): ReactNode {
  const words = useWording();
  const { t } = words;
  const { card, nextCharge } = membership;
  if (!nextCharge) return null;
  const dropped = droppedSentence(words, nextCharge.droppedAddOns);
  return (
    <Section title={t('detail.nextCharge')}>
      <Panel>
        <AmountLines items={nextCharge.items} totalLabel={words.weekdayAndDay(nextCharge.date)} />
        {dropped && <AppText variant="caption">{dropped}</AppText>}
      </Panel>
      <Row
        icon="card-outline"
        title={words.card(card)}
        subtitle={t('detail.changeCard')}
        onPress={() => onAsk('card')}
      />
      <ReminderSwitch />
    </Section>
  );
}
