import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppearanceProvider } from '../../context/AppearanceContext';
import { LanguageProvider } from '../../context/LanguageContext';
import { useHealthQuery } from '../../store/catalogApi';
import type { AppStore } from '../../store/store';

const DATE_CHECK_MS = 60_000;

/** Follows the server's date, so that an open app turns over at Seoul's midnight. */
function ServerDate(): null {
  useHealthQuery(undefined, { pollingInterval: DATE_CHECK_MS, skipPollingIfUnfocused: true });
  return null;
}

export function Providers({
  store,
  children,
}: {
  store: AppStore;
  children: ReactNode;
}): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Provider store={store}>
            <ServerDate />
            <AppearanceProvider>
              <LanguageProvider>{children}</LanguageProvider>
            </AppearanceProvider>
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
