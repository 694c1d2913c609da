import { LIMITS } from '@reply-coach/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { FormField } from '../shared/FormField';
import { Column } from '../shared/Layout';

interface Props {
  value: string[];
  onChange: (samples: string[]) => void;
  error: string | undefined;
}

export function VoiceSampleFields({ value: samples, onChange, error }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="xxs">
        <AppText variant="label">{t('profile.voice')}</AppText>
        <AppText color="secondary">{t('profile.voiceWhy')}</AppText>
      </Column>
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
    </Card>
  );
}
