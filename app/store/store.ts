import {
  combineSlices,
  configureStore,
  type Reducer,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { BillingService } from '../billing/BillingService';
import { createServerBilling } from '../billing/serverBilling';
import { createHttp } from '../utils/http';
import { withSafeRepeats } from '../utils/safeRepeats';
import { API_URL } from '../utils/settings';
import { api, type Services } from './api';
import { cart } from './cart';
import { watchConnection } from './connection';
import { createEffects } from './effects';
import { withOfflineCache } from './offlineCache';
import { payment } from './payment';
import { session, sessionExpired } from './session';

const slices = combineSlices(api, session, cart, payment);

export type AppState = ReturnType<typeof slices>;
export type AppDispatch = ThunkDispatch<AppState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, AppState, Services, UnknownAction>;
export type AppStore = Omit<Store<AppState>, 'dispatch'> & { dispatch: AppDispatch };

/** However a session ends, the member's choices and payment end with it. */
const reducer: Reducer<AppState> = (state, action) => {
  const next = slices(state, action);
  if (!state?.session.member || next.session.member) return next;
  return { ...next, cart: cart.getInitialState(), payment: payment.getInitialState() };
};

/** `billing` takes the place of the server's, as the local version does in tests. */
export function createStore(billing?: BillingService): AppStore {
  const server = createHttp({
    address: API_URL,
    token: () => store.getState().session.member?.token,
    onSessionOver: () => store.dispatch(sessionExpired()),
  });
  const connection = watchConnection(server, () => store);
  const http = withOfflineCache(
    withSafeRepeats(connection.http),
    connection,
    () => store.getState().session.member?.profile.id,
  );
  const services: Services = { http, billing: billing ?? createServerBilling(http) };
  const store: AppStore = configureStore({
    reducer,
    // Actions carry passwords and card numbers on their way to the server.
    devTools: false,
    middleware: (defaults) =>
      // The two checks would walk thousands of centers on every action.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createEffects(http))
        .concat(api.middleware),
  });
  return store;
}
