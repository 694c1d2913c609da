import { type CoachMemory, LIMITS } from '@reply-coach/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/shared/FormField';
import { Sheet } from '../../components/shared/Sheet';
import { SubmitButton } from '../../components/shared/SubmitButton';
import { useFactForm } from './hooks/useFactForm';

/** Edits `fact`, or adds one. Closing it keeps what was typed for next time. */
export function FactSheet({ fact, onClose }: { fact?: CoachMemory; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useFactForm(fact, onClose);
  return (
    <Sheet title={t(fact ? 'memory.edit' : 'memory.add')} onClose={onClose}>
      <FormField
        isInset
        autoFocus
        lines={2}
        limit={LIMITS.fact}
        label={t('memory.fact')}
        placeholder={t('memory.placeholder')}
        {...form.field('fact')}
      />
      <SubmitButton label={t('common.save')} form={{ ...form, errors: {} }} />
    </Sheet>
  );
}
