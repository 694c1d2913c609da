import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../theme';
import type { AnalysisView } from '../../types/results';
import { ReplyCards } from '../replies/ReplyCards';
import { StanceNotice } from '../replies/StanceNotice';
import { AppText } from '../shared/AppText';
import { Column } from '../shared/Layout';
import { SampleLabel } from '../shared/SampleLabel';
import { Evidence, EvidenceProvider, WholeChatButton } from './Evidence';
import { PointsCard } from './PointsCard';
import { SignalsCard } from './SignalsCard';
import { ThoughtsCard } from './ThoughtsCard';
import { VerdictCard } from './VerdictCard';

const REPLIES = 3;

export function AnalysisResult({ analysis }: { analysis: AnalysisView }): ReactNode {
  const { t } = useTranslation();
  const { id, stance, nextMove, flagEvidence = [], didWell, toFix, options } = analysis;
  const isArriving = id === undefined;
  const isWaitingOnThem = nextMove === 'give_space' || nextMove === 'let_go';

  return (
    <EvidenceProvider turns={analysis.transcript}>
      <Column gap="m">
        {analysis.sample && <SampleLabel />}
        <StanceNotice replies={analysis}>
          {flagEvidence.map(({ flag, by, turn }) => (
            <Column key={`${flag} ${by}`} gap="xs" style={{ marginTop: spacing.xs }}>
              <AppText variant="strong">{t(`analysis.flags.${flag}.${by}`)}</AppText>
              <Evidence turn={turn} />
            </Column>
          ))}
        </StanceNotice>
        <VerdictCard analysis={analysis} />
        {/* A refused chat is not coached. */}
        {stance !== 'refuse' && (
          <>
            <ThoughtsCard analysis={analysis} />
            <SignalsCard signals={analysis.signals} turningPoint={analysis.turningPoint} />
            <PointsCard section="didWell" points={didWell} isOpen={isArriving} />
            <PointsCard section="toFix" points={toFix} isOpen={isArriving} />
            {(isArriving || options.length > 0) && (
              <AppText variant="title" level={2} style={{ marginTop: spacing.s }}>
                {isWaitingOnThem ? t('analysis.ifTheyWrite') : t('analysis.whatToSend')}
              </AppText>
            )}
            <ReplyCards replies={analysis} expected={REPLIES} />
          </>
        )}
        <WholeChatButton />
      </Column>
    </EvidenceProvider>
  );
}
