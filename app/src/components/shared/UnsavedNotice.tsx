import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

/** Keeps a draft from passing for what is saved. */
export function UnsavedNotice({ form }: { form: { isLeftOver: boolean; discard: () => void } }): ReactNode {
  const { t } = useTranslation();
  if (!form.isLeftOver) return null;
  return (
    <Notice
      tone="warning"
      icon="edit-2"
      text={t('form.unsaved')}
      action={{ kind: 'tinted', label: t('form.discard'), onPress: form.discard }}
    />
  );
}
