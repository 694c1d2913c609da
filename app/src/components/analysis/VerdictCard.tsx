import type { Interest, NextMove, Trend } from '@reply-coach/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAgo } from '../../i18n/dates';
import type { Tone } from '../../theme';
import type { AnalysisView } from '../../types/results';
import { AppText } from '../shared/AppText';
import { Avatar } from '../shared/Avatar';
import { Card } from '../shared/Card';
import { Divider } from '../shared/Divider';
import type { IconName } from '../shared/Icon';
import { Column, Row } from '../shared/Layout';
import { Skeleton } from '../shared/Skeleton';
import { Tag } from '../shared/Tag';

const MOVE_ICONS: Record<NextMove, IconName> = {
  keep_going: 'message-circle',
  ask_out: 'coffee',
  confirm_plans: 'calendar',
  change_topic: 'shuffle',
  repair: 'life-buoy',
  give_space: 'pause',
  let_go: 'wind',
  stay_safe: 'shield',
};
const INTEREST_TONES: Record<Interest, Tone> = {
  high: 'success',
  mixed: 'warning',
  low: 'error',
  too_early: 'neutral',
};
const TREND_ICONS: Record<Trend, IconName> = {
  rising: 'trending-up',
  steady: 'arrow-right',
  fading: 'trending-down',
};

export function VerdictCard({ analysis }: { analysis: AnalysisView }): ReactNode {
  const { t } = useTranslation();
  const { nextMove, timing, interest, trend, advice, sinceLast } = analysis;
  if (!nextMove || !timing || !interest || !trend) {
    return (
      <Card style={{ minHeight: 180 }}>
        <Skeleton widths={['30%', '70%', '95%', '80%']} />
      </Card>
    );
  }

  return (
    <Card testID="verdict">
      <Row gap="m">
        <Avatar icon={MOVE_ICONS[nextMove]} fill={nextMove === 'stay_safe' ? 'amberFill' : 'accentFill'} />
        <Column fills>
          <AppText variant="caption" color="secondary">
            {nextMove === 'let_go' ? t('analysis.nextMove') : t(`analysis.timings.${timing}`)}
          </AppText>
          <AppText variant="display" level={2}>
            {t(`analysis.moves.${nextMove}`)}
          </AppText>
        </Column>
      </Row>
      {/* A scammer's "high interest" would mislead. */}
      {nextMove !== 'stay_safe' && (
        <Row wraps>
          <Tag tone={INTEREST_TONES[interest]} label={t(`analysis.interests.${interest}`)} />
          {interest !== 'too_early' && (
            <Tag icon={TREND_ICONS[trend]} label={t(`analysis.trends.${trend}`)} />
          )}
        </Row>
      )}
      {advice === undefined ? (
        <Skeleton widths={['95%', '70%']} />
      ) : (
        <AppText variant="message">{advice}</AppText>
      )}
      {sinceLast && (
        <>
          <Divider />
          <Column gap="xxs">
            <AppText variant="strong">
              {t('analysis.sinceLast', { when: formatAgo(sinceLast.analysedAt) })}
            </AppText>
            <AppText>{sinceLast.change}</AppText>
            <AppText variant="caption" color="secondary">
              {t('analysis.lastRead', {
                interest: t(`analysis.interests.${sinceLast.interest}`),
                move: t(`analysis.moves.${sinceLast.nextMove}`),
              })}
            </AppText>
          </Column>
        </>
      )}
    </Card>
  );
}
