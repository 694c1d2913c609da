import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingItem } from '../../components/navigation/MissingItem';
import { StackHeader } from '../../components/navigation/StackHeader';
import { ReviewResult } from '../../components/review/ReviewResult';
import { IconButton } from '../../components/shared/IconButton';
import { Screen } from '../../components/shared/Screen';
import { ScrollBody } from '../../components/shared/ScrollBody';
import { useReviews } from '../../hooks/useReviews';
import type { RootStackParamList } from '../../types/navigation';
import { useDeleteReview } from './hooks/useDeleteReview';

export default function ReviewScreen({
  route: { params },
}: NativeStackScreenProps<RootStackParamList, 'Review'>): ReactNode {
  const { t } = useTranslation();
  const reviews = useReviews();
  const review = reviews.items?.find(({ id }) => id === params.id);
  const askToDelete = useDeleteReview(params.id);

  if (!review) return <MissingItem title={t('review.title')} list={reviews} />;
  const header = (
    <StackHeader title={t('review.title')}>
      <IconButton icon="trash-2" label={t('review.delete')} onPress={askToDelete} />
    </StackHeader>
  );
  return (
    <Screen header={header}>
      <ScrollBody>
        <ReviewResult key={review.id} review={review} />
      </ScrollBody>
    </Screen>
  );
}
