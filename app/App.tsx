import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppFrame } from './src/components/shared/AppFrame';
import { KeyboardProvider } from './src/components/shared/keyboard';
import { AuthProvider } from './src/contexts/auth/AuthProvider';
import { FeedbackProvider } from './src/contexts/feedback/FeedbackProvider';
import './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';

void SplashScreen.preventAutoHideAsync();

export default function App(): ReactNode {
  const [fontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    ...Feather.font,
  });
  if (!fontsLoaded && !fontError) return null;

  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <AppFrame>
          <AuthProvider>
            <FeedbackProvider>
              <RootNavigator onReady={SplashScreen.hide} />
            </FeedbackProvider>
          </AuthProvider>
        </AppFrame>
        <StatusBar style="auto" />
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
