import type { AddOn, Plan } from '@gym-finder/core/contract/catalog';
import type { Day } from '@gym-finder/core/contract/common';
import { plusDays } from '@gym-finder/core/rules/calendar';
import { MAX_START_DAYS_AHEAD } from '@gym-finder/core/rules/billing/term';
import { createContext, memo, type ReactNode, use, useDeferredValue } from 'react';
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

/** Read by the two prices alone, so that a change of plan does not draw whole rows again. */
const TermContext = createContext<Pick<Plan, 'type' | 'months'>>({ type: 'monthly', months: 1 });

function TermPrice({ addOn }: { addOn: AddOn }): ReactNode {
  return `+${useWording().won(addOn.monthlyPriceKrw * use(TermContext).months)}`;
}

function TermNote({ addOn }: { addOn: AddOn }): ReactNode {
  const { t, won } = useWording();
  const { type, months } = use(TermContext);
  return type === 'monthly'
    ? t('picker.everyMonth')
    : t('picker.forTerm', { amount: won(addOn.monthlyPriceKrw), count: months });
}

interface AddOnOptionProps {
  addOn: AddOn;
  chosen: boolean;
  onToggle(addOnId: string): void;
}

const AddOnOption = memo(function AddOnOption(props: AddOnOptionProps): ReactNode {
  const { addOn, chosen, onToggle } = props;
  const { name } = useWording();
  return (
    <OptionBox
      role="checkbox"
      title={name(addOn.name)}
      value={<TermPrice addOn={addOn} />}
      subtitle={<TermNote addOn={addOn} />}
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
  // The new total is drawn first, and these prices straight after it.
  const term = useDeferredValue(choice.plan);
  if (offered.length === 0) return null;
  return (
    <Section title={t('picker.addOns')}>
      <TermContext value={term}>
        {offered.map((addOn) => (
          <AddOnOption
            key={addOn.id}
            addOn={addOn}
            chosen={choice.addOns.includes(addOn)}
            onToggle={onToggle}
          />
        ))}
      </TermContext>
    </Section>
  );
}
