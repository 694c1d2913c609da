import { lacksSummary, type PracticeChat } from '@reply-coach/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/shared/AppText';
import { Button } from '../../components/shared/Button';
import { Card } from '../../components/shared/Card';
import { FailureNotice } from '../../components/shared/FailureNotice';
import { SampleLabel } from '../../components/shared/SampleLabel';
import type { AiCall } from '../../hooks/useAiCall';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Closes a chat that was ended or ghosted. */
export function SummaryCard({ chat, end }: { chat: PracticeChat; end: AiCall<string> }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { id, persona, score, summary, sample } = chat;
  const isGhosted = chat.status === 'ghosted';
  return (
    <Card title={isGhosted ? t('practice.ghosted', { name: persona.name }) : t('practice.ended')}>
      <AppText color="secondary">{t('practice.finalScore', { score })}</AppText>
      {summary && <AppText>{summary}</AppText>}
      {sample && <SampleLabel />}
      <FailureNotice error={end.error} />
      {lacksSummary(chat) && (
        <Button
          kind="tinted"
          label={t('practice.getSummary')}
          onPress={() => end.send(id)}
          isBusy={end.pending !== undefined}
          disabled={!isOnline}
        />
      )}
    </Card>
  );
}
