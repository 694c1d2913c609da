import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PasteField } from '../../components/conversation/PasteField';
import { ReplyToolbar } from '../../components/replies/ReplyToolbar';
import { Button } from '../../components/shared/Button';
import { EmptyState } from '../../components/shared/EmptyState';
import { Entrance } from '../../components/shared/Entrance';
import { Column } from '../../components/shared/Layout';
import { ScrollBody } from '../../components/shared/ScrollBody';
import { usePasteBox } from './hooks/usePasteBox';

export function PasteStage(): ReactNode {
  const { t } = useTranslation();
  const { text, error, write, paste, preview, screenshots } = usePasteBox();
  return (
    <ScrollBody>
      <Entrance>
        <Column gap="m">
          <ReplyToolbar />
          <PasteField
            label={t('analyse.label')}
            placeholder={t('analyse.placeholder')}
            lines={6}
            error={error}
            value={text}
            onChange={write}
            onPaste={paste}
            screenshots={screenshots}
            screenshotsLabel={t('analyse.screenshots')}
          />
          <Button label={t('analyse.preview')} onPress={preview} />
        </Column>
      </Entrance>
      <EmptyState icon="activity" title={t('analyse.hintTitle')} text={t('analyse.hintText')} />
    </ScrollBody>
  );
}
