import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PasteField } from '../../components/conversation/PasteField';
import { ReplyToolbar } from '../../components/replies/ReplyToolbar';
import { Button } from '../../components/shared/Button';
import { EmptyState } from '../../components/shared/EmptyState';
import { Entrance } from '../../components/shared/Entrance';
import { Column } from '../../components/shared/Layout';
import { ScrollBody } from '../../components/shared/ScrollBody';
import { useConversationDraft } from '../../hooks/useConversationDraft';
import { useScreenshotImport } from '../../hooks/useScreenshotImport';

export function PasteStage(): ReactNode {
  const { t } = useTranslation();
  const { draft, setDraft, openText, openScreenshots } = useConversationDraft();
  const screenshots = useScreenshotImport((chat) => void openScreenshots(chat));

  /** A chat is often copied in pieces, so a further paste goes below what is there. */
  function paste(text: string): void {
    const held = draft.rejection ? '' : draft.text.trim();
    if (text.includes(held)) openText(text);
    else setDraft({ ...draft, text: `${held}\n${text}` });
  }

  return (
    <ScrollBody>
      <Entrance>
        <Column gap="m">
          <ReplyToolbar />
          <PasteField
            label={t('analyse.label')}
            placeholder={t('analyse.placeholder')}
            lines={6}
            error={draft.rejection ? t(`analyse.rejections.${draft.rejection}`) : undefined}
            value={draft.text}
            onChange={(text) => setDraft({ ...draft, text, rejection: null })}
            onPaste={paste}
            screenshots={screenshots}
            screenshotsLabel={t('analyse.screenshots')}
          />
          <Button label={t('analyse.preview')} onPress={() => openText(draft.text)} />
        </Column>
      </Entrance>
      <EmptyState icon="activity" title={t('analyse.hintTitle')} text={t('analyse.hintText')} />
    </ScrollBody>
  );
}
