import type { PracticeChat } from '@reply-coach/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../shared/AppText';
import { Column, Row } from '../shared/Layout';
import { ScoreBar } from '../shared/ScoreBar';
import { Tag } from '../shared/Tag';

export const signed = (delta: number): string => (delta > 0 ? `+${delta}` : String(delta));

export const toneOf = (delta: number): 'success' | 'error' | 'neutral' =>
  delta > 0 ? 'success' : delta < 0 ? 'error' : 'neutral';

/** The relationship score as a bar and a number, with its last change if it has one. */
export function ScoreLine({
  score,
  lastDelta,
}: Pick<PracticeChat, 'score'> & { lastDelta?: number | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row style={{ minHeight: 28 }}>
      <Column fills>
        <ScoreBar value={score} label={t('practice.score')} />
      </Column>
      <AppText variant="tag">{t('practice.scoreOutOf', { score })}</AppText>
      {lastDelta ? <Tag tone={toneOf(lastDelta)} label={signed(lastDelta)} /> : null}
    </Row>
  );
}
