import type { PracticeMessage } from '@reply-coach/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { tones } from '../../theme';
import { ChatBubble } from '../chat/ChatBubble';
import { AppText } from '../shared/AppText';
import { Column } from '../shared/Layout';
import { Notice } from '../shared/Notice';
import { SampleLabel } from '../shared/SampleLabel';
import { PracticePhoto } from './PracticePhoto';
import { signed, toneOf } from './ScoreLine';

interface Props {
  message: PracticeMessage;
  /** The match's name. */
  name: string;
}

export const PracticeRow = memo(function PracticeRow({ message, name }: Props): ReactNode {
  const { t } = useTranslation();
  const { role, text, imagePath, scoreDelta, sample } = message;

  if (imagePath) return <PracticePhoto path={imagePath} name={name} sample={sample} />;
  if (role === 'tip') {
    return (
      <Notice tone="accent" icon="zap" title={t('practice.tip')} text={text}>
        {sample && <SampleLabel />}
      </Notice>
    );
  }
  return (
    <Column>
      <ChatBubble speaker={role === 'user' ? 'me' : 'them'} text={text ?? ''} sample={sample} />
      {scoreDelta !== null && (
        <AppText variant="caption" color={tones[toneOf(scoreDelta)].ink} style={{ alignSelf: 'flex-end' }}>
          {scoreDelta === 0
            ? t('practice.noDelta')
            : t('practice.deltaInFull', { delta: signed(scoreDelta) })}
        </AppText>
      )}
    </Column>
  );
});
