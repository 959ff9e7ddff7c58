import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useAppSelector } from '../../store/hooks/state';
import type { Picking } from '../../store/hooks/useOffer';
import { useChoose } from '../../store/hooks/usePlanChoice';
import { useWording } from '../../store/hooks/useWording';
import type { Picks, PlanChoice } from '../../store/planChoice';
import { Notice } from '../ui/Notice';

interface Props {
  picking: Picking;
  choice: PlanChoice & { lost?: Picks };
}

/** Tells of picks that cannot be had, and takes them out of the cart so that they never return. */
export function LostChoices({ picking, choice }: Props): ReactNode {
  const { t, plan, name, day } = useWording();
  const { choose } = useChoose(picking);
  const lost = useAppSelector((state) => state.cart[picking.cartKey]?.lost);
  // Checkout, on top, buys what was on screen, and tells of such losses itself.
  const focused = useIsFocused();
  useEffect(() => {
    if (choice.lost && focused) choose(choice);
  }, [choice, focused, choose]);

  if (!lost) return null;
  const sentences = [
    lost.plan && t('picker.lost.plan', { wanted: plan(lost.plan), plan: plan(choice.plan) }),
    lost.addOns &&
      t('picker.lost.addOns', { names: lost.addOns.map((it) => name(it.name)).join(', ') }),
    lost.startDate && t('picker.lost.start', { date: day(lost.startDate) }),
  ];
  return <Notice title={t('picker.lost.title')} text={sentences.filter(Boolean).join(' ')} />;
}
