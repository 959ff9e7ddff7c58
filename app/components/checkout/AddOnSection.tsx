import type { AddOn, Plan } from '@gym-finder/core/contract/catalog';
import { createContext, memo, type ReactNode, use, useDeferredValue } from 'react';
import { useWording } from '../../store/hooks/useWording';
import type { PlanChoice } from '../../utils/planChoice';
import { OptionBox } from '../ui/OptionBox';
import { Section } from '../ui/Section';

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

interface Props {
  offered: readonly AddOn[];
  choice: PlanChoice;
  onToggle(addOnId: string): void;
}

/** Each add-on with what it costs for the chosen plan's whole term. */
export function AddOnSection({ offered, choice, onToggle }: Props): ReactNode {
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
