import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { elevation, radius, sizes, spacing, themedStyles } from '../../theme';
import { AppText } from './AppText';
import { Entrance } from './Entrance';

const BASE_MS = 1500;
const READING_MS_PER_CHARACTER = 50;

interface Props {
  message: { text: string } | null;
  onExpire: () => void;
}

export function Toast({ message, onExpire }: Props): ReactNode {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + sizes.tabBar + spacing.xl;

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(onExpire, BASE_MS + message.text.length * READING_MS_PER_CHARACTER);
    return () => clearTimeout(timer);
  }, [message, onExpire]);

  return (
    <View role="status" style={[styles.dock, { bottom }]}>
      {message && (
        <Entrance style={styles.toast}>
          <AppText variant="strong" color="page" isCentred>
            {message.text}
          </AppText>
        </Entrance>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: {
    position: 'absolute',
    left: spacing.l,
    right: spacing.l,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...elevation.high,
    paddingHorizontal: spacing.l,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.toastFill,
  },
}));
