import type { NavigatorScreenParams } from '@react-navigation/native';

export type MainTabParamList = {
  Coach: undefined;
  Generate: undefined;
  Analyse: undefined;
  Practice: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Onboarding: undefined;
  Home: NavigatorScreenParams<MainTabParamList> | undefined;
  History: undefined;
  HistoryEntry: { id: string };
  Memory: undefined;
  PracticeChat: { id: string };
  Matches: undefined;
  /** Without an `id` it adds a match, which `pick` also makes the chosen one. */
  MatchEditor: { id?: string; pick?: boolean } | undefined;
  Paywall: { reason: 'limit' | 'locked' } | undefined;
  Reviews: undefined;
  Review: { id: string };
  Settings: undefined;
  EditProfile: undefined;
  Privacy: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation is typed through this namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's interface
    interface RootParamList extends RootStackParamList {}
  }
}
