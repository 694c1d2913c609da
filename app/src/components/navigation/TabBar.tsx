import Ionicons from '@expo/vector-icons/Ionicons';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomClearance';
import { elevation, radius, sizes, spacing, themedStyles, useColors } from '../../theme';
import type { MainTabParamList } from '../../types/navigation';
import { AppText } from '../shared/AppText';
import { useIsKeyboardOpen } from '../shared/keyboard';
import { Touchable } from '../shared/Touchable';

const ICONS = {
  Coach: 'chatbubbles-outline',
  Generate: 'sparkles-outline',
  Analyse: 'pulse-outline',
  Practice: 'barbell-outline',
  Profile: 'person-circle-outline',
} as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const bottom = useBottomInset();
  if (useIsKeyboardOpen()) return null;

  return (
    <>
      <View style={[styles.ground, { height: bottom + sizes.tabBar / 2 }]} />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof MainTabParamList;
          const isActive = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Ionicons
                aria-hidden
                name={ICONS[name]}
                size={26}
                color={colors[isActive ? 'accent' : 'secondary']}
              />
              <AppText variant="tabLabel" color={isActive ? 'text' : 'secondary'} maxFontSizeMultiplier={1.2}>
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  // Hides the sliver of content that would scroll out beneath the bar.
  ground: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.page },
  bar: {
    ...elevation.tabBar,
    position: 'absolute',
    left: spacing.l,
    right: spacing.l,
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tabBar,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs, borderRadius: radius.card },
}));
