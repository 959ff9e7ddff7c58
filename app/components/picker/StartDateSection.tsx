import type { Day } from '@gym-finder/core/contract/common';
import { MAX_START_DAYS_AHEAD } from '@gym-finder/core/rules/billing/term';
import { plusDays } from '@gym-finder/core/rules/calendar';
import type { ReactNode } from 'react';
import { useToday } from '../../store/hooks/state';
import { useWording } from '../../store/hooks/useWording';
import type { Choices } from '../../store/planChoice';
import { Chip, ChipRow } from '../ui/Chip';
import { DateField } from '../ui/DateField';
import { Section } from '../ui/Section';

export function StartDateSection({
  value,
  choose,
}: {
  value: Day;
  choose(choices: Choices): void;
}): ReactNode {
  const { t, day } = useWording();
  const today = useToday();
  const onChange = (startDate: Day): void => choose({ startDate });
  const latest = plusDays(today, MAX_START_DAYS_AHEAD);
  const shortcuts = [
    { label: t('common.today'), date: today },
    { label: t('picker.tomorrow'), date: plusDays(today, 1) },
  ];
  return (
    <Section title={t('picker.when')}>
      <ChipRow>
        {shortcuts.map(({ label, date }) => (
          <Chip key={date} label={label} chosen={date === value} onPress={() => onChange(date)} />
        ))}
      </ChipRow>
      <DateField
        label={t('picker.startDate')}
        hint={t('picker.startRange', { date: day(latest) })}
        value={value}
        min={today}
        max={latest}
        onChange={onChange}
      />
    </Section>
  );
}
