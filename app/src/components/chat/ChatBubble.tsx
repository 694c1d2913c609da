import type { Speaker } from '@reply-coach/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useCopy } from '../../hooks/useClipboard';
import { spacing } from '../../theme';
import { Bubble } from '../conversation/Bubble';
import { Divider } from '../shared/Divider';
import { IconButton } from '../shared/IconButton';
import { Column } from '../shared/Layout';
import { SampleLabel } from '../shared/SampleLabel';

interface Props {
  speaker: Speaker;
  text: string;
  sample: boolean;
  /** For those who cannot long-press, or would not think to. */
  hasCopyButton?: boolean;
}

/** A message that a long press copies. */
export const ChatBubble = memo(function ChatBubble({
  speaker,
  text,
  sample,
  hasCopyButton,
}: Props): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  return (
    <Column gap="xs">
      <Pressable accessible={false} tabIndex={-1} onLongPress={() => copy(text)}>
        <Bubble speaker={speaker} text={text}>
          {hasCopyButton && (
            <Column style={styles.actions}>
              <Divider />
              <Column style={styles.copy}>
                <IconButton
                  icon="copy"
                  size={16}
                  color="secondary"
                  label={t('common.copy')}
                  onPress={() => copy(text)}
                />
              </Column>
            </Column>
          )}
        </Bubble>
      </Pressable>
      {sample && <SampleLabel />}
    </Column>
  );
});

const styles = StyleSheet.create({
  actions: { marginTop: spacing.m, marginBottom: -10 },
  copy: { alignSelf: 'flex-start', marginLeft: -spacing.m },
});
