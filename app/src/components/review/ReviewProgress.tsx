import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { ScoreBar } from '../shared/ScoreBar';

const TICK_MS = 250;
const HALFWAY_MS = 15_000;

/** Nothing says how far along the model is, so the bar follows the time and never quite fills. */
export function ReviewProgress(): ReactNode {
  const { t } = useTranslation();
  const [waited, setWaited] = useState(TICK_MS);
  useEffect(() => {
    const timer = setInterval(() => setWaited((before) => before + TICK_MS), TICK_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Card title={t('optimizer.working')}>
      <ScoreBar value={Math.round((100 * waited) / (waited + HALFWAY_MS))} label={t('optimizer.working')} />
      <AppText role="status" color="secondary">
        {t('optimizer.workingText')}
      </AppText>
    </Card>
  );
}
