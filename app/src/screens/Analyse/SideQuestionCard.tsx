import type { Turn } from '@reply-coach/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Bubble } from '../../components/conversation/Bubble';
import { AppText } from '../../components/shared/AppText';
import { Card } from '../../components/shared/Card';
import { Chip } from '../../components/shared/Chip';
import { Row } from '../../components/shared/Layout';
import type { SideQuestion } from '../../hooks/useConversationDraft';

interface Props {
  question: SideQuestion;
  firstTurn: Turn | undefined;
  onAnswer: (shouldSwap: boolean) => void;
}

export function SideQuestionCard({ question, firstTurn, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const isUnlabelled = question === 'unlabelled';
  const choices = isUnlabelled
    ? [
        { label: t('analyse.iWroteIt'), shouldSwap: firstTurn?.speaker === 'them' },
        { label: t('analyse.theyWroteIt'), shouldSwap: firstTurn?.speaker === 'me' },
      ]
    : [
        { label: question.me || t('analyse.notMe', { name: question.them }), shouldSwap: false },
        { label: question.them || t('analyse.notMe', { name: question.me }), shouldSwap: true },
      ];

  return (
    <Card title={t('analyse.whichIsYou')}>
      {isUnlabelled && firstTurn && (
        <>
          <AppText color="secondary">{t('analyse.noNames')}</AppText>
          <Bubble isInset speaker="them" text={firstTurn.text} lines={3} />
        </>
      )}
      <Row wraps role="radiogroup" aria-label={t('analyse.whichIsYou')}>
        {choices.map(({ label, shouldSwap }) => (
          <Chip key={label} label={label} isSelected={false} onPress={() => onAnswer(shouldSwap)} />
        ))}
      </Row>
    </Card>
  );
}
