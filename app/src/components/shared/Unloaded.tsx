import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureText } from '../../hooks/useFailureText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Column } from './Layout';
import { Skeleton } from './Skeleton';

interface Props {
  error: unknown;
  onRetry: () => void;
}

/** In place of data that the device does not hold: offline, failed or loading. Children are other ways out. */
export function Unloaded({ error, onRetry, children }: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation();
  const describe = useFailureText();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState icon="wifi-off" title={t('common.notSavedTitle')} text={t('common.notSavedText')}>
        {children}
      </EmptyState>
    );
  }
  if (error) {
    return (
      <EmptyState icon="alert-circle" title={t('common.loadFailed')} text={describe(error)}>
        <Button label={t('common.retry')} onPress={onRetry} />
        {children}
      </EmptyState>
    );
  }
  return (
    <Column fills gap="xxl" style={{ padding: spacing.l }}>
      <Skeleton />
      <Skeleton />
      <Skeleton />
    </Column>
  );
}
