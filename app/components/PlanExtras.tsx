import type { AddOn } from '@gym-finder/core/contract/catalog';
import type { Day } from '@gym-finder/core/contract/common';
import { plusDays } from '@gym-finder/core/rules/calendar';
import { MAX_START_DAYS_AHEAD } from '@gym-finder/core/rules/term';
import { memo, type ReactNode } from 'react';
import { useToday } from '../store/hooks';
import type { PlanChoice } from '../utils/planChoice';
import { useWording } from '../utils/wording';
import { Chip, ChipRow } from './Chip';
import { DateField } from './DateField';
import { OptionBox } from './OptionBox';
import { Section } from './Section';

export const StartDateSection = memo(function StartDateSection({
  value,
  onChange,
}: {
  value: Day;
  onChange(day: Day): void;
}): ReactNode {
  const { t, day } = useWording();
  const today = useToday();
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
});

interface AddOnProps {
  offered: readonly AddOn[];
  choice: PlanChoice;
  onChange(addOnIds: string[]): void;
}

/** Each add-on with what it costs for the chosen plan's whole term. */
export function AddOnSection({
  offered,
  choice: { plan, addOns },
  onChange,
}: AddOnProps): ReactNode {
  const { t, won, name } = useWording();
  if (offered.length === 0) return null;
  const chosenIds = addOns.map(({ id }) => id);
  return (
    <Section title={t('picker.addOns')}>
      {offered.map(({ id, name: published, monthlyPriceKrw }) => {
        const chosen = chosenIds.includes(id);
        return (
          <OptionBox
            key={id}
            role="checkbox"
            title={name(published)}
            value={`+${won(monthlyPriceKrw * plan.months)}`}
            subtitle={
              plan.type === 'monthly'
                ? t('picker.everyMonth')
                : t('picker.forTerm', { amount: won(monthlyPriceKrw), count: plan.months })
            }
            chosen={chosen}
            onPress={() =>
              onChange(chosen ? chosenIds.filter((other) => other !== id) : [...chosenIds, id])
            }
          />
        );
      })}
    </Section>
  );
}
