import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { EmptyState } from '../shared/EmptyState';

export function LockedResult({ onUnlock }: { onUnlock: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card isFlush>
      <EmptyState icon="lock" title={t('optimizer.lockedTitle')} text={t('optimizer.lockedText')}>
        <Button isSmall kind="tinted" label={t('optimizer.unlock')} onPress={onUnlock} />
      </EmptyState>
    </Card>
  );
}
