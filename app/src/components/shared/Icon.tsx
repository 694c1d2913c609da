import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { type ColorRole, useColors } from '../../theme';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Always decorative: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: Props): ReactNode {
  return <Feather aria-hidden name={name} size={size} color={useColors()[color]} />;
}
