import { cleanText, countCharacters } from '@reply-coach/core';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, type TextInputProps, useWindowDimensions } from 'react-native';
import { sizes, spacing, themedStyles, typography, useColors } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { FieldError } from './FieldError';
import { Row } from './Layout';

interface Props extends Omit<TextInputProps, 'onChange' | 'onChangeText' | 'maxLength' | 'style'> {
  label: string;
  value: string;
  onChange: (text: string) => void;
  error?: string;
  /** Shows a live count. Longer text is kept and flagged, never cut. */
  limit?: number;
  /** More than one makes it a long-text field of that height, which can grow to twice as much. */
  lines?: number;
  /** For a field inside another surface, such as a sheet. */
  isInset?: boolean;
}

/** A card with a label over a borderless input; children go beneath, as its actions. */
export function FormField(props: PropsWithChildren<Props>): ReactNode {
  const { label, value, onChange, error, limit, lines = 1, isInset, children, ...input } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const screen = useWindowDimensions();
  const [isFocused, setFocused] = useState(false);

  const length = limit ? countCharacters(cleanText(value)) : 0;
  const excess = limit ? length - limit : 0;
  const problem = excess > 0 ? t('form.overLimit', { count: excess }) : error;
  const border = problem ? colors.error : isFocused ? colors.accentFill : 'transparent';
  const minHeight = lines * typography.message.lineHeight;
  // Any taller, and a paste would push the form's button off a short screen.
  const maxHeight = Math.max(minHeight, Math.min(2 * minHeight, screen.height / 3));

  return (
    <Card style={[styles.card, isInset && styles.inset, { borderColor: border }]}>
      <Row spreads>
        <AppText variant="label">{label}</AppText>
        {limit && (lines > 1 || length > limit * 0.8) && (
          <AppText variant="caption" color={excess > 0 ? 'error' : 'secondary'} style={styles.count}>
            {t('form.count', { length, limit })}
          </AppText>
        )}
      </Row>
      <TextInput
        aria-label={label}
        multiline={lines > 1}
        placeholderTextColor={colors.placeholder}
        {...input}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, lines > 1 && [styles.longInput, { minHeight, maxHeight }]]}
      />
      <FieldError error={problem} />
      {children}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  // The border is the focus ring, so the input draws none of its own.
  card: { gap: 0, borderWidth: 1.5, paddingHorizontal: 14.5, paddingTop: 13, paddingBottom: spacing.xs },
  inset: { backgroundColor: colors.muted },
  count: { flexShrink: 0 },
  input: {
    fontFamily: typography.message.fontFamily,
    fontSize: typography.message.fontSize,
    minHeight: sizes.touch,
    paddingHorizontal: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  longInput: {
    lineHeight: typography.message.lineHeight,
    paddingVertical: 0,
    marginVertical: spacing.s,
    textAlignVertical: 'top',
    // Grows with its text, as it does by itself on a phone.
    ...Platform.select({ web: { fieldSizing: 'content' } as object }),
  },
}));
