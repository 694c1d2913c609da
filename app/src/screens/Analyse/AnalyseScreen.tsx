import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AnalysisResult } from '../../components/analysis/AnalysisResult';
import { TabHeader } from '../../components/navigation/TabHeader';
import { Button } from '../../components/shared/Button';
import { IconButton } from '../../components/shared/IconButton';
import { Row } from '../../components/shared/Layout';
import { Screen } from '../../components/shared/Screen';
import { ScrollBody } from '../../components/shared/ScrollBody';
import { useAnalyse } from './hooks/useAnalyse';
import { PasteStage } from './PasteStage';
import { PreviewStage } from './PreviewStage';

export default function AnalyseScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const analyse = useAnalyse();
  const { stage, analysis, isPending } = analyse;
  return (
    <Screen header={<TabHeader title={t('tabs.Analyse')} />}>
      {stage === 'paste' && <PasteStage />}
      {stage === 'preview' && <PreviewStage analyse={analyse} />}
      {analysis && (
        <ScrollBody>
          <Row spreads wraps gap="xxs">
            <Button
              isSmall
              kind="plain"
              icon="chevron-left"
              label={t('analyse.editChat')}
              onPress={analyse.stepBack}
              disabled={isPending}
            />
            <Row gap="xxs">
              <IconButton
                icon="clock"
                size={18}
                color="accent"
                label={t('history.title')}
                onPress={() => navigate('History')}
              />
              <Button
                isSmall
                kind="tinted"
                icon="plus"
                label={t('analyse.another')}
                onPress={analyse.startOver}
                disabled={isPending}
              />
            </Row>
          </Row>
          <AnalysisResult analysis={analysis} />
        </ScrollBody>
      )}
    </Screen>
  );
}
