import { cleanText } from '@reply-coach/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/shared/Button';
import { FormField } from '../../components/shared/FormField';
import { Sheet } from '../../components/shared/Sheet';

interface Props {
  text: string;
  onSave: (text: string) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** Closing it keeps what was typed, as Done does. */
export function TurnSheet({ text, onSave, onRemove, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(text);

  function finish(): void {
    onSave(cleanText(typed) || text);
    onClose();
  }
  function remove(): void {
    onRemove();
    onClose();
  }
  return (
    <Sheet title={t('analyse.editTitle')} onClose={finish}>
      <FormField isInset lines={3} label={t('analyse.message')} value={typed} onChange={setTyped} />
      <Button label={t('common.done')} onPress={finish} disabled={cleanText(typed) === ''} />
      <Button isSmall kind="quiet" icon="trash-2" label={t('analyse.remove')} onPress={remove} />
    </Sheet>
  );
}
