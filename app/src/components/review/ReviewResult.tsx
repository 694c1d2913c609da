import { type ItemScore, LIMITS, type Review } from '@reply-coach/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDateTime } from '../../i18n/dates';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { Column, Row } from '../shared/Layout';
import { SampleLabel } from '../shared/SampleLabel';
import { ScoreBar } from '../shared/ScoreBar';
import { StoredPhoto } from '../shared/StoredPhoto';
import { ItemHeading } from './ItemHeading';
import { RatedText } from './RatedText';
import { bandOf } from './scoreBand';
import { ScoreDisc } from './ScoreDisc';

export function ReviewResult({ review }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const { overall, bio, prompts, photoPaths, photoAdvice } = review;
  const ratingOf = (name: string): ItemScore | undefined =>
    review.itemScores.find(({ item }) => item === name);
  const texts = [
    { title: t('review.bio'), rating: ratingOf('bio'), original: bio, rewrite: review.rewrittenBio },
    ...prompts.map(({ prompt, answer }, index) => ({
      title: prompt,
      rating: ratingOf(`prompt${index + 1}`),
      original: answer,
      rewrite: review.rewrittenAnswers[index] ?? answer,
    })),
  ];

  return (
    <>
      {review.sample && <SampleLabel />}
      <Card>
        <ScoreDisc score={overall} size={96} />
        <Column gap="xxs">
          <AppText variant="display" level={2} isCentred>
            {t(`review.bands.${bandOf(overall).name}`)}
          </AppText>
          <AppText color="secondary" isCentred>
            {t('review.strongFrom', { score: LIMITS.strongProfileScore })}
          </AppText>
        </Column>
        <ScoreBar value={overall} label={t('review.overall')} />
      </Card>
      {texts.map(
        ({ rating, ...text }) => rating && <RatedText key={rating.item} rating={rating} {...text} />,
      )}
      {photoPaths.length > 0 && (
        <Card title={t('review.photoOrder')}>
          <AppText>{photoAdvice}</AppText>
        </Card>
      )}
      {photoPaths.map((path, index) => {
        const rating = ratingOf(`photo${index + 1}`);
        const title = t('review.photo', { number: index + 1 });
        return (
          rating && (
            <Card key={path}>
              <Row gap="m" style={styles.photoRow}>
                <StoredPhoto path={path} label={title} style={styles.photo} />
                <Column fills gap="xs">
                  <ItemHeading title={title} score={rating.score} />
                  <AppText>{rating.reason}</AppText>
                </Column>
              </Row>
            </Card>
          )
        );
      })}
      <AppText variant="caption" color="secondary" isCentred>
        {formatDateTime(review.createdAt)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  photoRow: { alignItems: 'flex-start' },
  photo: { width: 80, height: 100 },
});
