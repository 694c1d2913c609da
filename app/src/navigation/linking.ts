import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { RootStackParamList } from '../types/navigation';

/** Gives each screen an address in the browser, so that Back and Reload work. The API has the root. */
export const linking: LinkingOptions<RootStackParamList> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    path: 'app',
    initialRouteName: 'Home',
    screens: {
      Welcome: 'welcome',
      Onboarding: 'onboarding',
      Home: {
        screens: {
          Coach: 'coach',
          Generate: 'generate',
          Analyse: 'analyse',
          Practice: 'practice',
          Profile: 'profile',
        },
      },
      History: 'history',
      HistoryEntry: 'history/:id',
      Memory: 'memory',
      PracticeChat: 'practice/:id',
      Matches: 'matches',
      MatchEditor: { path: 'match/:id?', parse: { pick: (value) => value === 'true' } },
      Paywall: 'premium',
      Reviews: 'reviews',
      Review: 'reviews/:id',
      Settings: 'settings',
      EditProfile: 'settings/answers',
      Privacy: 'privacy',
    },
  },
};
