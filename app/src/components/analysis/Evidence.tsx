import type { Turn } from '@reply-coach/core';
import { createContext, type PropsWithChildren, type ReactNode, use, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Bubble } from '../conversation/Bubble';
import { TranscriptSheet } from '../conversation/TranscriptSheet';
import { Button } from '../shared/Button';
import { Touchable } from '../shared/Touchable';

interface Transcript {
  turns: Turn[];
  open: (cited: number | null) => void;
}

const TranscriptContext = createContext<Transcript>({ turns: [], open: () => undefined });

/** Lets every point below cite the chat by turn number. */
export function EvidenceProvider({ turns, children }: PropsWithChildren<{ turns: Turn[] }>): ReactNode {
  const [opened, setOpened] = useState<{ cited: number | null } | null>(null);
  const transcript = useMemo<Transcript>(() => ({ turns, open: (cited) => setOpened({ cited }) }), [turns]);
  return (
    <TranscriptContext value={transcript}>
      {children}
      {opened && <TranscriptSheet turns={turns} cited={opened.cited} onClose={() => setOpened(null)} />}
    </TranscriptContext>
  );
}

/** The real message that a point rests on. A tap finds it in the chat. */
export function Evidence({ turn }: { turn: number }): ReactNode {
  const { t } = useTranslation();
  const { turns, open } = use(TranscriptContext);
  const cited = turns[turn];
  if (!cited) return null;
  const said = t(`conversation.said.${cited.speaker}`, { text: cited.text });
  return (
    <Touchable testID="evidence" aria-label={t('analysis.findInChat', { said })} onPress={() => open(turn)}>
      <Bubble isInset speaker={cited.speaker} text={cited.text} lines={4} />
    </Touchable>
  );
}

export function WholeChatButton(): ReactNode {
  const { t } = useTranslation();
  const { open } = use(TranscriptContext);
  return (
    <Button
      isSmall
      kind="plain"
      icon="message-square"
      label={t('conversation.openWhole')}
      onPress={() => open(null)}
    />
  );
}
