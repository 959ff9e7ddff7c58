import type { AddOn, Plan } from '@gym-finder/core/contract/catalog';
import type { ReactNode } from 'react';
import { useWording } from '../../store/hooks/useWording';
import type { Offer } from '../../store/planChoice';
import { addOnPlace } from '../../utils/text/places';
import { Subtitle } from '../ui/AppText';
import { OptionBox } from '../ui/OptionBox';
import { Section } from '../ui/Section';

interface OptionProps extends Pick<Plan, 'type' | 'months'> {
  addOn: AddOn;
  centerName: string;
  chosen: boolean;
  onToggle(addOn: AddOn): void;
}

function AddOnOption({
  addOn,
  centerName,
  type,
  months,
  chosen,
  onToggle,
}: OptionProps): ReactNode {
  const words = useWording();
  const { t, won, name } = words;
  return (
    <OptionBox
      role="checkbox"
      title={name(addOn.name)}
      value={`+${won(addOn.monthlyPriceKrw * months)}`}
      subtitle={
        type === 'monthly'
          ? t('picker.everyMonth')
          : t('picker.forTerm', { amount: won(addOn.monthlyPriceKrw), count: months })
      }
      chosen={chosen}
      onPress={() => onToggle(addOn)}
    >
      <Subtitle text={addOnPlace(words, addOn, centerName)} />
    </OptionBox>
  );
}

interface Props {
  offer: Offer;
  plan: Plan;
  chosen: readonly AddOn[];
  onToggle(addOn: AddOn): void;
}

/** Each add-on with what it costs for the chosen plan's whole term, and where it is good. */
export function AddOnSection({ offer, plan, chosen, onToggle }: Props): ReactNode {
  const { t } = useWording();
  if (offer.addOns.length === 0) return null;
  return (
    <Section title={t('picker.addOns')}>
      {offer.addOns.map((addOn) => (
        <AddOnOption
          key={addOn.id}
          addOn={addOn}
          centerName={offer.center.name}
          type={plan.type}
          months={plan.months}
          chosen={chosen.includes(addOn)}
          onToggle={onToggle}
        />
      ))}
    </Section>
  );
}
