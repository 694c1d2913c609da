import type { Entitlement, Plan } from '@reply-coach/core';
import { useMutation, type UseMutationResult, useQuery, useQueryClient } from '@tanstack/react-query';
import { billingFor, type PlanOffer } from '../services/billingService';
import { queryKeys } from './queryKeys';
import { useCapabilities } from './useAccount';

interface BillingActions {
  /** Undefined until the server has said whether anything is on sale. */
  plans: PlanOffer[] | undefined;
  isTestStore: boolean;
  purchase: UseMutationResult<Entitlement, Error, Plan>;
  restore: UseMutationResult<Entitlement, Error, void>;
  cancel: UseMutationResult<Entitlement, Error, void>;
}

export function useBilling(): BillingActions {
  const client = useQueryClient();
  const capabilities = useCapabilities().data;
  const billing = billingFor(capabilities);
  const onSuccess = (): Promise<void> => client.invalidateQueries({ queryKey: queryKeys.usage });

  const plans = useQuery({
    queryKey: ['plans', capabilities],
    queryFn: () => billing.getPlans(),
    enabled: capabilities !== undefined,
    networkMode: 'always',
    meta: { memoryOnly: true },
  });

  return {
    plans: plans.data,
    isTestStore: capabilities?.testPurchases ?? false,
    purchase: useMutation({ mutationFn: (plan: Plan) => billing.purchase(plan), onSuccess }),
    restore: useMutation({ mutationFn: () => billing.restore(), onSuccess }),
    cancel: useMutation({ mutationFn: () => billing.cancel(), onSuccess }),
  };
}
