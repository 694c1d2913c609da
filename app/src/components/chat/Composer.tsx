import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, Text, TextInput, type TextInputKeyPressEvent, View } from 'react-native';
import type { Outbox } from '../../hooks/useOutbox';
import { radius, spacing, themedStyles, typography, useColors } from '../../theme';
import { FailureNotice } from '../shared/FailureNotice';
import { FieldError } from '../shared/FieldError';
import { IconButton } from '../shared/IconButton';

const MAX_LINES = 5;

interface Props {
  outbox: Outbox;
  placeholder: string;
  /** Something else is being added to the chat, so sending must wait. */
  isHeld?: boolean;
}

export function Composer({ outbox, placeholder, isHeld }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  const { text, excess, sendTyped } = outbox;
  const canSend = outbox.canSend && !isHeld;

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    if (canSend) sendTyped();
  }

  return (
    <>
      <FailureNotice error={outbox.error} onRetry={canSend ? sendTyped : undefined} />
      <FieldError error={excess > 0 ? t('form.overLimit', { count: excess }) : undefined} />
      <View style={[styles.pill, isFocused && styles.focused]}>
        <View style={styles.box}>
          {/* A browser's text box does not grow, so an unseen copy of the text sets the height. */}
          <View aria-hidden style={styles.unseen}>
            <Text numberOfLines={MAX_LINES} style={styles.type}>{`${text}\u200B`}</Text>
          </View>
          <TextInput
            multiline
            aria-label={t('chat.message')}
            placeholder={placeholder}
            placeholderTextColor={colors.placeholder}
            value={text}
            onChangeText={outbox.setText}
            onKeyPress={Platform.OS === 'web' ? sendOnEnter : undefined}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[styles.type, styles.input]}
          />
        </View>
        <IconButton
          icon="send"
          label={t('chat.send')}
          color={canSend ? 'accent' : 'secondary'}
          disabled={!canSend}
          onPress={sendTyped}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  // The border is the focus ring, so the input draws none of its own.
  pill: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: spacing.xxs,
    paddingLeft: spacing.l,
    paddingRight: 6,
    borderRadius: radius.tabBar,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accentFill },
  box: { flex: 1 },
  unseen: { opacity: 0, paddingVertical: 10 },
  type: { ...typography.message, color: colors.text },
  input: {
    ...StyleSheet.absoluteFill,
    paddingHorizontal: 0,
    paddingVertical: 10,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
