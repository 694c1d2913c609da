import type { ReactNode } from 'react';
import type { ColorRole } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  color?: ColorRole;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, size = 22, color, disabled }: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={{ alignItems: 'center' }}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}
