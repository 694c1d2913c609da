import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/navigation/StackHeader';
import { ReviewResult } from '../../components/review/ReviewResult';
import { EmptyState } from '../../components/shared/EmptyState';
import { IconButton } from '../../components/shared/IconButton';
import { Screen } from '../../components/shared/Screen';
import { ScrollBody } from '../../components/shared/ScrollBody';
import { Unloaded } from '../../components/shared/Unloaded';
import { useReviews } from '../../hooks/useReviews';
import type { RootStackParamList } from '../../types/navigation';
import { useDeleteReview } from './hooks/useDeleteReview';

export default function ReviewScreen({
  route: { params },
}: NativeStackScreenProps<RootStackParamList, 'Review'>): ReactNode {
  const { t } = useTranslation();
  const { items, error, refresh } = useReviews();
  const review = items?.find(({ id }) => id === params.id);
  const askToDelete = useDeleteReview(params.id);

  const header = (
    <StackHeader title={t('review.title')}>
      {review && <IconButton icon="trash-2" label={t('review.delete')} onPress={askToDelete} />}
    </StackHeader>
  );
  return (
    <Screen header={header}>
      {review && (
        <ScrollBody>
          <ReviewResult key={review.id} review={review} />
        </ScrollBody>
      )}
      {items && !review && <EmptyState icon="clock" title={t('failures.not_found')} />}
      {!items && <Unloaded error={error} onRetry={refresh} />}
    </Screen>
  );
}
