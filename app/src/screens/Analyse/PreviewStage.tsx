import { countSignals, keepNewest, LIMITS, transcriptLength } from '@reply-coach/core';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SignalsCard } from '../../components/analysis/SignalsCard';
import { MatchPicker } from '../../components/matches/MatchPicker';
import { AppText } from '../../components/shared/AppText';
import { Button } from '../../components/shared/Button';
import { FailureNotice } from '../../components/shared/FailureNotice';
import { Row } from '../../components/shared/Layout';
import { Notice } from '../../components/shared/Notice';
import { ScrollBody } from '../../components/shared/ScrollBody';
import { useConversationDraft } from '../../hooks/useConversationDraft';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Analyse } from './hooks/useAnalyse';
import { useCorrections } from './hooks/useCorrections';
import { PreviewTurns } from './PreviewTurns';
import { SideQuestionCard } from './SideQuestionCard';

export function PreviewStage({ analyse }: { analyse: Analyse }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const corrections = useCorrections();
  const { turns, question, skippedPictures } = useConversationDraft().draft;
  const signals = useMemo(() => countSignals(turns), [turns]);
  const length = transcriptLength(turns);
  const isTooLong = length > LIMITS.conversation;
  // Said beside the button, since its cause may have scrolled out of sight.
  const hindrance = isTooLong ? 'analyse.shortenFirst' : question && 'analyse.answerFirst';

  const dock = (
    <>
      <FailureNotice error={analyse.error} />
      {hindrance && (
        <AppText variant="caption" color="secondary" isCentred>
          {t(hindrance)}
        </AppText>
      )}
      <Button
        label={analyse.error ? t('common.retry') : t('analyse.send')}
        onPress={analyse.send}
        disabled={!isOnline || hindrance !== null}
      />
    </>
  );
  return (
    <ScrollBody dock={dock}>
      <Row spreads>
        <Button
          isSmall
          kind="plain"
          icon="chevron-left"
          label={t('common.back')}
          onPress={analyse.stepBack}
        />
        <MatchPicker />
      </Row>
      {skippedPictures.length > 0 && (
        <Notice
          tone="warning"
          icon="image"
          text={t('screenshots.skipped', {
            count: skippedPictures.length,
            numbers: skippedPictures.join(', '),
          })}
        />
      )}
      {isTooLong && (
        <Notice
          tone="warning"
          icon="scissors"
          text={t('analyse.tooLong', { length, limit: LIMITS.conversation })}
          action={{
            label: t('analyse.keepNewest', { count: keepNewest(turns).length }),
            onPress: corrections.trimToNewest,
          }}
        />
      )}
      {question && (
        <SideQuestionCard question={question} firstTurn={turns[0]} onAnswer={corrections.answer} />
      )}
      <PreviewTurns turns={turns} corrections={corrections} canSwap={!question} />
      {!question && <SignalsCard signals={signals} />}
    </ScrollBody>
  );
}
