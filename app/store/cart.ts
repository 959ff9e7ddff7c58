import type { AddOnTerms } from '@gym-finder/core/contract/catalog';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Choices } from './planChoice';

/** Keyed by the center being bought at, or by the membership being changed. */
type Cart = Record<string, Choices>;

export const cart = createSlice({
  name: 'cart',
  initialState: {} as Cart,
  reducers: {
    chose(state, { payload: { key, ...choices } }: PayloadAction<Choices & { key: string }>) {
      state[key] = { ...state[key], lost: undefined, ...choices };
    },
    /** `initial` are the add-ons that are on before the member has touched any. */
    toggledAddOn(
      state,
      { payload }: PayloadAction<{ key: string; addOn: AddOnTerms; initial?: AddOnTerms[] }>,
    ) {
      const { key, addOn, initial = [] } = payload;
      const before = state[key]?.addOns ?? initial;
      const others = before.filter(({ id }) => id !== addOn.id);
      const addOns = others.length < before.length ? others : [...before, addOn];
      state[key] = { ...state[key], lost: undefined, addOns };
    },
    choicesDropped(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
    cartEmptied: () => ({}),
  },
});

export const { chose, toggledAddOn, choicesDropped, cartEmptied } = cart.actions;
