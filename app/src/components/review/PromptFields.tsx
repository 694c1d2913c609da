import { LIMITS, type ProfilePrompt } from '@reply-coach/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../shared/Button';
import { FieldGroup } from '../shared/FieldGroup';
import { FormField } from '../shared/FormField';
import { Column } from '../shared/Layout';

interface Props {
  value: ProfilePrompt[];
  onChange: (prompts: ProfilePrompt[]) => void;
  /** The form's errors, by path. */
  errors: Record<string, string | undefined>;
}

export function PromptFields({ value: prompts, onChange, errors }: Props): ReactNode {
  const { t } = useTranslation();
  const edit = (index: number, change: Partial<ProfilePrompt>): void =>
    onChange(prompts.map((pair, at) => (at === index ? { ...pair, ...change } : pair)));

  return (
    <FieldGroup label={t('optimizer.prompts')} hint={t('optimizer.promptsText', { count: LIMITS.prompts })}>
      {prompts.map(({ prompt, answer }, index) => (
        <Column key={index} gap="xs">
          <FormField
            isInset
            label={t('review.prompt', { number: index + 1 })}
            placeholder={t('optimizer.promptHint')}
            limit={LIMITS.prompt}
            value={prompt}
            onChange={(text) => edit(index, { prompt: text })}
            error={errors[`prompts[${index}].prompt`]}
          />
          <FormField
            isInset
            lines={2}
            label={t('optimizer.answer', { number: index + 1 })}
            limit={LIMITS.answer}
            value={answer}
            onChange={(text) => edit(index, { answer: text })}
            error={errors[`prompts[${index}].answer`]}
          />
          <Button
            isSmall
            kind="quiet"
            label={t('optimizer.removePrompt', { number: index + 1 })}
            onPress={() => onChange(prompts.filter((_, at) => at !== index))}
          />
        </Column>
      ))}
      {prompts.length < LIMITS.prompts && (
        <Button
          isSmall
          kind="tinted"
          icon="plus"
          label={t('optimizer.addPrompt')}
          onPress={() => onChange([...prompts, { prompt: '', answer: '' }])}
        />
      )}
    </FieldGroup>
  );
}
