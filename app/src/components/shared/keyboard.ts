import { useKeyboardState } from 'react-native-keyboard-controller';

export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

export function useIsKeyboardOpen(): boolean {
  return useKeyboardState((keyboard) => keyboard.isVisible);
}
