import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../contexts/feedback/FeedbackProvider';
import { queryKeys } from '../../../hooks/queryKeys';
import { useAccount, useSignOut } from '../../../hooks/useAccount';
import { useDiscardDrafts } from '../../../hooks/useDraft';
import { accountService } from '../../../services/accountService';

interface SettingsActions {
  signOut: () => Promise<void>;
  deleteChats: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  isBusy: boolean;
  error: Error | null;
}

export function useSettingsActions(): SettingsActions {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const client = useQueryClient();
  const account = useAccount();
  const discardDrafts = useDiscardDrafts();
  const signOut = useSignOut();
  const {
    mutate: run,
    isPending,
    error,
  } = useMutation({ mutationFn: (action: () => Promise<void>) => action() });

  async function deleteChats(): Promise<void> {
    await accountService.deleteChats();
    discardDrafts('chats.');
    void client.resetQueries({ queryKey: queryKeys.chats });
    void client.invalidateQueries({ queryKey: queryKeys.matches });
    toast(t('settings.chatsDeleted'));
  }

  async function ask(
    topic: 'signOut' | 'deleteChats' | 'deleteAccount',
    action: () => Promise<void>,
  ): Promise<void> {
    const question = t(`settings.confirm.${topic}`, { returnObjects: true });
    const needsAppleNote = topic === 'deleteAccount' && account?.revokeAppleByHand;
    const body = needsAppleNote ? `${question.body} ${t('settings.revokeApple')}` : question.body;
    if (await confirm({ ...question, body, isHarmless: topic === 'signOut' })) run(action);
  }

  return {
    signOut: () => ask('signOut', signOut),
    deleteChats: () => ask('deleteChats', deleteChats),
    deleteAccount: () => ask('deleteAccount', accountService.delete),
    isBusy: isPending,
    error,
  };
}
