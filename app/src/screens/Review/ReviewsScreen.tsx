import { useNavigation } from '@react-navigation/native';
import type { Review } from '@reply-coach/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/navigation/StackHeader';
import { ReviewRow } from '../../components/review/ReviewRow';
import { Button } from '../../components/shared/Button';
import { Divider } from '../../components/shared/Divider';
import { EmptyState } from '../../components/shared/EmptyState';
import { ItemList } from '../../components/shared/ItemList';
import { Screen } from '../../components/shared/Screen';
import { useReviews } from '../../hooks/useReviews';
import { sizes } from '../../theme';

const renderReview = (review: Review): ReactNode => (
  <>
    <ReviewRow review={review} />
    <Divider inset={sizes.rowTextInset} />
  </>
);

export default function ReviewsScreen(): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const empty = (
    <EmptyState icon="award" title={t('review.emptyTitle')} text={t('review.emptyText')}>
      <Button label={t('optimizer.title')} onPress={goBack} />
    </EmptyState>
  );
  return (
    <Screen isList header={<StackHeader title={t('review.past')} />}>
      <ItemList list={useReviews()} renderItem={renderReview} empty={empty} />
    </Screen>
  );
}
