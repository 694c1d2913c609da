import type { ReactNode } from 'react';
import { radius, sizes, spacing, themedStyles } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice of several; its parent has the `radiogroup` role. */
export function Chip({ label, isSelected, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText variant="strong" color={isSelected ? 'onFill' : 'text'} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    height: sizes.touch,
    maxWidth: '100%',
    paddingHorizontal: spacing.l,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.pill,
    backgroundColor: colors.muted,
  },
  selected: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));
