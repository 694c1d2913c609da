import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureText } from '../../hooks/useFailureText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice } from './Notice';

interface Props {
  error: unknown;
  onRetry?: () => void;
}

/** Nothing while there is no error. */
export function FailureNotice({ error, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const describe = useFailureText();
  const isOnline = useIsOnline();
  if (!error) return null;
  return (
    <Notice
      tone="error"
      icon="alert-circle"
      text={describe(error)}
      action={
        onRetry && { icon: 'refresh-cw', label: t('common.retry'), onPress: onRetry, disabled: !isOnline }
      }
    />
  );
}
