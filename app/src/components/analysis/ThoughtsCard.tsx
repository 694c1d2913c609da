import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnalysisView } from '../../types/results';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { Divider } from '../shared/Divider';
import { Column } from '../shared/Layout';
import { Skeleton } from '../shared/Skeleton';
import { Evidence } from './Evidence';

export function ThoughtsCard({ analysis }: { analysis: AnalysisView }): ReactNode {
  const { t } = useTranslation();
  const { theirThoughts, thoughtTurns = [], otherReading } = analysis;
  return (
    <Card title={t('analysis.thoughts')}>
      {theirThoughts === undefined ? (
        <Skeleton widths={['95%', '90%', '50%']} />
      ) : (
        <AppText>{theirThoughts}</AppText>
      )}
      {thoughtTurns.length > 0 && (
        <Column gap="s">
          {thoughtTurns.map((turn) => (
            <Evidence key={turn} turn={turn} />
          ))}
        </Column>
      )}
      {otherReading && (
        <>
          <Divider />
          <Column gap="xxs">
            <AppText variant="strong">{t('analysis.otherReading')}</AppText>
            <AppText color="secondary">{otherReading}</AppText>
          </Column>
        </>
      )}
    </Card>
  );
}
