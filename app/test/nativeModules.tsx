// Only what needs a phone is replaced. Tests steer these through `jest.mocked`.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

jest.mock('expo/fetch', () => ({ fetch: globalThis.fetch }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true],
  isLoaded: () => true,
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-linking', () => ({
  getLinkingURL: () => null,
  addEventListener: jest.fn(() => ({ remove() {} })),
  openSettings: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-apple-authentication', () => {
  const { Button, Platform } = require('react-native');
  return {
    ...jest.requireActual('expo-apple-authentication'),
    isAvailableAsync: async () => Platform.OS === 'ios',
    signInAsync: jest.fn(),
    AppleAuthenticationButton: ({ onPress }: any) => <Button title="Sign in with Apple" onPress={onPress} />,
  };
});
