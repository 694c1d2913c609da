import { useNavigation } from '@react-navigation/native';
import type { Review } from '@reply-coach/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAgo } from '../../i18n/dates';
import { ListRow } from '../shared/ListRow';
import { bandOf } from './scoreBand';
import { ScoreDisc } from './ScoreDisc';

export function ReviewRow({ review }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { id, overall, bio, prompts, photoPaths, sample, createdAt } = review;
  const subject = bio || prompts[0]?.answer || t('review.photoCount', { count: photoPaths.length });
  return (
    <ListRow
      leading={<ScoreDisc score={overall} />}
      title={t(`review.bands.${bandOf(overall).name}`)}
      aside={formatAgo(createdAt)}
      detail={sample ? t('review.sampleOf', { subject }) : subject}
      onPress={() => navigate('Review', { id })}
    />
  );
}
