import { fillBlanks, findBlanks } from '@reply-coach/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { FormField } from '../shared/FormField';
import { Sheet } from '../shared/Sheet';
import { ReplyText } from './ReplyText';

interface Props {
  reply: string;
  action: string;
  onDone: (filled: string) => void;
  /** Gets whatever has been filled in so far. */
  onClose: (filled: string) => void;
}

export function BlanksSheet({ reply, action, onDone, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState<Record<string, string>>({});
  const blanks = findBlanks(reply);
  const filled = fillBlanks(reply, answers);
  const isComplete = blanks.every((blank) => answers[blank]?.trim());

  return (
    <Sheet title={t('replies.blanksTitle', { count: blanks.length })} onClose={() => onClose(filled)}>
      <AppText color="secondary">{t('replies.blanksText')}</AppText>
      <ReplyText text={filled} />
      {blanks.map((blank, index) => (
        <FormField
          key={blank}
          isInset
          label={blank.slice(1, -1)}
          placeholder={t('replies.blankHint')}
          autoFocus={index === 0}
          autoCapitalize="none"
          value={answers[blank] ?? ''}
          onChange={(answer) => setAnswers({ ...answers, [blank]: answer })}
          onSubmitEditing={() => isComplete && onDone(filled)}
        />
      ))}
      <Button label={action} onPress={() => onDone(filled)} disabled={!isComplete} />
      {!isComplete && (
        <Button isSmall kind="quiet" label={t('replies.keepBrackets')} onPress={() => onDone(filled)} />
      )}
    </Sheet>
  );
}
