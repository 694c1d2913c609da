import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useIsRestoring } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/shared/Button';
import { Screen } from '../components/shared/Screen';
import { Unloaded } from '../components/shared/Unloaded';
import { useIsSignedIn } from '../contexts/auth/AuthProvider';
import { useProfile, useSignOut } from '../hooks/useAccount';
import EditProfileScreen from '../screens/EditProfile/EditProfileScreen';
import HistoryScreen from '../screens/History/HistoryScreen';
import HistoryEntryScreen from '../screens/HistoryEntry/HistoryEntryScreen';
import MatchEditorScreen from '../screens/MatchEditor/MatchEditorScreen';
import MatchesScreen from '../screens/Matches/MatchesScreen';
import MemoryScreen from '../screens/Memory/MemoryScreen';
import OnboardingScreen from '../screens/Onboarding/OnboardingScreen';
import PaywallScreen from '../screens/Paywall/PaywallScreen';
import PracticeChatScreen from '../screens/PracticeChat/PracticeChatScreen';
import PrivacyScreen from '../screens/Privacy/PrivacyScreen';
import ReviewScreen from '../screens/Review/ReviewScreen';
import ReviewsScreen from '../screens/Review/ReviewsScreen';
import SettingsScreen from '../screens/Settings/SettingsScreen';
import WelcomeScreen from '../screens/Welcome/WelcomeScreen';
import { useColors, useScheme } from '../theme';
import type { RootStackParamList } from '../types/navigation';
import { linking } from './linking';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

function RootStack({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: useColors().page } };
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
    </NavigationContainer>
  );
}

function AppStack(): ReactNode {
  const { t } = useTranslation();
  const { data: profile, error, refetch } = useProfile();
  const signOut = useSignOut();

  if (profile === undefined) {
    return (
      <Screen>
        <Unloaded error={error} onRetry={refetch}>
          <Button kind="plain" label={t('settings.signOut')} onPress={signOut} />
        </Unloaded>
      </Screen>
    );
  }
  if (profile === null) {
    return (
      <RootStack key="onboarding">
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      </RootStack>
    );
  }
  return (
    <RootStack>
      <Stack.Screen name="Home" component={MainTabs} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="HistoryEntry" component={HistoryEntryScreen} />
      <Stack.Screen name="Memory" component={MemoryScreen} />
      <Stack.Screen name="PracticeChat" component={PracticeChatScreen} />
      <Stack.Screen name="Matches" component={MatchesScreen} />
      <Stack.Screen name="MatchEditor" component={MatchEditorScreen} />
      <Stack.Screen name="Reviews" component={ReviewsScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} options={{ animation: 'slide_from_bottom' }} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </RootStack>
  );
}

export function RootNavigator({ onReady }: { onReady: () => void }): ReactNode {
  const isSignedIn = useIsSignedIn();
  const isRestoring = useIsRestoring();
  useEffect(() => {
    if (!isRestoring) onReady();
  }, [isRestoring, onReady]);

  if (isRestoring) return null;
  if (isSignedIn) return <AppStack />;
  return (
    <RootStack>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
    </RootStack>
  );
}
