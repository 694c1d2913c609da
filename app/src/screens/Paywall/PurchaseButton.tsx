import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/shared/AppText';
import { Button } from '../../components/shared/Button';
import { FailureNotice } from '../../components/shared/FailureNotice';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Checkout } from './hooks/useCheckout';

interface Props {
  plan: NonNullable<Checkout['chosen']>;
  purchase: Checkout['purchase'];
}

/** Repeats the price, since the plans may be out of sight. */
export function PurchaseButton({ plan, purchase }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasTrial = plan.trialDays > 0;
  const price = t(`paywall.price.${plan.id}`, { price: plan.price });
  return (
    <>
      <FailureNotice error={purchase.error} />
      <Button
        label={hasTrial ? t('paywall.startTrial') : t('paywall.subscribe')}
        onPress={purchase.start}
        isBusy={purchase.isPending}
        disabled={!isOnline}
      />
      <AppText variant="caption" color="secondary" isCentred>
        {t('paywall.testStore', {
          terms: hasTrial ? t('paywall.trialTerms', { days: plan.trialDays, price }) : price,
        })}
      </AppText>
    </>
  );
}
