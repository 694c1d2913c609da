import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/navigation/TabHeader';
import { Screen } from '../../components/shared/Screen';

export default function ProfileOptimizerScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.Profile')} />} />;
}
