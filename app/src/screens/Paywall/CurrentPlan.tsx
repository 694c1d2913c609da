import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/shared/Button';
import { FailureNotice } from '../../components/shared/FailureNotice';
import { Notice } from '../../components/shared/Notice';
import { useFeedback } from '../../contexts/feedback/FeedbackProvider';
import { useBilling } from '../../hooks/useBilling';

export function CurrentPlan(): ReactNode {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { isTestStore, cancel } = useBilling();
  if (!isTestStore) return <Notice tone="neutral" icon="info" text={t('paywall.granted')} />;

  async function askToCancel(): Promise<void> {
    if (await confirm(t('paywall.confirmCancel', { returnObjects: true }))) cancel.mutate();
  }
  return (
    <>
      <FailureNotice error={cancel.error} />
      <Button kind="tinted" label={t('paywall.cancel')} onPress={askToCancel} isBusy={cancel.isPending} />
    </>
  );
}
