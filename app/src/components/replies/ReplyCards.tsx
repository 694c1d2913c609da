import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettlingOrder } from '../../hooks/useSettlingOrder';
import { spacing } from '../../theme';
import type { RepliesView, ReplyView } from '../../types/results';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { Column } from '../shared/Layout';
import { Skeleton } from '../shared/Skeleton';
import { SlidingStack } from '../shared/SlidingStack';
import { ReplyCard } from './ReplyCard';

const keyOf = ({ style, text }: ReplyView): string => (style === 'ranked' ? text : style);

interface Props {
  replies: RepliesView;
  /** How many cards to keep room for while they arrive. */
  expected: number;
}

export function ReplyCards({ replies, expected }: Props): ReactNode {
  const { id, stance, options, chosenIndex, pickedMatchId } = replies;
  const { t } = useTranslation();
  const isArriving = id === undefined;
  const isRated = stance === 'engage';
  const keys = options.map(keyOf);
  const { order, touchHandlers } = useSettlingOrder(keys, isArriving);
  const awaited = isArriving && stance !== 'refuse' ? expected - options.length : 0;

  function renderCard(key: string): ReactNode {
    const index = keys.indexOf(key);
    const option = options[index];
    return (
      option && (
        <ReplyCard
          option={option}
          entryId={id}
          pickedMatchId={pickedMatchId}
          index={index}
          isRated={isRated}
          isChosen={index === chosenIndex}
        />
      )
    );
  }

  if (options.length + awaited === 0) return null;
  return (
    <Column gap="m" {...touchHandlers}>
      <SlidingStack order={order} gap={spacing.m} renderItem={renderCard} />
      {Array.from({ length: awaited }, (_, index) => (
        <Card key={options.length + index} style={{ minHeight: 168 }}>
          <Skeleton widths={['25%', '95%', '60%']} />
        </Card>
      ))}
      {isRated && !isArriving && (
        <AppText variant="caption" color="secondary" isCentred>
          {t('replies.estimateNote')}
        </AppText>
      )}
    </Column>
  );
}
