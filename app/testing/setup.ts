import AsyncStorage from '@react-native-async-storage/async-storage';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('@bugsnag/expo', () => ({ isStarted: () => false }));
jest.mock('expo-crypto', () => ({
  getRandomValues: (array) => crypto.getRandomValues(array),
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

// Polling, cache expiry and repeated payments all run on timers, which must not outlive a test.
beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

// The phone's notification centre: `phone.scheduled` holds what it would show later.
jest.mock('expo-notifications', () => {
  const phone = { granted: true, scheduled: [] as unknown[], tapped: null };
  const permission = async () => ({ granted: phone.granted });
  return {
    phone,
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: () => {},
    setNotificationChannelAsync: async () => null,
    getPermissionsAsync: permission,
    requestPermissionsAsync: jest.fn(permission),
    scheduleNotificationAsync: async (request) => String(phone.scheduled.push(request)),
    cancelAllScheduledNotificationsAsync: async () => void (phone.scheduled = []),
    dismissAllNotificationsAsync: async () => {},
    useLastNotificationResponse: () => phone.tapped,
    clearLastNotificationResponse: () => void (phone.tapped = null),
  };
});

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-maps', () => {
  const { Component, createElement } = jest.requireActual('react');
  class MapView extends Component {
    animateToRegion = jest.fn();
    render = () => createElement('MapView', this.props);
  }
  return { __esModule: true, default: MapView, Marker: 'Marker' };
});
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn(async () => true) }));
jest.mock('expo-location', () => jest.requireActual('./sensors').location);
jest.mock('expo-camera', () => jest.requireActual('./sensors').camera);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
