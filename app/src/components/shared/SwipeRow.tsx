import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { themedStyles } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type SwipeRowProps = PropsWithChildren<{
  onDelete: () => void;
  /** True from the start of a swipe until the row has closed again. */
  onSwiped: (isSwiped: boolean) => void;
}>;

/** A swipe to the left uncovers Delete. The row must offer another way to it, for those who cannot swipe. */
export default function SwipeRow({ onDelete, onSwiped, children }: SwipeRowProps): ReactNode {
  const styles = useStyles();
  const renderAction = (): ReactNode => (
    <Touchable aria-hidden tabIndex={-1} testID="swipe-delete" onPress={onDelete} style={styles.action}>
      <Icon name="trash-2" color="onFill" />
    </Touchable>
  );
  return (
    <GestureHandlerRootView style={styles.root}>
      <Swipeable
        overshootRight={false}
        renderRightActions={renderAction}
        onSwipeableOpenStartDrag={() => onSwiped(true)}
        onSwipeableClose={() => onSwiped(false)}
      >
        <View style={styles.row}>{children}</View>
      </Swipeable>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((colors) => ({
  root: { flexGrow: 0 },
  row: { backgroundColor: colors.surface },
  action: { width: 88, alignItems: 'center', backgroundColor: colors.redFill },
}));
