import { useNavigation } from '@react-navigation/native';
import type { Entitlement, Plan } from '@reply-coach/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../contexts/feedback/FeedbackProvider';
import { useBilling } from '../../../hooks/useBilling';
import type { PlanOffer } from '../../../services/billingService';

interface Attempt {
  start: () => void;
  isPending: boolean;
  error: Error | null;
}

export interface Checkout {
  plans: PlanOffer[] | undefined;
  /** Undefined while nothing is on sale. */
  chosen: PlanOffer | undefined;
  choose: (plan: Plan) => void;
  purchase: Attempt;
  restore: Attempt;
}

export function useCheckout(): Checkout {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toast } = useFeedback();
  const { plans, purchase, restore } = useBilling();
  const [chosenId, choose] = useState<Plan>('weekly');

  // Awaited, since closing the paywall would drop a callback given to `mutate`.
  async function finish(attempt: Promise<Entitlement>): Promise<void> {
    const entitlement = await attempt.catch(() => null);
    if (!entitlement) return;
    if (entitlement.tier === 'free') return toast(t('paywall.nothingToRestore'));
    toast(t('paywall.unlocked'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    plans,
    chosen: plans?.find(({ id }) => id === chosenId),
    choose,
    purchase: { ...purchase, start: () => finish(purchase.mutateAsync(chosenId)) },
    restore: { ...restore, start: () => finish(restore.mutateAsync()) },
  };
}
