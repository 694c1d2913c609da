import { type AnalyseRequest, type Analysis, type AnalysisPart, countSignals } from '@reply-coach/core';
import { useMemo } from 'react';
import { type ConversationDraft, useConversationDraft } from '../../../hooks/useConversationDraft';
import { usePickedMatch } from '../../../hooks/useMatches';
import { useStreamedEntry } from '../../../hooks/useStreamedEntry';
import { replyService } from '../../../services/replyService';
import type { AnalysisView } from '../../../types/results';

export interface Analyse {
  stage: ConversationDraft['stage'];
  /** Set in the result stage. */
  analysis: AnalysisView | undefined;
  isPending: boolean;
  error: Error | null;
  send: () => void;
  stepBack: () => void;
  startOver: () => void;
}

function assemble(
  counted: Pick<AnalysisView, 'transcript' | 'signals'>,
  parts: AnalysisPart[],
): AnalysisView {
  const view: AnalysisView = { ...counted, didWell: [], toFix: [], options: [] };
  for (const part of parts) {
    if (part.type === 'option') view.options.push(part.option);
    else if (part.type === 'didWell') view.didWell.push(part.point);
    else if (part.type === 'toFix') view.toFix.push(part.point);
    else Object.assign(view, part);
  }
  return view;
}

export function useAnalyse(): Analyse {
  const { draft, setDraft } = useConversationDraft();
  const [match] = usePickedMatch();
  const { send, pending, parts, entry, error, clearError } = useStreamedEntry<
    AnalyseRequest,
    AnalysisPart,
    Analysis
  >(
    'analysis',
    replyService.analyse,
    // Another chat may have been opened from Generate in the meantime.
    (sent) =>
      setDraft((current) =>
        JSON.stringify(current.turns) === JSON.stringify(sent.transcript)
          ? { ...current, stage: 'result' }
          : current,
      ),
  );

  const transcript = pending?.transcript;
  const counted = useMemo(
    () => transcript && { transcript, signals: countSignals(transcript) },
    [transcript],
  );
  const arriving = counted && assemble(counted, parts);
  const finished = draft.stage === 'result' ? entry : undefined;
  const analysis = finished ?? arriving;

  return {
    // With its result deleted from History, a chat is back where it was before it was analysed.
    stage: analysis ? 'result' : draft.stage === 'paste' ? 'paste' : 'preview',
    analysis,
    isPending: pending !== undefined,
    error,
    send() {
      setDraft({ ...draft, stage: 'preview' });
      send({ transcript: draft.turns, names: draft.names, matchId: match?.id });
    },
    stepBack() {
      clearError();
      setDraft({ ...draft, stage: analysis ? 'preview' : 'paste' });
    },
    startOver: () => setDraft(undefined),
  };
}
