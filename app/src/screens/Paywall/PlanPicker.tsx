import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/shared/AppText';
import { Button } from '../../components/shared/Button';
import { FailureNotice } from '../../components/shared/FailureNotice';
import { Icon } from '../../components/shared/Icon';
import { Column } from '../../components/shared/Layout';
import { Notice } from '../../components/shared/Notice';
import { Touchable } from '../../components/shared/Touchable';
import { Unloaded } from '../../components/shared/Unloaded';
import { useCapabilities } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Checkout } from './hooks/useCheckout';
import { useStyles } from './Paywall.styles';

export function PlanPicker({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const capabilities = useCapabilities();
  const { plans, chosen, choose, restore } = checkout;
  if (!plans) return <Unloaded error={capabilities.error} onRetry={capabilities.refetch} />;

  return (
    <>
      {chosen ? (
        <Column gap="s" role="radiogroup" aria-label={t('paywall.plans')}>
          {plans.map(({ id, price, trialDays }) => (
            <Touchable
              key={id}
              role="radio"
              aria-checked={id === chosen.id}
              onPress={() => choose(id)}
              style={[styles.plan, id === chosen.id && styles.selectedPlan]}
            >
              <Icon
                name={id === chosen.id ? 'check-circle' : 'circle'}
                color={id === chosen.id ? 'accent' : 'outline'}
              />
              <Column fills>
                <AppText variant="heading">{t(`plans.${id}`)}</AppText>
                {trialDays > 0 && (
                  <AppText variant="caption" color="accent">
                    {t('paywall.trial', { days: trialDays })}
                  </AppText>
                )}
              </Column>
              <AppText color="secondary">{t(`paywall.price.${id}`, { price })}</AppText>
            </Touchable>
          ))}
        </Column>
      ) : (
        <Notice tone="neutral" icon="info" title={t('paywall.closedTitle')} text={t('paywall.closedText')} />
      )}
      <FailureNotice error={restore.error} />
      <Button
        isSmall
        kind="plain"
        label={t('paywall.restore')}
        onPress={restore.start}
        isBusy={restore.isPending}
        disabled={!isOnline}
      />
    </>
  );
}
