import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, spacing, themedStyles } from '../../theme';
import { Row } from '../shared/Layout';

const DOT_OPACITIES = [1, 0.7, 0.4];

export function TypingBubble({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row accessible role="progressbar" aria-label={t('chat.typing', { name })} gap="xs" style={styles.bubble}>
      {DOT_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.dot, { opacity }]} />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: {
    alignSelf: 'flex-start',
    padding: spacing.l,
    borderRadius: radius.card,
    borderTopLeftRadius: radius.tail,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.outline },
}));
