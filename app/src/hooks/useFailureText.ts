import { useTranslation } from 'react-i18next';
import { failureCode } from '../services/apiError';

/** Our own wording for whatever went wrong. */
export function useFailureText(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => t(`failures.${failureCode(error)}`, { defaultValue: t('failures.internal') });
}
