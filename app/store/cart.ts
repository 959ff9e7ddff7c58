import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Choices } from '../utils/planChoice';

/** Keyed by the center being bought at, or by the membership being changed. */
type Cart = Record<string, Choices>;

export const cart = createSlice({
  name: 'cart',
  initialState: {} as Cart,
  reducers: {
    chose(state, { payload: { key, ...choices } }: PayloadAction<Choices & { key: string }>) {
      state[key] = { ...state[key], ...choices };
    },
    /** `initialIds` are the add-ons that are on before the member has touched any. */
    toggledAddOn(
      state,
      { payload }: PayloadAction<{ key: string; id: string; initialIds?: string[] }>,
    ) {
      const { key, id, initialIds = [] } = payload;
      const before = state[key]?.addOnIds ?? initialIds;
      const addOnIds = before.includes(id)
        ? before.filter((other) => other !== id)
        : [...before, id];
      state[key] = { ...state[key], addOnIds };
    },
    cartEmptied: () => ({}),
  },
});

export const { chose, toggledAddOn, cartEmptied } = cart.actions;
