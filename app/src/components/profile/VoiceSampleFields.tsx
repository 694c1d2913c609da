import { LIMITS } from '@reply-coach/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../shared/Button';
import { FieldGroup } from '../shared/FieldGroup';
import { FormField } from '../shared/FormField';

interface Props {
  value: string[];
  onChange: (samples: string[]) => void;
  error: string | undefined;
}

export function VoiceSampleFields({ value: samples, onChange, error }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldGroup label={t('profile.voice')} hint={t('profile.voiceWhy')}>
      {samples.map((sample, index) => (
        <FormField
          key={index}
          isInset
          lines={2}
          label={t('profile.sample', { number: index + 1 })}
          placeholder={t('profile.sampleHint')}
          limit={LIMITS.voiceSample}
          autoCapitalize="none"
          autoCorrect={false}
          value={sample}
          onChange={(text) => onChange(samples.map((other, at) => (at === index ? text : other)))}
          error={index === 0 ? error : undefined}
        />
      ))}
      {samples.length < LIMITS.voiceSamples && (
        <Button
          isSmall
          kind="plain"
          icon="plus"
          label={t('profile.addSample')}
          onPress={() => onChange([...samples, ''])}
        />
      )}
    </FieldGroup>
  );
}
