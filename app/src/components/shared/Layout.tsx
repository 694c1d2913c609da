import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { spacing } from '../../theme';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the room that its siblings leave. */
  fills?: boolean;
}

export function Column({ gap, fills, style, ...view }: Props): ReactNode {
  return <View {...view} style={[gap && { gap: spacing[gap] }, fills && { flex: 1 }, style]} />;
}

interface RowProps extends Props {
  wraps?: boolean;
  /** Pushes the first and last child to the edges. */
  spreads?: boolean;
}

export function Row({ gap = 's', wraps, spreads, style, ...view }: RowProps): ReactNode {
  return (
    <Column
      {...view}
      gap={gap}
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        wraps && { flexWrap: 'wrap' },
        spreads && { justifyContent: 'space-between' },
        style,
      ]}
    />
  );
}
