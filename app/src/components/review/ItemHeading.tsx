import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../shared/AppText';
import { Column, Row } from '../shared/Layout';
import { Tag } from '../shared/Tag';
import { bandOf } from './scoreBand';

export function ItemHeading({ title, score }: { title: string; score: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row testID="item-score">
      <Column fills>
        <AppText variant="heading" level={2}>
          {title}
        </AppText>
      </Column>
      <Tag tone={bandOf(score).tone} label={t('review.score', { score })} />
    </Row>
  );
}
