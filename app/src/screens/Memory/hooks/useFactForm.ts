import { type CoachMemory, LIMITS } from '@reply-coach/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { object } from 'yup';
import { queryKeys } from '../../../hooks/queryKeys';
import { type Form, requiredTextRule, useForm } from '../../../hooks/useForm';
import { useListCache } from '../../../hooks/usePagedList';
import { memoryService } from '../../../services/coachService';

const rules = object({ fact: requiredTextRule(LIMITS.fact) });

interface FactForm extends Pick<Form<{ fact: string }, unknown>, 'field'> {
  save: () => void;
  isSaving: boolean;
  error: Error | null;
}

export const factDraftKey = (id = ''): string => `memory.${id}`;

export function useFactForm(existing: CoachMemory | undefined, onSaved: () => void): FactForm {
  const client = useQueryClient();
  const memory = useListCache<CoachMemory>(queryKeys.memory);
  const form = useForm(factDraftKey(existing?.id ?? 'new'), { fact: existing?.fact ?? '' }, rules);

  const { mutate, isPending, error } = useMutation({
    async mutationFn(fact: string) {
      if (!existing) return memory.add(await memoryService.add(fact));
      await memory.replace(await memoryService.edit(existing.id, fact));
      // An edit that repeats another fact removes that one.
      void client.invalidateQueries({ queryKey: queryKeys.memory });
    },
    onSuccess() {
      onSaved();
      form.discard();
    },
  });

  return {
    field: form.field,
    save() {
      const valid = form.validate();
      if (valid) mutate(valid.fact);
    },
    isSaving: isPending,
    error,
  };
}
