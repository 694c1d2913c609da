import { useNavigation } from '@react-navigation/native';
import { LIMITS, type Match, type MatchInput } from '@reply-coach/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { queryKeys } from '../../../hooks/queryKeys';
import { useDeletion } from '../../../hooks/useDeletion';
import { type Form, optionalTextRule, requiredTextRule, useForm } from '../../../hooks/useForm';
import { usePickedMatch } from '../../../hooks/useMatches';
import { useListCache } from '../../../hooks/usePagedList';
import { matchService } from '../../../services/matchService';

const rules = object({
  alias: requiredTextRule(LIMITS.alias),
  platform: optionalTextRule(LIMITS.platform),
  notes: optionalTextRule(LIMITS.notes),
});

type MatchValues = Record<'alias' | 'platform' | 'notes', string>;

interface MatchForm extends Pick<Form<MatchValues, unknown>, 'field' | 'errors' | 'isLeftOver' | 'discard'> {
  save: () => void;
  askToDelete: () => Promise<void>;
  isSaving: boolean;
  error: Error | null;
}

export function useMatchForm(match: Match | undefined, shouldPick: boolean): MatchForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const matches = useListCache<Match>(queryKeys.matches);
  const [, pick] = usePickedMatch();
  const initial = { alias: match?.alias ?? '', platform: match?.platform ?? '', notes: match?.notes ?? '' };
  const form = useForm(`match.${match?.id ?? 'new'}`, initial, rules);

  function close(): void {
    form.discard();
    if (navigation.isFocused()) navigation.goBack();
  }
  const saving = useMutation({
    async mutationFn(input: MatchInput) {
      if (match) return matches.replace(await matchService.edit(match.id, input));
      const added = await matchService.add(input);
      await matches.add(added);
      if (shouldPick) pick(added.id);
    },
    onSuccess: close,
  });
  const deletion = useDeletion(matchService.delete, (id) => {
    close();
    return matches.remove(id);
  });

  return {
    ...form,
    save() {
      const valid = form.validate();
      if (valid) saving.mutate({ ...valid, platform: valid.platform || null });
    },
    async askToDelete() {
      if (!match) return;
      const title = t('matches.deleteTitle', { alias: match.alias });
      await deletion.ask({ title, body: t('matches.deleteBody'), action: t('common.delete') }, match.id);
    },
    isSaving: saving.isPending,
    error: saving.error,
  };
}
