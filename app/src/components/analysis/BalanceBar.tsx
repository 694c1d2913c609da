import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '../../theme';
import { AppText } from '../shared/AppText';
import { Column, Row } from '../shared/Layout';
import { SIDE_COLORS } from './sideColors';

interface Props {
  label: string;
  me: number;
  them: number;
}

/** One count split between the match, on the left, and the user. */
export function BalanceBar({ label, me, them }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Column accessible role="img" aria-label={t('signals.balance', { label, me, them })} gap="xxs">
      <Row spreads>
        <AppText variant="strong" style={styles.figure}>
          {them}
        </AppText>
        <AppText variant="caption" color="secondary">
          {label}
        </AppText>
        <AppText variant="strong" style={[styles.figure, styles.mine]}>
          {me}
        </AppText>
      </Row>
      <Row gap="xxs">
        {them > 0 && (
          <View style={[styles.share, { flex: them, backgroundColor: colors[SIDE_COLORS.them] }]} />
        )}
        {me > 0 && <View style={[styles.share, { flex: me, backgroundColor: colors[SIDE_COLORS.me] }]} />}
        {me + them === 0 && <View style={[styles.share, { flex: 1, backgroundColor: colors.hairline }]} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: { minWidth: 48 },
  mine: { textAlign: 'right' },
  share: { height: 6, minWidth: 6, borderRadius: radius.pill },
});
