import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

export interface Question {
  title: string;
  /** Says what will go. */
  body: string;
  action: string;
  /** Shows the action in violet instead of red. */
  isHarmless?: boolean;
}

export function ConfirmSheet(props: Question & { onAnswer: (yes: boolean) => void }): ReactNode {
  const { title, body, action, isHarmless, onAnswer } = props;
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={() => onAnswer(false)}>
      <AppText color="secondary">{body}</AppText>
      <Button kind={isHarmless ? 'primary' : 'danger'} label={action} onPress={() => onAnswer(true)} />
      <Button kind="quiet" label={t('common.cancel')} onPress={() => onAnswer(false)} />
    </Sheet>
  );
}
