import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from './Layout';
import { Tag } from './Tag';

/** Goes with everything that the stand-in wrote, so that it never passes for a model. */
export function SampleLabel(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <Tag tone="warning" icon="info" label={t('common.sample')} />
    </Row>
  );
}
