import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Providers } from './components/frame/Providers';
import { usePalette } from './context/AppearanceContext';
import { Navigator } from './Navigator';
import { restore, watchDevice } from './store/launch';
import { createStore } from './store/store';
import { startCrashReports } from './utils/crashReports';
import { MAX_WIDTH } from './utils/look';

startCrashReports();
void SplashScreen.preventAutoHideAsync();

const store = createStore();
const restored = restore(store);

function Page(): ReactNode {
  const { page, scheme } = usePalette();
  return (
    <View role="main" style={[styles.page, { backgroundColor: page }]} onLayout={SplashScreen.hide}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={styles.column}>
        <Navigator />
      </View>
    </View>
  );
}

export function App(): ReactNode {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void restored.finally(() => setReady(true));
    return watchDevice(store);
  }, []);
  return (
    ready && (
      <Providers store={store}>
        <Page />
      </Providers>
    )
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_WIDTH },
});
