import type { ReactNode } from 'react';
import { View } from 'react-native';
import { spacing, themedStyles } from '../../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string;
}

export function Checkbox({ label, value, onChange, error }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <Touchable role="checkbox" aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
        <View style={[styles.box, value && styles.checked]}>
          {value && <Icon name="check" size={16} color="onFill" />}
        </View>
        <AppText>{label}</AppText>
      </Touchable>
      <FieldError error={error} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: spacing.m },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));
