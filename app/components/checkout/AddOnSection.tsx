import type { AddOn, Plan } from '@gym-finder/core/contract/catalog';
import { type ReactNode, useDeferredValue } from 'react';
import { useWording } from '../../store/hooks/useWording';
import type { PlanChoice } from '../../utils/planChoice';
import { OptionBox } from '../ui/OptionBox';
import { Section } from '../ui/Section';

interface OptionProps {
  addOn: AddOn;
  plan: Plan;
  chosen: boolean;
  onToggle(addOnId: string): void;
}

function AddOnOption({ addOn, plan, chosen, onToggle }: OptionProps): ReactNode {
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
}

interface Props {
  offered: readonly AddOn[];
  choice: PlanChoice;
  onToggle(addOnId: string): void;
}

/** Each add-on with what it costs for the chosen plan's whole term. */
export function AddOnSection({ offered, choice, onToggle }: Props): ReactNode {
  const { t } = useWording();
  // The new total is drawn first, and these prices straight after it.
  const plan = useDeferredValue(choice.plan);
  if (offered.length === 0) return null;
  return (
    <Section title={t('picker.addOns')}>
      {offered.map((addOn) => (
        <AddOnOption
          key={addOn.id}
          addOn={addOn}
          plan={plan}
          chosen={choice.addOns.includes(addOn)}
          onToggle={onToggle}
        />
      ))}
    </Section>
  );
}
