import type { AddOn, Plan } from '@gym-finder/core/contract/catalog';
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

interface AddOnOptionProps {
  addOn: AddOn;
  plan: Plan;
  chosen: boolean;
  onToggle(addOnId: string): void;
}

const AddOnOption = memo(function AddOnOption(props: AddOnOptionProps): ReactNode {
  const { addOn, plan, chosen, onToggle } = props;
  const { t, won, name } = useWording();
  return (
    <OptionBox
      role="checkbox"
      title={name(addOn.name)}
      value={`+${won(addOn.monthlyPriceKrw * plan.months)}`}
      subtitle={
        plan.type === 'monthly'
          ? t('picker.everyMonth')
          : t('picker.forTerm', { amount: won(addOn.monthlyPriceKrw), count: plan.months })
      }
      chosen={chosen}
      onPress={() => onToggle(addOn.id)}
    />
  );
});

interface AddOnProps {
  offered: readonly AddOn[];
  choice: PlanChoice;
  onToggle(addOnId: string): void;
}

/** Each add-on with what it costs for the chosen plan's whole term. */
export function AddOnSection({ offered, choice, onToggle }: AddOnProps): ReactNode {
  const { t } = useWording();
  if (offered.length === 0) return null;
  return (
    <Section title={t('picker.addOns')}>
      {offered.map((addOn) => (
        <AddOnOption
          key={addOn.id}
          addOn={addOn}
          plan={choice.plan}
          chosen={choice.addOns.includes(addOn)}
          onToggle={onToggle}
        />
      ))}
    </Section>
  );
}
