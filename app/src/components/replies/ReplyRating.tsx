import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing, typography } from '../../theme';
import type { ReplyView } from '../../types/results';
import { AppText } from '../shared/AppText';
import { Column, Row } from '../shared/Layout';
import { SCORE_BAR_HEIGHT, ScoreBar } from '../shared/ScoreBar';
import { Tag } from '../shared/Tag';

interface Props {
  option: ReplyView;
  /** Null until the whole set has arrived. */
  rank: number | null;
}

/** A reply's style and its estimated chance of getting an answer. */
export function ReplyRating({ option, rank }: Props): ReactNode {
  const { t } = useTranslation();
  const { style, likelihood } = option;
  return (
    <Row spreads>
      <Row wraps gap="xs" style={styles.tags}>
        {style !== 'ranked' && <Tag label={t(`replies.styles.${style}`)} />}
        {rank === 1 && <Tag tone="accent" icon="star" label={t('replies.best')} />}
        {style === 'ranked' && rank !== null && rank > 1 && <Tag label={t('replies.rank', { rank })} />}
      </Row>
      <Column gap="xxs" style={styles.estimate}>
        {likelihood !== undefined && (
          <>
            <AppText variant="caption" color="secondary" style={styles.figure}>
              <AppText variant="tag">{t('replies.likelihood', { likelihood })}</AppText>{' '}
              {t('replies.estimate')}
            </AppText>
            <ScoreBar value={likelihood} label={t('replies.likelihoodLabel')} />
          </>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  tags: { flexShrink: 1 },
  estimate: { minWidth: 84, minHeight: typography.caption.lineHeight + spacing.xxs + SCORE_BAR_HEIGHT },
  figure: { textAlign: 'right' },
});
