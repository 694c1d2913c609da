// A browser makes room for its own keyboard.
export { Fragment as KeyboardProvider } from 'react';
export { View as KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView } from 'react-native';

export function useIsKeyboardOpen(): boolean {
  return false;
}
