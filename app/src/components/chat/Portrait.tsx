import type { ReactNode } from 'react';
import { View } from 'react-native';
import { elevation, radius, spacing, themedStyles } from '../../theme';
import { Avatar } from '../shared/Avatar';

/** The large ringed avatar that opens an empty chat. */
export function Portrait({ name }: { name: string }): ReactNode {
  return (
    <View style={useStyles().ring}>
      <Avatar name={name} size={92} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ring: {
    ...elevation.low,
    alignSelf: 'center',
    padding: spacing.xs,
    marginBottom: spacing.s,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
