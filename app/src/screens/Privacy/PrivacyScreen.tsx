import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/navigation/StackHeader';
import { AppText } from '../../components/shared/AppText';
import { Card } from '../../components/shared/Card';
import { Entrance } from '../../components/shared/Entrance';
import { Screen } from '../../components/shared/Screen';
import { ScrollBody } from '../../components/shared/ScrollBody';

const TOPICS = ['sent', 'hidden', 'device', 'promise'] as const;

export default function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('settings.privacy')} />}>
      <ScrollBody>
        {TOPICS.map((topic, index) => (
          <Entrance key={topic} order={index}>
            <Card title={t(`privacy.${topic}.title`)}>
              <AppText color="secondary">{t(`privacy.${topic}.text`)}</AppText>
            </Card>
          </Entrance>
        ))}
      </ScrollBody>
    </Screen>
  );
}
