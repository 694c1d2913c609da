import { useNavigation } from '@react-navigation/native';
import { cleanText, LIMITS, type ReviewRequest } from '@reply-coach/core';
import { useState } from 'react';
import { array, object, type StringSchema } from 'yup';
import type { PickedPhotos } from '../../../components/review/PhotoGrid';
import { useFeedback } from '../../../contexts/feedback/FeedbackProvider';
import { useUsage } from '../../../hooks/useAccount';
import { useAiCall } from '../../../hooks/useAiCall';
import { type Form, optionalTextRule, useForm } from '../../../hooks/useForm';
import { useReviewCache } from '../../../hooks/useReviews';
import { t } from '../../../i18n';
import { ApiError } from '../../../services/apiError';
import { reviewService } from '../../../services/reviewService';
import { usePickedPhotos } from './usePickedPhotos';

const DECLINED = 422;

/** A pair may be left empty, but not half filled. */
const halfRule = (max: number, other: string): StringSchema<string> =>
  optionalTextRule(max).test('pair', t('form.required'), (text, { parent }) => !!text || !parent[other]);

const rules = object({
  bio: optionalTextRule(LIMITS.bio),
  prompts: array(
    object({ prompt: halfRule(LIMITS.prompt, 'answer'), answer: halfRule(LIMITS.answer, 'prompt') }),
  ).defined(),
});

type Values = Pick<ReviewRequest, 'bio' | 'prompts'>;
const EMPTY: Values = { bio: '', prompts: [] };

interface Optimizer extends Pick<Form<Values, unknown>, 'field' | 'errors'> {
  photos: PickedPhotos;
  isLocked: boolean;
  isPending: boolean;
  /** What the user must change before trying again. */
  problem: string | undefined;
  /** A failure that trying again may cure. */
  error: Error | null;
  rate: () => void;
}

export function useOptimizer(): Optimizer {
  const navigation = useNavigation();
  const { toast } = useFeedback();
  const reviews = useReviewCache();
  const tier = useUsage()?.tier;
  const form = useForm('optimizer', EMPTY, rules);
  const photos = usePickedPhotos();
  const [wasTried, setTried] = useState(false);
  const { send, pending, error } = useAiCall({
    name: 'review',
    call: reviewService.rate,
    isUncharged: true,
    async onResult(review) {
      await reviews.add(review);
      if (navigation.isFocused()) navigation.navigate('Review', { id: review.id });
      else toast(t('optimizer.ready'));
    },
  });

  const texts = [form.values.bio, ...form.values.prompts.flatMap(({ prompt, answer }) => [prompt, answer])];
  const isEmpty = photos.uris.length === 0 && !texts.some(cleanText);
  const isDeclined = error instanceof ApiError && error.status === DECLINED;

  function problem(): string | undefined {
    const count = Object.keys(form.errors).length;
    if (count > 0) return t('form.checkAbove', { count });
    if (wasTried && isEmpty) return t('optimizer.empty');
    return isDeclined ? t('optimizer.declined') : undefined;
  }

  return {
    field: form.field,
    errors: form.errors,
    photos,
    isLocked: tier === 'free',
    isPending: pending !== undefined,
    problem: problem(),
    error: isDeclined ? null : error,
    rate() {
      if (tier !== 'premium') return navigation.navigate('Paywall', { reason: 'locked' });
      setTried(true);
      const valid = form.validate();
      if (!valid || isEmpty) return;
      send({ bio: valid.bio, prompts: valid.prompts.filter(({ answer }) => answer), photos: photos.uris });
    },
  };
}
