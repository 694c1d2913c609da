import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from './Button';
import { FailureNotice } from './FailureNotice';
import { FieldError } from './FieldError';

interface Props {
  label: string;
  form: { save: () => void; isSaving: boolean; error: Error | null; errors: object };
}

/** The foot of a form. It says why a save did not happen, since the field at fault may be out of sight. */
export function SubmitButton({ label, form }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const count = Object.keys(form.errors).length;
  return (
    <>
      <FieldError error={count > 0 ? t('form.checkAbove', { count }) : undefined} />
      <FailureNotice error={form.error} />
      <Button label={label} onPress={form.save} isBusy={form.isSaving} disabled={!isOnline} />
    </>
  );
}
