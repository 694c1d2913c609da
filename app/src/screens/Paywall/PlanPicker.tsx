import { useNavigation } from '@react-navigation/native';
import type { Entitlement, Plan } from '@reply-coach/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/shared/AppText';
import { Button } from '../../components/shared/Button';
import { FailureNotice } from '../../components/shared/FailureNotice';
import { Icon } from '../../components/shared/Icon';
import { Column } from '../../components/shared/Layout';
import { Notice } from '../../components/shared/Notice';
import { Touchable } from '../../components/shared/Touchable';
import { Unloaded } from '../../components/shared/Unloaded';
import { useFeedback } from '../../contexts/feedback/FeedbackProvider';
import { useCapabilities } from '../../hooks/useAccount';
import { useBilling } from '../../hooks/useBilling';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStyles } from './Paywall.styles';

export function PlanPicker(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { toast } = useFeedback();
  const isOnline = useIsOnline();
  const capabilities = useCapabilities();
  const { plans, purchase, restore } = useBilling();
  const [chosenId, choose] = useState<Plan>('weekly');
  if (!plans) return <Unloaded error={capabilities.error} onRetry={capabilities.refetch} />;

  // Awaited here because success unmounts this component, which would drop a callback given to `mutate`.
  async function finish(attempt: Promise<Entitlement>): Promise<void> {
    const entitlement = await attempt.catch(() => null);
    if (!entitlement) return;
    if (entitlement.tier === 'free') return toast(t('paywall.nothingToRestore'));
    toast(t('paywall.unlocked'));
    if (navigation.isFocused()) navigation.goBack();
  }
  const chosen = plans.find(({ id }) => id === chosenId);

  return (
    <>
      {chosen ? (
        <>
          <Column gap="s" role="radiogroup" aria-label={t('paywall.plans')}>
            {plans.map(({ id, price, trialDays }) => (
              <Touchable
                key={id}
                role="radio"
                aria-checked={id === chosenId}
                onPress={() => choose(id)}
                style={[styles.plan, id === chosenId && styles.selectedPlan]}
              >
                <Icon
                  name={id === chosenId ? 'check-circle' : 'circle'}
                  color={id === chosenId ? 'accent' : 'outline'}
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
          <Button
            label={chosen.trialDays > 0 ? t('paywall.startTrial') : t('paywall.subscribe')}
            onPress={() => finish(purchase.mutateAsync(chosen.id))}
            isBusy={purchase.isPending}
            disabled={!isOnline}
          />
          <AppText variant="caption" color="secondary" isCentred>
            {t('paywall.testStore')}
          </AppText>
        </>
      ) : (
        <Notice tone="neutral" icon="info" title={t('paywall.closedTitle')} text={t('paywall.closedText')} />
      )}
      <FailureNotice error={purchase.error ?? restore.error} />
      <Button
        isSmall
        kind="plain"
        label={t('paywall.restore')}
        onPress={() => finish(restore.mutateAsync())}
        isBusy={restore.isPending}
        disabled={!isOnline}
      />
    </>
  );
}
