import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { TabBar } from '../components/navigation/TabBar';
import { useCoachMessages, useMemory } from '../hooks/useCoach';
import { useDraft } from '../hooks/useDraft';
import { useHistory } from '../hooks/useHistory';
import { useMatches } from '../hooks/useMatches';
import { usePracticeChats, usePracticeMessages } from '../hooks/usePractice';
import AnalyseScreen from '../screens/Analyse/AnalyseScreen';
import CoachScreen from '../screens/Coach/CoachScreen';
import GenerateScreen from '../screens/Generate/GenerateScreen';
import PracticeScreen from '../screens/Practice/PracticeScreen';
import ProfileOptimizerScreen from '../screens/ProfileOptimizer/ProfileOptimizerScreen';
import type { MainTabParamList } from '../types/navigation';

// On by default only on phones. Without it, a browser's Tab key wanders into the tabs behind.
if (Platform.OS === 'web') enableScreens();

const Tabs = createBottomTabNavigator<MainTabParamList>();

const renderTabBar = (props: BottomTabBarProps): ReactNode => <TabBar {...props} />;

/** Older practice chats are kept once they have been opened. */
const PRACTICE_CHATS_COPIED = 5;

function PracticeCopy({ id }: { id: string }): null {
  usePracticeMessages(id);
  return null;
}

/** Loads the lists that must read offline even if the user has not opened them yet. */
function OfflineCopies(): ReactNode {
  useHistory();
  useMatches();
  useMemory();
  useCoachMessages();
  const chats = usePracticeChats().items?.slice(0, PRACTICE_CHATS_COPIED);
  return chats?.map(({ id }) => <PracticeCopy key={id} id={id} />);
}

export function MainTabs(): ReactNode {
  const [lastTab, setLastTab] = useDraft<keyof MainTabParamList>('lastTab', 'Coach');
  const [firstTab] = useState(lastTab);
  return (
    <>
      <OfflineCopies />
      <Tabs.Navigator
        initialRouteName={firstTab}
        backBehavior="history"
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false }}
        screenListeners={({ route }) => ({ focus: () => setLastTab(route.name) })}
      >
        <Tabs.Screen name="Coach" component={CoachScreen} />
        <Tabs.Screen name="Generate" component={GenerateScreen} />
        <Tabs.Screen name="Analyse" component={AnalyseScreen} />
        <Tabs.Screen name="Practice" component={PracticeScreen} />
        <Tabs.Screen name="Profile" component={ProfileOptimizerScreen} />
      </Tabs.Navigator>
    </>
  );
}
