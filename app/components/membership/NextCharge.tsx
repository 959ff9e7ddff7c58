import type { Membership } from '@gym-finder/core/contract/memberships';
import type { ReactNode } from 'react';
import { useWording } from '../../store/hooks/useWording';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { CycleLines } from './CycleLines';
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
  return (
    <Section title={t('detail.nextCharge')}>
      <CycleLines charge={nextCharge} label={words.weekdayAndDay(nextCharge.date)} />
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
