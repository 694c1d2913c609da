import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet } from 'react-native';
import { type ColorRole, spacing } from '../../theme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface Props extends AccessibilityProps {
  title: string;
  titleColor?: ColorRole;
  detail?: string | null;
  /** A time or a value, opposite the title. */
  aside?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Goes under the detail line. */
  children?: ReactNode;
  onPress: () => void;
  disabled?: boolean;
}

export function ListRow(props: Props): ReactNode {
  const { title, titleColor, detail, aside, leading, trailing, children, onPress, ...touchable } = props;
  return (
    <Touchable {...touchable} onPress={() => onPress()} style={styles.row}>
      {leading}
      <Column fills>
        <Row spreads style={styles.top}>
          <AppText variant="label" color={titleColor} numberOfLines={2}>
            {title}
          </AppText>
          {aside ? (
            <AppText variant="caption" color="secondary" numberOfLines={1} style={styles.aside}>
              {aside}
            </AppText>
          ) : null}
        </Row>
        {detail ? (
          <AppText color="secondary" numberOfLines={2}>
            {detail}
          </AppText>
        ) : null}
        {children}
      </Column>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
  },
  top: { alignItems: 'baseline' },
  aside: { flexShrink: 0, maxWidth: '40%' },
});
