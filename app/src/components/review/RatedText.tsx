import { findBlanks, type ItemScore } from '@reply-coach/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCopy } from '../../hooks/useClipboard';
import { spacing } from '../../theme';
import { BlanksSheet } from '../replies/BlanksSheet';
import { ReplyText } from '../replies/ReplyText';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { Divider } from '../shared/Divider';
import { Column, Row } from '../shared/Layout';
import { ItemHeading } from './ItemHeading';

interface Props {
  title: string;
  rating: ItemScore;
  original: string;
  rewrite: string;
}

/** A bio or an answer: what it scored, why, and what to write instead. */
export function RatedText({ title, rating, original, rewrite }: Props): ReactNode {
  const { t } = useTranslation();
  const copy = useCopy();
  const [text, setText] = useState(rewrite);
  const [isFilling, setFilling] = useState(false);
  const isKept = rewrite === original;

  function keep(filled: string): void {
    setFilling(false);
    setText(filled);
  }
  function copyFilled(filled: string): void {
    keep(filled);
    void copy(filled);
  }

  return (
    <Card testID="rated-text">
      <ItemHeading title={title} score={rating.score} />
      {!isKept && <AppText color="secondary">{t('review.original', { original })}</AppText>}
      <AppText>{rating.reason}</AppText>
      <Divider />
      <Column>
        <Row spreads style={{ marginTop: -spacing.s, marginRight: -spacing.s }}>
          <AppText variant="strong">{t(isKept ? 'review.keep' : 'review.rewrite')}</AppText>
          <Button
            isSmall
            kind="plain"
            icon="copy"
            label={t('common.copy')}
            onPress={() => (!isKept && findBlanks(text).length > 0 ? setFilling(true) : copy(text))}
          />
        </Row>
        <ReplyText text={text} />
      </Column>
      {isFilling && <BlanksSheet reply={text} action={t('common.copy')} onDone={copyFilled} onClose={keep} />}
    </Card>
  );
}
