import { GOALS, INTERESTED_IN, LIMITS, type Goal, type InterestedIn, type Profile } from '@reply-coach/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { array, boolean, number, object, string } from 'yup';
import { t } from '../i18n';
import { accountService } from '../services/accountService';
import { appleService } from '../services/appleService';
import { queryKeys } from './queryKeys';
import { type Form, optionalTextRule, requiredTextRule, useForm } from './useForm';

const ageError = t('profile.ageInvalid', { min: LIMITS.minAge, max: LIMITS.maxAge });

const rules = object({
  displayName: requiredTextRule(LIMITS.displayName),
  gender: requiredTextRule(LIMITS.gender),
  age: number()
    .typeError(ageError)
    .required(ageError)
    .integer(ageError)
    .min(LIMITS.minAge, ageError)
    .max(LIMITS.maxAge, ageError),
  interestedIn: string().oneOf(INTERESTED_IN).required(t('form.pickOne')),
  goal: string().oneOf(GOALS).required(t('form.pickOne')),
  voiceSamples: array(optionalTextRule(LIMITS.voiceSample))
    .compact()
    .required()
    .min(1, t('profile.voiceRequired')),
  coachName: requiredTextRule(LIMITS.coachName),
  aiConsent: boolean().required().isTrue(t('profile.consentRequired')),
});

interface ProfileValues {
  displayName: string;
  gender: string;
  age: string;
  interestedIn: InterestedIn | null;
  goal: Goal | null;
  voiceSamples: string[];
  coachName: string;
  aiConsent: boolean;
}

function valuesOf(profile: Profile | null): ProfileValues {
  return {
    displayName: profile?.displayName ?? appleService.takeGivenName(),
    gender: profile?.gender ?? '',
    age: String(profile?.age ?? ''),
    interestedIn: profile?.interestedIn ?? null,
    goal: profile?.goal ?? null,
    voiceSamples: profile?.voiceSamples ?? [''],
    coachName: profile?.coachName ?? t('profile.defaultCoachName'),
    aiConsent: profile?.aiConsent ?? false,
  };
}

export interface ProfileForm extends Pick<
  Form<ProfileValues, unknown>,
  'field' | 'errors' | 'isLeftOver' | 'discard'
> {
  save: () => void;
  isSaving: boolean;
  error: Error | null;
}

/** The onboarding answers, new or as saved. */
export function useProfileForm(profile: Profile | null, onSaved?: () => void): ProfileForm {
  const client = useQueryClient();
  const [initial] = useState(() => valuesOf(profile));
  const form = useForm('profile', initial, rules);

  const { mutate, isPending, error } = useMutation({
    mutationFn: accountService.saveProfile,
    onSuccess(saved) {
      client.setQueryData(queryKeys.profile, saved);
      form.discard();
      onSaved?.();
    },
  });

  function save(): void {
    const answers = form.validate();
    if (answers) mutate({ ...answers, timeZone: getCalendars()[0].timeZone ?? 'UTC' });
  }
  return { ...form, save, isSaving: isPending, error };
}
