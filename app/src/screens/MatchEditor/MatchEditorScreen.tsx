import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { LIMITS, type Match } from '@reply-coach/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingItem } from '../../components/navigation/MissingItem';
import { StackHeader } from '../../components/navigation/StackHeader';
import { AppText } from '../../components/shared/AppText';
import { Card } from '../../components/shared/Card';
import { FormField } from '../../components/shared/FormField';
import { IconButton } from '../../components/shared/IconButton';
import { Screen } from '../../components/shared/Screen';
import { ScrollBody } from '../../components/shared/ScrollBody';
import { SubmitButton } from '../../components/shared/SubmitButton';
import { UnsavedNotice } from '../../components/shared/UnsavedNotice';
import { useMatches } from '../../hooks/useMatches';
import type { RootStackParamList } from '../../types/navigation';
import { useMatchForm } from './hooks/useMatchForm';

function MatchEditor({ match, shouldPick }: { match: Match | undefined; shouldPick: boolean }): ReactNode {
  const { t } = useTranslation();
  const form = useMatchForm(match, shouldPick);
  const header = (
    <StackHeader title={match ? t('matches.edit') : t('matches.add')}>
      {match && <IconButton icon="trash-2" label={t('matches.delete')} onPress={form.askToDelete} />}
    </StackHeader>
  );
  return (
    <Screen header={header}>
      <ScrollBody>
        <UnsavedNotice form={form} />
        <FormField
          label={t('matches.alias')}
          placeholder={t('matches.aliasHint')}
          limit={LIMITS.alias}
          {...form.field('alias')}
        />
        <FormField
          label={t('matches.platform')}
          placeholder={t('matches.platformHint')}
          limit={LIMITS.platform}
          {...form.field('platform')}
        />
        <FormField
          label={t('matches.notes')}
          placeholder={t('matches.notesHint')}
          limit={LIMITS.notes}
          lines={5}
          {...form.field('notes')}
        />
        {match?.latestReply && (
          <Card title={t('matches.latestReplyTitle')}>
            <AppText variant="message" selectable>
              {match.latestReply}
            </AppText>
          </Card>
        )}
        <SubmitButton label={t('common.save')} form={form} />
      </ScrollBody>
    </Screen>
  );
}

export default function MatchEditorScreen({
  route: { params },
}: NativeStackScreenProps<RootStackParamList, 'MatchEditor'>): ReactNode {
  const { t } = useTranslation();
  const matches = useMatches();
  const match = matches.items?.find(({ id }) => id === params?.id);
  if (params?.id && !match) return <MissingItem title={t('matches.edit')} list={matches} />;
  return <MatchEditor match={match} shouldPick={params?.pick ?? false} />;
}
