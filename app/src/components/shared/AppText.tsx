import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { type ColorRole, type TextVariant, typography, useColors } from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentred?: boolean;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentred,
  level,
  style,
  ...text
}: Props): ReactNode {
  const look = { color: useColors()[color], flexShrink: 1, maxWidth: '100%' } as const;
  return (
    <Text
      {...(level && { role: 'heading', 'aria-level': level })}
      {...text}
      style={[typography[variant], look, isCentred && { textAlign: 'center' }, style]}
    />
  );
}
