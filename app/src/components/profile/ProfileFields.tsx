import { GOALS, INTERESTED_IN, LIMITS } from '@reply-coach/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProfileForm } from '../../hooks/useProfileForm';
import { ChoiceField } from '../shared/ChoiceField';
import { FormField } from '../shared/FormField';
import { VoiceSampleFields } from './VoiceSampleFields';

export function ProfileFields({ form: { field } }: { form: ProfileForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        label={t('profile.name')}
        placeholder={t('profile.nameHint')}
        limit={LIMITS.displayName}
        autoComplete="given-name"
        {...field('displayName')}
      />
      <FormField
        label={t('profile.age')}
        placeholder={t('profile.ageHint')}
        inputMode="numeric"
        {...field('age')}
      />
      <FormField
        label={t('profile.gender')}
        placeholder={t('profile.genderHint')}
        limit={LIMITS.gender}
        {...field('gender')}
      />
      <ChoiceField
        label={t('profile.interestedIn')}
        choices={INTERESTED_IN}
        labelOf={(choice) => t(`profile.interests.${choice}`)}
        {...field('interestedIn')}
      />
      <ChoiceField
        label={t('profile.goal')}
        choices={GOALS}
        labelOf={(choice) => t(`profile.goals.${choice}`)}
        {...field('goal')}
      />
      <VoiceSampleFields {...field('voiceSamples')} />
      <FormField label={t('profile.coachName')} limit={LIMITS.coachName} {...field('coachName')} />
    </>
  );
}
