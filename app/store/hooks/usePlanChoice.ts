import type { AddOn, Center } from '@gym-finder/core/contract/catalog';
import { chose, toggledAddOn } from '../cart';
import { type Choices, picksOf, resolveChoice } from '../planChoice';
import { useAppDispatch, useAppSelector, useToday } from './state';
import type { Picking } from './useOffer';

const NO_CENTERS: Center[] = [];

/** What is selected in Plan Picker. Whatever calls this is drawn again at every tap. */
export function usePlanChoice({
  cartKey,
  offer,
  changing,
}: Picking): ReturnType<typeof resolveChoice> {
  const choices = useAppSelector((state) => state.cart[cartKey]);
  return resolveChoice(offer, { ...(changing && picksOf(changing)), ...choices }, useToday());
}

export function useOtherCenters({ cartKey }: Picking): Center[] {
  return useAppSelector((state) => state.cart[cartKey]?.alsoAt ?? NO_CENTERS);
}

export function useChoose({ cartKey: key, changing }: Picking): {
  choose(choices: Choices): void;
  toggleAddOn(addOn: AddOn): void;
} {
  const dispatch = useAppDispatch();
  return {
    choose: (choices) => void dispatch(chose({ key, ...choices })),
    toggleAddOn: (addOn) =>
      void dispatch(toggledAddOn({ key, addOn, initial: changing && picksOf(changing).addOns })),
  };
}
