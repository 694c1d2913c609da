import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeletion } from '../../../hooks/useDeletion';
import { useReviewCache } from '../../../hooks/useReviews';
import { reviewService } from '../../../services/reviewService';

/** Asks first, and leaves the screen once the review is gone. */
export function useDeleteReview(id: string): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reviews = useReviewCache();

  const deletion = useDeletion(reviewService.delete, async () => {
    if (navigation.isFocused()) navigation.goBack();
    await reviews.remove(id);
  });
  return () => deletion.ask(t('review.confirmDelete', { returnObjects: true }), id);
}
