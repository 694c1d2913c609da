import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../contexts/feedback/FeedbackProvider';
import { useFailureText } from '../../../hooks/useFailureText';
import { useReviewCache } from '../../../hooks/useReviews';
import { reviewService } from '../../../services/reviewService';

/** Asks first, and leaves the screen once the review is gone. */
export function useDeleteReview(id: string): () => Promise<void> {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const navigation = useNavigation();
  const describe = useFailureText();
  const reviews = useReviewCache();

  const { mutate } = useMutation({
    mutationFn: reviewService.delete,
    async onSuccess() {
      if (navigation.isFocused()) navigation.goBack();
      await reviews.remove(id);
    },
    onError: (error) => toast(describe(error)),
  });

  return async () => {
    if (await confirm(t('review.confirmDelete', { returnObjects: true }))) mutate(id);
  };
}
