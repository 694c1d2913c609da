import type { Signals, Speaker } from '@reply-coach/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, spacing, themedStyles, useColors } from '../../theme';
import { AppText } from '../shared/AppText';
import { Icon } from '../shared/Icon';
import { Column, Row } from '../shared/Layout';
import { SIDE_COLORS } from './sideColors';

const TALLEST_BAR = 56;
const SIDES: Speaker[] = ['them', 'me'];

interface Props {
  timeline: Signals['timeline'];
  turningTurn: number | undefined;
}

/** Words from each side in every stretch of the chat, with the turning point flagged. */
export function EffortChart({ timeline, turningTurn = -1 }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const most = Math.max(1, ...timeline.flatMap(({ me, them }) => [me, them]));
  const series = (side: Speaker): string => timeline.map((stretch) => stretch[side]).join(', ');

  return (
    <Column
      accessible
      role="img"
      aria-label={t('signals.chart', { me: series('me'), them: series('them') })}
      gap="xxs"
    >
      <View style={styles.plot}>
        {timeline.map((stretch) => {
          const isTurning = stretch.firstTurn <= turningTurn && turningTurn <= stretch.lastTurn;
          return (
            <View key={stretch.firstTurn} style={[styles.stretch, isTurning && styles.turning]}>
              {isTurning && <Icon name="flag" size={12} color="accent" />}
              <View style={styles.pair}>
                {SIDES.map((side) => (
                  <View
                    key={side}
                    style={[
                      styles.bar,
                      {
                        height: (stretch[side] / most) * TALLEST_BAR,
                        backgroundColor: colors[SIDE_COLORS[side]],
                      },
                    ]}
                  />
                ))}
              </View>
            </View>
          );
        })}
      </View>
      <Row spreads>
        {(['start', 'chartTitle', 'latest'] as const).map((key) => (
          <AppText key={key} variant="caption" color="secondary">
            {t(`signals.${key}`)}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  plot: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.hairline },
  stretch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingHorizontal: 3,
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
  },
  turning: { backgroundColor: colors.accentTint },
  pair: {
    width: '100%',
    maxWidth: 34,
    height: TALLEST_BAR,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 1,
  },
  bar: { flex: 1, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
}));
