import type { Entitlement } from '@reply-coach/core';
import { formatDate } from './dates';
import { t } from './index';

export function describePlan({ tier, plan, inTrial, expiresAt }: Entitlement): string {
  if (tier === 'free' || !expiresAt) return t('plans.free');
  const date = formatDate(expiresAt);
  if (inTrial) return t('plans.trialUntil', { date });
  return plan ? t('plans.planUntil', { plan: t(`plans.${plan}`), date }) : t('plans.premiumUntil', { date });
}
