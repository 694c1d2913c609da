import { MEDIA_TURN, type Speaker } from '@reply-coach/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, spacing, themedStyles } from '../../theme';
import { AppText } from '../shared/AppText';

interface Props {
  speaker: Speaker;
  text: string;
  /** Cuts the text short after this many lines. */
  lines?: number;
  /** On a card or a sheet, where the match's bubble must be grey to show. */
  isInset?: boolean;
  /** When a parent places it and limits its width. */
  isPlaced?: boolean;
}

/** One message: the user's in violet on the right, anyone else's on the left. */
export function Bubble({
  speaker,
  text,
  lines,
  isInset,
  isPlaced,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMine = speaker === 'me';
  return (
    <View
      style={[
        styles.bubble,
        styles[speaker],
        !isMine && isInset && styles.inset,
        !isPlaced && styles.limited,
      ]}
    >
      <AppText color={isMine ? 'onFill' : 'text'} numberOfLines={lines}>
        {text === MEDIA_TURN ? t('conversation.media') : text}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.l,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  limited: { maxWidth: '85%' },
  me: {
    alignSelf: 'flex-end',
    borderTopRightRadius: radius.tail,
    borderColor: colors.accentFill,
    backgroundColor: colors.accentFill,
  },
  them: {
    alignSelf: 'flex-start',
    borderTopLeftRadius: radius.tail,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  inset: { backgroundColor: colors.muted },
}));
