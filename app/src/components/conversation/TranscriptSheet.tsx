import type { Turn } from '@reply-coach/core';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';
import { spacing, themedStyles } from '../../theme';
import { Sheet } from '../shared/Sheet';
import { Bubble } from './Bubble';

/** Leaves the messages that led up to the cited one in sight. */
const CONTEXT_ABOVE = 160;

interface Props {
  turns: Turn[];
  cited: number | null;
  onClose: () => void;
}

/** The whole chat, opened at the cited message. */
export function TranscriptSheet({ turns, cited, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const scroll = useRef<ScrollView>(null);
  const reveal = ({ nativeEvent }: LayoutChangeEvent): void =>
    scroll.current?.scrollTo({ y: nativeEvent.layout.y - CONTEXT_ABOVE, animated: false });

  return (
    <Sheet isFlush title={t('conversation.whole')} onClose={onClose} scrollRef={scroll}>
      {turns.map(({ speaker, text }, index) => (
        <View
          key={index}
          accessible
          role="group"
          aria-label={t(`conversation.said.${speaker}`, { text })}
          style={[styles.row, index === cited && styles.cited]}
          {...(index === cited && { onLayout: reveal, testID: 'cited-turn' })}
        >
          <Bubble isInset speaker={speaker} text={text} />
        </View>
      ))}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    paddingLeft: spacing.m,
    paddingRight: spacing.l,
    paddingVertical: spacing.xs,
    borderLeftWidth: 4,
    borderColor: 'transparent',
  },
  cited: { paddingVertical: spacing.m, borderColor: colors.accentFill, backgroundColor: colors.accentTint },
}));
